import { zodResolver } from '@hookform/resolvers/zod';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  DiscardGuard,
  Note,
  Screen,
  TextField,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useAcceptInvite } from '../../hooks/useMembers';
import { useRequestPassword } from '../../hooks/usePasswords';
import type { RootScreenProps } from '../../navigation/types';
import { useScreenExit } from '../../navigation/useScreenExit';
import { getErrorMessage } from '../../services/errors';
import { spacing, typography } from '../../theme';
import { inviteCodeFormSchema } from '../../validation/schemas';

export function JoinPanelScreen({
  navigation,
}: RootScreenProps<'JoinPanel'>): ReactElement {
  const { data: user } = useAccount();
  const requestPassword = useRequestPassword();
  const { mutate, data: joinedPanel, isPending } = useAcceptInvite();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(inviteCodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(values =>
    mutate(values, {
      onSuccess: ({ id }) => void requestPassword(id, 'joined'),
      onError: error => setError('code', { message: getErrorMessage(error) }),
    })
  );

  useScreenExit(joinedPanel, ({ id }) =>
    navigation.replace('PanelHome', { panelId: id })
  );

  return (
    <Screen>
      <TextField
        control={control}
        name="code"
        label="Invite code"
        hint="It is in the invite email from Wardline."
        placeholder="ABCD-EFGH"
        autoFocus
        keyboardType="ascii-capable"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={() => void submitForm()}
        style={styles.code}
      />
      <Button
        label="Join panel"
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
      <Card style={styles.note}>
        <Note
          icon={Ticket}
          title="No code yet?"
          message={`Ask the panel’s owner to invite ${user?.email ?? 'you'}. A code works only for the address it was sent to.`}
        />
      </Card>
      <DiscardGuard hasChanges={formState.isDirty && !joinedPanel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '600',
    letterSpacing: 2,
    textAlign: 'center',
  },
});
