import { useRecentEvents } from '../../../hooks/useEvents';
import type { Notification, Panel, PanelEvent } from '../../../services/types';

interface AlarmOutcome {
  /** True when the panel has reported `disarmed` since the alarm. */
  isDisarmed: boolean;
  /** True when the panel was disarmed after the alarm and is armed again. */
  isRearmed: boolean;
  /** The first recent disarm after the alarm. */
  disarmEvent: PanelEvent | undefined;
}

export function useAlarmOutcome(
  panelId: string,
  panel: Panel | null | undefined,
  notification: Notification
): AlarmOutcome {
  const { data: events = [] } = useRecentEvents(panelId);
  const alarmTime = Date.parse(notification.at);
  const alarmIndex = events.findIndex(({ id }) => id === notification.id);
  // Events are newest first. Their order settles equal timestamps.
  const laterEvents =
    alarmIndex === -1
      ? events.filter(({ at }) => Date.parse(at) > alarmTime)
      : events.slice(0, alarmIndex);

  const disarmEvent = laterEvents
    .filter(({ type }) => type === 'disarmed')
    .at(-1);

  return {
    // A cached `disarmed` from before the alarm must not count.
    isDisarmed:
      panel?.state === 'disarmed' && Date.parse(panel.lastSeenAt) >= alarmTime,
    isRearmed:
      disarmEvent !== undefined &&
      (panel?.state === 'exitDelay' || panel?.state === 'armed') &&
      Date.parse(panel.lastSeenAt) >= Date.parse(disarmEvent.at),
    disarmEvent,
  };
}
