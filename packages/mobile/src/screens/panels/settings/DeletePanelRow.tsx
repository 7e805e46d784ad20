import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, ListGroup, ListRow } from '../../../components';
import { useDeletePanel } from '../../../hooks/usePanels';
import { getErrorMessage } from '../../../services/errors';
import type { Panel } from '../../../services/types';

interface Props {
  panel: Panel;
}

export function DeletePanelRow({ panel }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePanel(panel.id);

  function confirmDeletion(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete panel"
          onPress={confirmDeletion}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete ${panel.name}?`}
        message="Its history is deleted, and every member loses access and stops getting its alarms in Wardline. The panel keeps its stored numbers and schedules. This cannot be undone."
        confirmLabel="Delete panel"
        onConfirm={() => deletion.mutate()}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
      />
    </>
  );
}
