import type { ReactElement } from 'react';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  error,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
