import LockOpen from 'lucide-react-native/icons/lock-open';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ConnectionNotice } from '../../../components';
import {
  EVENT_SOURCES,
  EVENT_TYPES,
  formatEventTitle,
  formatZone,
} from '../../../formatting/events';
import { formatPhoneNumber, joinDetails } from '../../../formatting/text';
import { formatTimestamp } from '../../../formatting/time';
import { useArming } from '../../../hooks/useArming';
import { useConnection } from '../../../hooks/useConnection';
import { usePanel } from '../../../hooks/usePanels';
import { useServerClock } from '../../../hooks/useServerTime';
import { usePlatform } from '../../../platform/PlatformContext';
import { getErrorMessage } from '../../../services/errors';
import type { Notification, PanelEvent } from '../../../services/types';
import { useProgressMessage } from '../arming/useProgressMessage';
import { TextFallbackSheet } from '../arming/TextFallbackSheet';
import { AlertFacts, AlertMessage, AlertOutcome } from './AlertDetails';
import { AlertLayout } from './AlertLayout';
import { useAlarmOutcome } from './useAlarmOutcome';

/** "Disarmed by Sam at 02:16" or "Disarmed at 02:16 · Keypad". */
function formatDisarm(event: PanelEvent | undefined, now: number): string {
  if (event === undefined) {
    return 'Now disarmed';
  }
  return joinDetails([
    `${formatEventTitle(event)} at ${formatTimestamp(event.at, now)}`,
    event.actorName === null && EVENT_SOURCES[event.source],
  ]);
}

interface Props {
  panelId: string;
  notification: Notification;
  /** Called when the user taps Disarm or Call panel. */
  onRespond: () => void;
  onClose: () => void;
}

export function PanelAlarm({
  panelId,
  notification,
  onRespond,
  onClose,
}: Props): ReactElement {
  const { links } = usePlatform();
  const getServerTime = useServerClock();
  const { data: panel } = usePanel(panelId);
  // A stale list can lack a panel that was added from another phone.
  const isRemoved = !useConnection().isStale && panel === null;
  const arming = useArming(panelId);
  const { isDisarmed, isRearmed, disarmEvent } = useAlarmOutcome(
    panelId,
    panel,
    notification
  );
  const [dialerError, setDialerError] = useState<string | null>(null);

  const { type, zone, zoneName, at } = notification;
  const now = getServerTime();
  const presentation = EVENT_TYPES[type === 'tamper' ? 'tamper' : 'intrusion'];
  const panelName = panel?.name ?? notification.panelName ?? 'your panel';
  const progressMessage = useProgressMessage(arming);
  const error = arming.error ? getErrorMessage(arming.error) : dialerError;

  function disarmPanel(): void {
    onRespond();
    arming.send('disarm');
  }

  function callPanel(simNumber: string): void {
    onRespond();
    links
      .openDialer(simNumber)
      .catch(() =>
        setDialerError(
          `This phone can’t make calls. The panel’s number is ${formatPhoneNumber(simNumber)}.`
        )
      );
  }

  return (
    <AlertLayout
      presentation={
        isDisarmed ? { ...presentation, tone: 'primary' } : presentation
      }
      subtitle={panelName}
      onClose={onClose}
      actions={
        <>
          {error && <Banner tone="danger" message={error} />}
          {progressMessage && <AlertMessage message={progressMessage} />}
          {isDisarmed || isRemoved ? (
            <Button label="Done" variant="gradientPrimary" onPress={onClose} />
          ) : (
            <Button
              label="Disarm"
              icon={LockOpen}
              variant="gradientPrimary"
              isDisabled={arming.pendingType !== null}
              isLoading={arming.pendingType === 'disarm'}
              onPress={disarmPanel}
            />
          )}
          {panel && (
            <Button
              label="Call panel"
              icon={Phone}
              variant="gradientSecondary"
              onPress={() => callPanel(panel.simNumber)}
            />
          )}
        </>
      }
    >
      {isDisarmed && <AlertOutcome message={formatDisarm(disarmEvent, now)} />}
      {isRearmed && (
        <AlertOutcome
          message={`${formatDisarm(disarmEvent, now)}, then armed again`}
        />
      )}
      {isRemoved && (
        <AlertMessage message="This panel is no longer in your list." />
      )}
      <AlertFacts
        facts={[
          {
            label: 'Where',
            value: zone === null ? 'At the panel' : formatZone(zone, zoneName),
          },
          { label: 'Time', value: formatTimestamp(at, now) },
        ]}
      />
      <ConnectionNotice />
      <TextFallbackSheet panelName={panelName} arming={arming} />
    </AlertLayout>
  );
}
