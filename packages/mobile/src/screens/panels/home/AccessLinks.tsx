import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRequestPassword } from '../../../hooks/usePasswords';
import type { Panel } from '../../../services/types';
import { LeavePanelSheet } from '../../members/LeavePanelSheet';

export function AccessLinks({ panel }: { panel: Panel }): ReactElement {
  const requestPassword = useRequestPassword();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const [isPasswordSaved, setIsPasswordSaved] = useState(false);
  const savedMessage = isPasswordSaved ? 'Saved on this phone' : undefined;
  useAnnouncement(savedMessage);

  async function updatePassword(): Promise<void> {
    setIsPasswordSaved(false);
    setIsPasswordSaved((await requestPassword(panel.id, 'update')) !== null);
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
            onPress={() => setIsLeaveSheetOpen(true)}
          />
        )}
      </ListGroup>
      <LeavePanelSheet
        panel={panel}
        isOpen={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
      />
    </>
  );
}
