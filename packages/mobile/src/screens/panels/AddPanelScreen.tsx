import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  DiscardGuard,
  Screen,
  TextField,
} from '../../components';
import { usePairPanel } from '../../hooks/usePairing';
import type { RootScreenProps } from '../../navigation/types';
import { useScreenExit } from '../../navigation/useScreenExit';
import { getErrorMessage } from '../../services/errors';
import { spacing } from '../../theme';
import { addPanelFormSchema } from '../../validation/schemas';
import { PanelPasswordField, SimNumberField } from './pairing/PairingFields';
import { PairingProgress } from './pairing/PairingProgress';
import { SiteTypeField } from './SiteTypeField';

export function AddPanelScreen({
  navigation,
}: RootScreenProps<'AddPanel'>): ReactElement {
  const pairing = usePairPanel();
  const [pendingSimNumber, setPendingSimNumber] = useState<string | null>(null);
  const [pairedPanelId, setPairedPanelId] = useState<string | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(addPanelFormSchema),
    defaultValues: {
      name: '',
      siteType: 'home' as const,
      simNumber: '',
      password: '',
    },
  });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async values => {
    setPendingSimNumber(values.simNumber);
    const command = await pairing.send(values);
    if (command) {
      setPairedPanelId(command.panelId);
    } else {
      setPendingSimNumber(null);
    }
  });

  useScreenExit(pairedPanelId, panelId =>
    navigation.replace('PanelHome', { panelId })
  );

  if (pendingSimNumber !== null) {
    return (
      // The key resets the scroll position, so the form returns at its error.
      <Screen key="progress">
        <PairingProgress
          simNumber={pendingSimNumber}
          command={pairing.command}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={<Button label="Add panel" onPress={() => void submitForm()} />}
    >
      {pairing.error && (
        <Banner tone="danger" message={getErrorMessage(pairing.error)} />
      )}
      <View style={styles.fields}>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Corner shop"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('simNumber')}
        />
        <SiteTypeField control={control} name="siteType" />
        <SimNumberField
          control={control}
          name="simNumber"
          hint="The number of the SIM card in the panel, starting with + and its country code."
          onSubmitEditing={() => setFocus('password')}
        />
        <PanelPasswordField
          control={control}
          name="password"
          hint="The 4 to 6 digits that you use on its keypad. Stored only on this phone."
          onSubmitEditing={() => void submitForm()}
        />
      </View>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
