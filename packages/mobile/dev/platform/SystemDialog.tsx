import type { ReactElement, ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

/** Represents another app in the foreground. */
export function SystemDialog({
  title,
  children,
  onClose,
}: SystemDialogProps): ReactElement {
  function handleClose(): void {
    onClose();
    // AppState reports a return to the foreground on this event.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <div className="system-backdrop">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children}
        <button autoFocus onClick={handleClose}>
          Back to Wardline
        </button>
      </div>
    </div>
  );
}
