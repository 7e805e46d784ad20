// NotificationChannels.kt creates these Android channels at start-up.
export const CHANNEL_IDS = {
  alarm: 'alarms',
  notice: 'notices',
  connection: 'connection',
} as const;

/** Options that every Android notification shares. */
export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
} as const;
