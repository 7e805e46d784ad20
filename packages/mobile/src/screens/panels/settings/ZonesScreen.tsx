import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import {
  Button,
  ConnectionNotice,
  DiscardGuard,
  EmptyState,
  Footnote,
  ListGroup,
  ListRow,
  OwnerGate,
  Screen,
} from '../../../components';
import { useSaveZones } from '../../../hooks/usePanels';
import type { RootScreenProps } from '../../../navigation/types';
import { useHeaderButton } from '../../../navigation/useHeaderButton';
import { useScreenExit } from '../../../navigation/useScreenExit';
import { toAppError } from '../../../services/errors';
import type { Panel } from '../../../services/types';
import { LIMITS } from '../../../validation/limits';
import { zonesFormSchema } from '../../../validation/schemas';
import { SaveStatus } from '../SaveStatus';
import { ZoneFields } from './ZoneFields';

type Props = RootScreenProps<'Zones'>;

function findUnnamedZone(zones: { zone: string }[]): number {
  let zone = 1;
  while (zones.some(entry => Number(entry.zone) === zone)) {
    zone += 1;
  }
  return zone;
}

function ZonesForm({
  panel,
  navigation,
}: Props & { panel: Panel }): ReactElement {
  const { mutate, error, isPending, isSuccess } = useSaveZones(panel.id);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(zonesFormSchema),
    defaultValues: {
      zones: panel.zones.map(({ zone, name }) => ({
        zone: String(zone),
        name,
      })),
    },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'zones' });

  function saveZones(): void {
    void handleSubmit(({ zones }) => mutate(zones))();
  }

  function addZone(): void {
    const zone = String(findUnnamedZone(getValues('zones')));
    append({ zone, name: '' }, { focusName: `zones.${fields.length}.name` });
  }

  useHeaderButton({
    label: 'Save',
    onPress: saveZones,
    isDisabled: !formState.isDirty,
    isLoading: isPending,
  });

  useScreenExit(isSuccess, () => navigation.goBack());

  return (
    <>
      {error && (
        <SaveStatus
          status="failed"
          error={toAppError(error)}
          onRetry={saveZones}
        />
      )}
      <Screen>
        <ConnectionNotice />
        {fields.length === 0 ? (
          <EmptyState
            icon={Tags}
            title="No zone names"
            message="Name each sensor’s zone, and alarms will say where the intruder is."
          >
            <Button label="Add zone" icon={Plus} onPress={addZone} />
          </EmptyState>
        ) : (
          <>
            <Footnote>
              Names appear in alarms, emails and History. The zone number is the
              one on the panel’s display.
            </Footnote>
            {fields.map(({ id }, index) => (
              <ZoneFields
                key={id}
                control={control}
                index={index}
                onRemove={() => remove(index)}
              />
            ))}
            <ListGroup>
              <ListRow
                icon={Plus}
                tone="primary"
                title="Add zone"
                isDisabled={fields.length >= LIMITS.maxZone}
                onPress={addZone}
              />
            </ListGroup>
          </>
        )}
      </Screen>
      <DiscardGuard hasChanges={formState.isDirty && !isSuccess} />
    </>
  );
}

export function ZonesScreen(props: Props): ReactElement {
  return (
    <OwnerGate panelId={props.route.params.panelId}>
      {panel => <ZonesForm {...props} panel={panel} />}
    </OwnerGate>
  );
}
