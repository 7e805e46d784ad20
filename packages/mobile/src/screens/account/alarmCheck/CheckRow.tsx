import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, InlineAction, ListRow, Note } from '../../../components';
import type { AlarmCheck, AlarmCheckId } from '../../../hooks/useAlarmChecks';
import { spacing } from '../../../theme';

interface CheckTexts {
  name: string;
  passed: string;
  problem: string;
  advice: string;
  fixLabel?: string;
}

const CHECK_TEXTS: Record<AlarmCheckId, CheckTexts> = {
  connection: {
    name: 'Connection',
    passed: 'Connected to Wardline',
    problem: 'Not connected',
    advice:
      'Turn on Wi-Fi or mobile data. Wardline reconnects by itself, then shows the alarms you missed.',
  },
  permission: {
    name: 'Notifications',
    passed: 'Allowed',
    problem: 'Notifications are off',
    advice: 'Alarms will not arrive on this phone.',
    fixLabel: 'Allow notifications',
  },
  sound: {
    name: 'Alarm sound',
    passed: 'On',
    problem: 'Alarms are silent',
    advice: 'Their sound is off in this phone’s notification settings.',
    fixLabel: 'Turn on the sound',
  },
  volume: {
    name: 'Alarm volume',
    passed: 'Not muted',
    problem: 'The alarm volume is muted',
    advice:
      'Turn up this phone’s alarm volume. If Do Not Disturb is on, let it allow alarms.',
    fixLabel: 'Open sound settings',
  },
  doNotDisturb: {
    name: 'Do Not Disturb',
    passed: 'Alarms override it',
    problem: 'Do Not Disturb can silence alarms',
    advice: 'Turn on “Override Do Not Disturb” for Wardline’s alarms.',
    fixLabel: 'Let alarms through',
  },
  battery: {
    name: 'Battery optimisation',
    passed: 'Off for Wardline',
    problem: 'Battery optimisation is on',
    advice:
      'Android can pause Wardline and delay an alarm. Find Wardline in the list and choose not to optimise it.',
    fixLabel: 'Open battery settings',
  },
};

export function CheckRow({ check }: { check: AlarmCheck }): ReactElement {
  const { id, status, applyFix } = check;
  const { name, passed, problem, advice, fixLabel } = CHECK_TEXTS[id];
  switch (status) {
    case 'passed':
      return (
        <ListRow
          leading={<IconCircle icon={Check} tone="success" />}
          title={name}
          subtitle={passed}
        />
      );
    case 'pending':
      return (
        <ListRow
          leading={<IconCircle icon={Ellipsis} tone="neutral" />}
          title={name}
          subtitle="Checking…"
          isLoading
        />
      );
    case 'failed':
      return (
        <View style={styles.problem}>
          <Note
            icon={TriangleAlert}
            tone="warning"
            title={problem}
            message={advice}
          >
            {applyFix && fixLabel ? (
              <InlineAction label={fixLabel} onPress={() => void applyFix()} />
            ) : null}
          </Note>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
