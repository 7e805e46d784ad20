import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, ListGroup, ListRow } from '../../components';
import { useSignOut } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/errors';
import { DeleteAccountSheet } from './DeleteAccountSheet';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useSignOut();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Sign out?"
      message="This phone stops getting alarms, and the panel passwords saved on it are erased. Your panels keep working."
      confirmLabel="Sign out"
      onConfirm={() => mutate()}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    />
  );
}

export function AccountActions(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="primary"
          title="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete account"
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
