// The words that describe a panel's state.

const STATE_LABELS = {
  disarmed: 'Disarmed',
  exitDelay: 'Exit delay',
  armed: 'Armed',
  entryDelay: 'Entry delay',
  alarm: 'Alarm',
  off: 'Battery empty',
};

const STATE_HINTS = {
  disarmed: 'Arm it in the app, or type the panel password and press Arm.',
  exitDelay: 'It arms when the exit delay ends. +30 s skips ahead.',
  armed: 'Trip a sensor to set off the alarm.',
  entryDelay:
    'The alarm goes off when the entry delay ends. +30 s skips ahead.',
  alarm: 'Disarm it in the app, at the keypad or with the RFID tag.',
  off: 'Switch the power back to Mains to restart it.',
};

const RELAY_HINTS = {
  silent: 'Every text is lost. Set the relay to Delivers to reach the app.',
  refuse: 'The relay refuses commands. Set it to Delivers to send them.',
};

export function getDisplayState(panel) {
  return panel.hasPower ? panel.state : 'off';
}

export function getStateLabel(state) {
  return STATE_LABELS[state];
}

export function getHint(panel) {
  if (!panel.hasPower) return STATE_HINTS.off;
  if (panel.relayMode !== 'ack') return RELAY_HINTS[panel.relayMode];
  if (panel.isPaired && panel.isInPairingMode)
    return 'Pairing mode lasts 5 minutes. In the app, open the panel’s Settings, choose Reconnect panel and enter this SIM number.';
  if (!panel.isPaired)
    return 'Ready to pair. In the app, choose Add panel and enter this SIM number and panel password.';
  if (panel.powerSource === 'backup' && panel.state === 'disarmed')
    return 'The battery lasts 10 hours. +1 h skips ahead.';
  return STATE_HINTS[panel.state];
}

export function getDisplayDetail(panel, time) {
  if (!panel.hasPower) return 'No power';
  if (panel.delayEndsAt) {
    const remainingMs = new Date(panel.delayEndsAt) - time;
    return `${Math.ceil(remainingMs / 1000)} s left`;
  }
  if (panel.state === 'alarm')
    return panel.settings.sirenOn ? 'Siren sounding' : 'Siren off';
  if (panel.isInPairingMode) return 'Pairing mode';
  if (panel.powerSource === 'backup')
    return `Backup ${panel.backupMinutesLeft} min`;
  if (panel.firmwareStatus !== 'idle')
    return `v${panel.firmwareVersion}, upgrade ${panel.firmwareStatus}`;
  return `Firmware ${panel.firmwareVersion}`;
}
