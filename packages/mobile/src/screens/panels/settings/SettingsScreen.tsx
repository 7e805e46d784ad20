import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Tags from 'lucide-react-native/icons/tags';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  ConnectionNotice,
  DiscardGuard,
  ListGroup,
  ListRow,
  OwnerGate,
  Screen,
  SectionHeader,
  SwitchRow,
  TextField,
} from '../../../components';
import { formatCount, formatPhoneNumber } from '../../../formatting/text';
import { formatTimezone } from '../../../formatting/timezones';
import type { RootScreenProps } from '../../../navigation/types';
import { useHeaderButton } from '../../../navigation/useHeaderButton';
import type { Panel } from '../../../services/types';
import { SaveStatus } from '../SaveStatus';
import { SiteTypeField } from '../SiteTypeField';
import { DelayFields } from './DelayFields';
import { DeletePanelRow } from './DeletePanelRow';
import { useSettingsForm } from './useSettingsForm';

type Props = RootScreenProps<'Settings'>;

function SettingsForm({
  panel,
  navigation,
  route,
}: Props & { panel: Panel }): ReactElement {
  const { form, status, error, hasChanges, submitForm } =
    useSettingsForm(panel);
  const { control, setValue } = form;
  const panelId = panel.id;

  function saveSettings(): void {
    Keyboard.dismiss();
    submitForm();
  }

  useHeaderButton({
    label: 'Save',
    onPress: saveSettings,
    isDisabled: !hasChanges,
    isLoading: status === 'pending',
  });

  const { chosenTimezone } = route.params;
  useEffect(() => {
    if (chosenTimezone) {
      setValue('timezone', chosenTimezone, { shouldDirty: true });
      navigation.setParams({ chosenTimezone: undefined });
    }
  }, [chosenTimezone, setValue, navigation]);

  return (
    <>
      <SaveStatus status={status} error={error} onRetry={saveSettings} />
      <Screen>
        <ConnectionNotice />
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="sentences"
          autoComplete="off"
          returnKeyType="done"
        />
        <SiteTypeField control={control} name="siteType" />
        <DelayFields control={control} />
        <ListGroup>
          <Controller
            control={control}
            name="sirenOn"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title="Siren"
                subtitle={
                  value
                    ? 'Sounds at 95 dB during an alarm.'
                    : 'Alarms are silent. Calls and texts still go out.'
                }
                value={value}
                onChange={onChange}
              />
            )}
          />
        </ListGroup>

        <SectionHeader title="Panel" />
        <ListGroup>
          <Controller
            control={control}
            name="timezone"
            render={({ field: { value } }) => (
              <ListRow
                icon={Globe}
                title="Timezone"
                value={formatTimezone(value)}
                onPress={() =>
                  navigation.navigate('Timezone', { panelId, timezone: value })
                }
              />
            )}
          />
          <ListRow
            icon={Tags}
            title="Zone names"
            value={
              panel.zones.length === 0
                ? 'None'
                : formatCount(panel.zones.length, 'zone', 'zones')
            }
            onPress={() => navigation.navigate('Zones', { panelId })}
          />
          <ListRow
            icon={Link}
            title="Reconnect panel"
            subtitle={
              panel.isPaired
                ? `SIM ${formatPhoneNumber(panel.simNumber)}`
                : 'Not connected'
            }
            onPress={() => navigation.navigate('Reconnect', { panelId })}
          />
        </ListGroup>
        <DeletePanelRow panel={panel} />
      </Screen>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}

export function SettingsScreen(props: Props): ReactElement {
  return (
    <OwnerGate panelId={props.route.params.panelId}>
      {panel => <SettingsForm {...props} panel={panel} />}
    </OwnerGate>
  );
}
