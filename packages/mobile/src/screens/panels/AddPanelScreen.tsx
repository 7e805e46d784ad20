import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  DiscardGuard,
  FieldLabel,
  Screen,
  SegmentedControl,
  TextField,
} from '../../components';
import { SITE_TYPE_OPTIONS } from '../../formatting/states';
import { usePairPanel } from '../../hooks/usePairing';
import type { RootScreenProps } from '../../navigation/types';
import { useScreenExit } from '../../navigation/useScreenExit';
import { getErrorMessage } from '../../services/errors';
import { spacing } from '../../theme';
import { addPanelFormSchema } from '../../validation/schemas';
import { PairingProgress } from './pairing/PairingProgress';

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
        <View style={styles.siteType}>
          <FieldLabel>Site type</FieldLabel>
          <Controller
            control={control}
            name="siteType"
            render={({ field }) => (
              <SegmentedControl
                label="Site type"
                options={SITE_TYPE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        <TextField
          control={control}
          name="simNumber"
          label="SIM number"
          hint="The number of the SIM card in the panel, starting with + and its country code."
          keyboardType="phone-pad"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label="Panel password"
          hint="The 4 to 6 digits that you use on its keypad. Stored only on this phone."
          secureTextEntry
          keyboardType="number-pad"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
      </View>
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  siteType: { gap: 6, marginBottom: spacing.xs },
});
