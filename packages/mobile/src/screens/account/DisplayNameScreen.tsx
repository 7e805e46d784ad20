import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, DiscardGuard, Screen, TextField } from '../../components';
import { useAccount, useUpdateDisplayName } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/types';
import { useScreenExit } from '../../navigation/useScreenExit';
import { getErrorMessage } from '../../services/errors';
import { displayNameFormSchema } from '../../validation/schemas';

export function DisplayNameScreen({
  navigation,
}: RootScreenProps<'DisplayName'>): ReactElement {
  const { data: user } = useAccount();
  const { mutate, isPending, isSuccess } = useUpdateDisplayName();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const submitForm = handleSubmit(values =>
    mutate(values, {
      onError: error =>
        setError('displayName', { message: getErrorMessage(error) }),
    })
  );

  useScreenExit(isSuccess, () => navigation.goBack());

  return (
    <Screen>
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="People who share a panel with you see it in Members and in History, as in “Disarmed by Sam”."
        autoFocus
        keyboardType="default"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Save"
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
      <DiscardGuard hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
