import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  ConnectionNotice,
  IconCircle,
  ListGroup,
  ListRow,
  OwnerGate,
  Screen,
  Text,
} from '../../../components';
import type { Presentation } from '../../../formatting/states';
import { useUpgradeFirmware } from '../../../hooks/useConfiguration';
import type { RootScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../services/errors';
import type { Panel } from '../../../services/types';
import { spacing } from '../../../theme';
import {
  findUpgradeError,
  isUpgradeRunning,
} from '../../../validation/firmware';
import { UpgradeProgress } from './UpgradeProgress';

function getSummary(panel: Panel): Presentation & { message: string } {
  if (isUpgradeRunning(panel)) {
    return {
      label: 'Upgrading…',
      icon: Download,
      tone: 'primary',
      message: 'Keep the panel on mains power. You can leave this screen.',
    };
  }
  if (panel.firmwareAvailable === null) {
    return {
      label: 'Up to date',
      icon: CircleCheck,
      tone: 'success',
      message: 'The panel has the latest firmware.',
    };
  }
  if (panel.firmwareStatus === 'failed') {
    return {
      label: 'Upgrade failed',
      icon: CircleAlert,
      tone: 'danger',
      message: 'Check that the panel has power and signal, then try again.',
    };
  }
  return {
    label: 'Update ready',
    icon: Download,
    tone: 'primary',
    message: 'The panel must be disarmed and on mains power.',
  };
}

function FirmwareDetails({ panel }: { panel: Panel }): ReactElement {
  const { send, isPending, error, reset } = useUpgradeFirmware(panel.id);
  const { label, icon, tone, message } = getSummary(panel);
  const isRunning = isUpgradeRunning(panel);
  const isAvailable = panel.firmwareAvailable !== null;
  const isDone = panel.firmwareStatus === 'done' && !isAvailable;

  // An error is obsolete after a disarm, or once a late answer starts the upgrade.
  const upgradeError = findUpgradeError(panel);
  useEffect(() => reset(), [upgradeError, reset]);

  const footer = isAvailable && !isRunning && (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={isPending ? 'Waiting for panel…' : 'Upgrade'}
        isLoading={isPending}
        onPress={() => void send()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ConnectionNotice />
      <Card style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={64} />
        <Text variant="title" role="heading" isCentered>
          {label}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Card>
      <ListGroup>
        <ListRow title="Current version" value={panel.firmwareVersion} />
        <ListRow
          title="Available version"
          value={panel.firmwareAvailable ?? 'None'}
          valueTone={isAvailable ? 'primary' : undefined}
        />
      </ListGroup>
      {(isRunning || isDone) && (
        <UpgradeProgress status={panel.firmwareStatus} />
      )}
    </Screen>
  );
}

export function FirmwareScreen({
  route,
}: RootScreenProps<'Firmware'>): ReactElement {
  return (
    <OwnerGate panelId={route.params.panelId}>
      {panel => <FirmwareDetails panel={panel} />}
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
