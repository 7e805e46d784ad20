import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DiscardGuard,
  IconCircle,
  InlineAction,
  Note,
  OwnerGate,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCreateInvite } from '../../hooks/useMembers';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/errors';
import type { Panel } from '../../services/types';
import { spacing } from '../../theme';
import { emailFormSchema } from '../../validation/schemas';
import { InviteCode } from './InviteCode';

interface Props {
  panel: Panel;
  navigation: RootScreenProps<'Invite'>['navigation'];
}

function MemberRequirements({ panel, navigation }: Props): ReactElement {
  return (
    <Card style={styles.requirements}>
      <Note
        icon={KeyRound}
        title="They need the panel password"
        message="It is not in the invite, so tell them yourself. Without it they cannot arm or disarm."
      />
      <Note
        icon={MessageSquareText}
        title="Texts need a stored number"
        message="Without internet they can arm and disarm by text, but only from a number stored on the panel."
      >
        <InlineAction
          label="Open Numbers"
          onPress={() => navigation.navigate('Numbers', { panelId: panel.id })}
        />
      </Note>
    </Card>
  );
}

function InviteForm(props: Props): ReactElement {
  const { panel, navigation } = props;
  const { mutate, data: invite, isPending } = useCreateInvite(panel.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(values =>
    mutate(values, {
      onError: error => setError('email', { message: getErrorMessage(error) }),
    })
  );
  useAnnouncement(invite && 'Invite sent');

  if (invite) {
    return (
      <Screen
        key="sent"
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <View style={styles.heading}>
          <IconCircle icon={MailCheck} tone="success" size={56} />
          <Text variant="title" role="heading">
            Invite sent
          </Text>
          <Text color="secondary" isCentered style={styles.instruction}>
            They sign in as {invite.email}, choose Join panel and enter this
            code.
          </Text>
        </View>
        <InviteCode invite={invite} />
        <MemberRequirements {...props} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TextField
        control={control}
        name="email"
        label="Email"
        hint={`We email them a code to join ${panel.name}. It is valid for 7 days.`}
        placeholder="name@example.com"
        autoFocus
        keyboardType="email-address"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Send invite"
        isLoading={isPending}
        onPress={() => void submitForm()}
      />
      <MemberRequirements {...props} />
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}

export function InviteScreen({
  navigation,
  route,
}: RootScreenProps<'Invite'>): ReactElement {
  return (
    <OwnerGate panelId={route.params.panelId}>
      {panel => <InviteForm panel={panel} navigation={navigation} />}
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  instruction: { maxWidth: '100%' },
  requirements: { gap: spacing.lg, marginTop: spacing.sm },
});
