import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  isOpen: boolean;
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({
  isOpen,
  onKeepEditing,
  onDiscard,
}: Props): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onKeepEditing}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
    />
  );
}
