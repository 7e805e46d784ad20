import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, GradientBackground, Text } from '../../../components';
import type { AlarmReport } from '../../../hooks/useAlarmChecks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTestAlarm } from '../../../hooks/useTestAlarm';
import { getErrorMessage, hasErrorCode } from '../../../services/errors';
import { gradients, onGradient, radius, spacing } from '../../../theme';
import {
  describeOverallStatus,
  TEST_TIMEOUT_DESCRIPTION,
} from './describeOverallStatus';

interface ResultProps {
  durationMs: number;
  hasFailedChecks: boolean;
}

function TestResult({
  durationMs,
  hasFailedChecks,
}: ResultProps): ReactElement {
  const seconds = Math.max(durationMs / 1000, 0.1).toFixed(1);
  const title = `Test alarm arrived in ${seconds} s`;
  useAnnouncement(title);
  return hasFailedChecks ? (
    <Banner
      tone="warning"
      title={title}
      message="A real alarm can still be missed until the rest is fixed."
    />
  ) : (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={title}
      message="It came the same way as a real alarm, and is not in History."
    />
  );
}

/** The overall status of the checks, with the button for a test alarm. */
export function OverallStatusCard({
  report,
}: {
  report: AlarmReport;
}): ReactElement {
  const { mutate, isPending, data: result, error } = useTestAlarm();
  const hasTestTimedOut = hasErrorCode(error, 'testAlarmTimedOut');
  const {
    icon: Icon,
    tone,
    label,
    message,
  } = hasTestTimedOut
    ? TEST_TIMEOUT_DESCRIPTION
    : describeOverallStatus(report);
  const accent = onGradient.accents[tone];
  useAnnouncement(label);

  return (
    <>
      <View style={styles.card}>
        <GradientBackground gradient={gradients[tone]} />
        <View style={[styles.ring, { borderColor: accent }]}>
          <Icon size={36} strokeWidth={1.8} color={onGradient.text} />
        </View>
        <View style={styles.texts}>
          <Text variant="title" color="onGradient" role="heading" isCentered>
            {label}
          </Text>
          <Text variant="caption" color="onGradientSecondary" isCentered>
            {message}
          </Text>
        </View>
        <Button
          label={isPending ? 'Waiting for the test…' : 'Send a test alarm'}
          variant="gradientPrimary"
          isLoading={isPending}
          onPress={() => mutate()}
        />
      </View>
      {result && (
        <TestResult
          durationMs={result.durationMs}
          hasFailedChecks={report.failedCount > 0}
        />
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  ring: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: radius.pill,
    backgroundColor: onGradient.subtleFill,
  },
  texts: { gap: spacing.xs },
});
