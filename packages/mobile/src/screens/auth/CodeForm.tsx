import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, TextField } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequestCode, useVerifyCode } from '../../hooks/useSession';
import { signInCodeFormSchema } from '../../validation/schemas';
import { SignInError, SignInHeading } from './SignInParts';

interface Props {
  email: string;
  challengeId: string;
  onCodeSent: (challengeId: string) => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  email,
  challengeId,
  onCodeSent,
  onChangeEmail,
}: Props): ReactElement {
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(signInCodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) =>
    verifyCode.mutate({ challengeId, code })
  );

  function resendCode(): void {
    verifyCode.reset();
    requestCode.mutate(
      { email },
      {
        onSuccess: challenge => {
          reset();
          onCodeSent(challenge.challengeId);
        },
      }
    );
  }

  const error = verifyCode.error ?? requestCode.error;
  const message = requestCode.isSuccess
    ? `We sent a new code to ${email}. Use the one in the newest email.`
    : `We sent a 6-digit code to ${email}. It works for 10 minutes.`;
  useAnnouncement(message);

  return (
    <>
      <SignInHeading title="Check your email" message={message} />
      <TextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
        style={styles.code}
      />
      {error && <SignInError error={error} />}
      <Button
        label="Sign in"
        isLoading={verifyCode.isPending}
        onPress={() => void submitForm()}
      />
      <View>
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={requestCode.isPending}
          onPress={resendCode}
          style={styles.link}
        />
        <Button
          label="Use a different email"
          variant="plain"
          onPress={onChangeEmail}
          style={styles.link}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, fontWeight: '600', letterSpacing: 6 },
  link: { minHeight: 44 },
});
