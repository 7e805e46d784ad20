import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import {
  ConnectionNotice,
  LargeTitle,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAlarmChecks } from '../../hooks/useAlarmChecks';
import type { TabScreenProps } from '../../navigation/types';
import { useAppearance } from '../../theme';
import { AccountActions } from './AccountActions';
import { describeOverallStatus } from './alarmCheck/describeOverallStatus';
import { HelpNote } from './HelpNote';
import { IdentityCard } from './IdentityCard';
import { PermissionRow } from './PermissionRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AccountScreen({
  navigation,
}: TabScreenProps<'Account'>): ReactElement {
  const account = useAccount();
  const { appearance, setAppearance } = useAppearance();
  const { report } = useAlarmChecks();
  const alarmStatus = report && describeOverallStatus(report);

  return (
    <Screen>
      <LargeTitle title="Account" />
      <ConnectionNotice />
      <IdentityCard account={account} />
      <ListGroup>
        <ListRow
          icon={UserPen}
          title="Display name"
          isDisabled={account.data === undefined}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={Smartphone}
          title="Signed-in phones"
          onPress={() => navigation.navigate('SignedInPhones')}
        />
      </ListGroup>

      <SectionHeader title="Alarms on this phone" />
      <ListGroup>
        <PermissionRow />
        <ListRow
          icon={BellRing}
          title="Alarm check"
          value={alarmStatus?.summary}
          valueTone={alarmStatus?.tone}
          onPress={() => navigation.navigate('AlarmCheck')}
        />
      </ListGroup>

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />

      <SectionHeader title="Help" />
      <HelpNote />
      <AccountActions />
    </Screen>
  );
}
