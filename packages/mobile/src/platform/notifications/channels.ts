// NotificationChannels.kt creates these Android channels at start-up.
export const CHANNEL_IDS = { alarm: 'alarms', notice: 'notices' } as const;
