import type { Notification } from '../../services/types';

export interface NotificationContent {
  title: string;
  body: string;
  /** An alarm uses the alarm sound. Anything else is a notice. */
  isAlarm: boolean;
}

export function getNotificationContent(
  notification: Notification
): NotificationContent {
  const { type, panelName, zone, zoneName } = notification;
  const zoneParts = [zone === null ? null : `Zone ${zone}`, zoneName];
  const zoneLabel = zoneParts.filter(part => part !== null).join(' · ');
  switch (type) {
    case 'intrusion':
      return {
        title: `Intrusion at ${panelName}`,
        body: zoneLabel || 'A sensor was triggered.',
        isAlarm: true,
      };
    case 'tamper':
      return {
        title: `Tampering at ${panelName}`,
        body: zoneLabel || 'The panel was opened or moved.',
        isAlarm: true,
      };
    case 'test':
      return {
        title: 'Test alarm',
        body: 'This is only a test. Alarms reach this phone.',
        isAlarm: true,
      };
    case 'powerLost':
      return {
        title: `Power cut at ${panelName}`,
        body: 'The panel is running on its backup battery.',
        isAlarm: false,
      };
    case 'lowBackup':
      return {
        title: `Battery low at ${panelName}`,
        body: 'An hour or less of backup power is left.',
        isAlarm: false,
      };
    case 'offline':
      return {
        title: `${panelName} is not answering`,
        body: 'Check its power, signal and SIM credit.',
        isAlarm: false,
      };
  }
}
