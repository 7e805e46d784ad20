import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  useAnnouncement,
} from '../../../components';
import { useLeavePanel } from '../../../hooks/usePanels';
import { useRequestPassword } from '../../../hooks/usePasswords';
import type { RootNavigation } from '../../../navigation/types';
import { getErrorMessage } from '../../../services/errors';
import type { Panel } from '../../../services/types';

export function AccessLinks({ panel }: { panel: Panel }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const requestPassword = useRequestPassword();
  const leavePanel = useLeavePanel(panel.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isPasswordSaved, setIsPasswordSaved] = useState(false);
  const savedMessage = isPasswordSaved ? 'Saved on this phone' : undefined;
  useAnnouncement(savedMessage);

  async function updatePassword(): Promise<void> {
    setIsPasswordSaved(false);
    setIsPasswordSaved((await requestPassword(panel.id, 'update')) !== null);
  }

  function confirmLeave(): void {
    // Leaving unmounts this component, which would drop a mutate() callback.
    leavePanel.mutateAsync().then(
      () => navigation.popTo('Tabs', { screen: 'Panels' }),
      // The sheet shows leavePanel.error.
      () => undefined
    );
  }

  function closeConfirmation(): void {
    setIsConfirming(false);
    leavePanel.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title="Update panel password"
          subtitle={savedMessage}
          onPress={() => void updatePassword()}
        />
        {(panel.role === 'member' || panel.memberCount > 1) && (
          <ListRow
            icon={LogOut}
            title="Leave panel"
            tone="danger"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={`Leave ${panel.name}?`}
        message="You will no longer get its alarms, see its history, or arm and disarm it from the app. To come back, you need a new invite."
        confirmLabel="Leave panel"
        onConfirm={confirmLeave}
        isLoading={leavePanel.isPending}
        error={leavePanel.error && getErrorMessage(leavePanel.error)}
      />
    </>
  );
}
