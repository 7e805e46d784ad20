<resources>
  <string name="app_name">Wardline</string>
  <string name="alarm_channel_name">Alarms</string>
  <string name="alarm_channel_description">Intrusion and tampering. The siren repeats until you respond.</string>
  <string name="notice_channel_name">Power and signal</string>
  <string name="notice_channel_description">Power cuts, a low backup battery and panels that stop answering.</string>
  <string name="connection_channel_name">Connection status</string>
  <string name="connection_channel_description">Shows whether alarms can reach this phone.</string>
  <string name="connection_starting_title">Starting Wardline…</string>
  <string name="connection_starting_body">Alarms cannot reach this phone yet.</string>
  <string name="connection_stopped_title">Wardline has stopped</string>
  <string name="connection_stopped_body">Open the app to get alarms on this phone again.</string>
</resources>
