import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Text, TextField } from '../../components';
import { useRequestCode } from '../../hooks/useSession';
import { emailFormSchema } from '../../validation/schemas';
import { SignInError, SignInHeading } from './SignInParts';

interface Props {
  defaultEmail: string;
  onCodeSent: (challenge: { email: string; challengeId: string }) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: Props): ReactElement {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(
      { email },
      { onSuccess: ({ challengeId }) => onCodeSent({ email, challengeId }) }
    )
  );

  return (
    <>
      <SignInHeading
        title="Wardline"
        message="Arm, disarm and check your alarm from anywhere."
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {requestCode.error && <SignInError error={requestCode.error} />}
      <Button
        label="Email me a code"
        isLoading={requestCode.isPending}
        onPress={() => void submitForm()}
      />
      <Text variant="caption" color="secondary" isCentered>
        No password needed. We email a code.
      </Text>
    </>
  );
}
