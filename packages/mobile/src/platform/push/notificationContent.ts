import { formatZone } from '../../formatting/events';
import { formatTime } from '../../formatting/time';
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
  const { type, panelName, zone, zoneName, at, timezone } = notification;
  // A notification can arrive hours late, so it states the event's own time.
  const time = formatTime(at, timezone ?? undefined);
  const zoneAndTime =
    zone === null ? null : `${formatZone(zone, zoneName)} at ${time}`;
  switch (type) {
    case 'intrusion':
      return {
        title: `Intrusion at ${panelName}`,
        body: zoneAndTime ?? `A sensor was triggered at ${time}.`,
        isAlarm: true,
      };
    case 'tamper':
      return {
        title: `Tampering at ${panelName}`,
        body: zoneAndTime ?? `The panel was opened or moved at ${time}.`,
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
        body: `The panel switched to its backup battery at ${time}.`,
        isAlarm: false,
      };
    case 'lowBackup':
      return {
        title: `Battery low at ${panelName}`,
        body: `At ${time}, an hour or less of backup power was left.`,
        isAlarm: false,
      };
    case 'offline':
      return {
        title: `${panelName} is not answering`,
        body: `Found offline at ${time}. Check its power, signal and SIM credit.`,
        isAlarm: false,
      };
  }
}
