import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  DiscardGuard,
  EmptyState,
  OwnerGate,
  Screen,
} from '../../../components';
import { formatPhoneNumber } from '../../../formatting/text';
import { useReconnectPanel } from '../../../hooks/usePairing';
import type { RootScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../services/errors';
import type { Panel } from '../../../services/types';
import { reconnectFormSchema } from '../../../validation/schemas';
import { PanelPasswordField, SimNumberField } from '../pairing/PairingFields';
import { PairingProgress } from '../pairing/PairingProgress';

type Props = RootScreenProps<'Reconnect'>;

function ReconnectForm({
  panel,
  navigation,
}: Props & { panel: Panel }): ReactElement {
  const pairing = useReconnectPanel(panel.id);
  const [simNumber, setSimNumber] = useState(panel.simNumber);
  const [isReconnected, setIsReconnected] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(reconnectFormSchema),
    defaultValues: {
      simNumber: formatPhoneNumber(panel.simNumber),
      password: '',
    },
  });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async values => {
    setSimNumber(values.simNumber);
    setIsReconnected((await pairing.send(values)) !== null);
  });

  if (isReconnected) {
    return (
      <Screen>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Panel reconnected"
          message="Check Numbers and Schedules: they now show what the panel holds. If its number changed, tell everyone who calls or texts it."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (pairing.isPending) {
    return (
      <Screen>
        <PairingProgress simNumber={simNumber} command={pairing.command} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<Button label="Reconnect" onPress={() => void submitForm()} />}
    >
      {pairing.error ? (
        <Banner tone="danger" message={getErrorMessage(pairing.error)} />
      ) : (
        <Banner
          title="After a new SIM card or a factory reset"
          message="Members and history stay. Unless the panel was reset, first start pairing mode at its keypad with the master code."
        />
      )}
      <SimNumberField
        control={control}
        name="simNumber"
        hint="The number of the SIM card that is in the panel now."
        onSubmitEditing={() => setFocus('password')}
      />
      <PanelPasswordField
        control={control}
        name="password"
        hint="The 4 to 6 digits that you use on the keypad."
        onSubmitEditing={() => void submitForm()}
      />
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}

export function ReconnectScreen(props: Props): ReactElement {
  return (
    <OwnerGate panelId={props.route.params.panelId}>
      {panel => <ReconnectForm {...props} panel={panel} />}
    </OwnerGate>
  );
}
