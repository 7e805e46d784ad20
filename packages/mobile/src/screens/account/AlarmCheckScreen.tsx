import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import {
  Card,
  ListGroup,
  Note,
  QueryPlaceholder,
  Screen,
  SectionHeader,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAlarmChecks } from '../../hooks/useAlarmChecks';
import { usePlatform } from '../../platform/PlatformContext';
import { AlarmCallSetup } from './alarmCheck/AlarmCallSetup';
import { CheckRow } from './alarmCheck/CheckRow';
import { OverallStatusCard } from './alarmCheck/OverallStatusCard';

export function AlarmCheckScreen(): ReactElement {
  const isIos = usePlatform().device.operatingSystem === 'ios';
  const { data: user } = useAccount();
  const { report, ...query } = useAlarmChecks();

  if (report === undefined) {
    return (
      <Screen>
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t read this phone’s settings"
          rowCount={5}
        />
      </Screen>
    );
  }

  const failedChecks = report.checks.filter(check => check.status === 'failed');
  const otherChecks = report.checks.filter(check => check.status !== 'failed');
  return (
    <Screen>
      <OverallStatusCard report={report} />
      {failedChecks.length > 0 && (
        <>
          <SectionHeader title="To fix" />
          <ListGroup>
            {failedChecks.map(check => (
              <CheckRow key={check.id} check={check} />
            ))}
          </ListGroup>
        </>
      )}
      {isIos && <AlarmCallSetup />}
      {otherChecks.length > 0 && (
        <>
          <SectionHeader title="This phone" />
          <ListGroup>
            {otherChecks.map(check => (
              <CheckRow key={check.id} check={check} />
            ))}
          </ListGroup>
        </>
      )}
      <Card>
        <Note
          icon={Mail}
          title="An email follows a missed alarm"
          message={`If an alarm reaches none of your phones within 30 seconds, we email ${user?.email ?? 'you'}.`}
        />
      </Card>
    </Screen>
  );
}
