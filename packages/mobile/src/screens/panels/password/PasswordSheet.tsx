import { useState, type ReactElement } from 'react';
import { Button, FieldError, Sheet } from '../../../components';
import { usePanel } from '../../../hooks/usePanels';
import { usePasswordPrompt } from '../../../hooks/usePasswords';
import { getErrorMessage } from '../../../services/errors';
import type { PasswordRequest } from '../../../stores/passwordPrompt';
import { passwordField } from '../../../validation/fields';
import { LIMITS } from '../../../validation/limits';
import { PinPad } from './PinPad';

type Prompt = ReturnType<typeof usePasswordPrompt>;

function getInstruction(
  reason: PasswordRequest['reason'],
  panelName: string
): string {
  switch (reason) {
    case 'missing':
    case 'rejected':
      return `Enter the 4 to 6 digits for ${panelName}. They are stored only on this phone.`;
    case 'update':
      return `Enter the digits that ${panelName} uses now. This does not change them on the panel.`;
    case 'joined':
      return `Ask the owner of ${panelName} for its 4 to 6 digits. You need them to arm and disarm.`;
  }
}

interface EntryProps extends Omit<Prompt, 'request'> {
  request: PasswordRequest;
}

function PasswordEntry({
  request,
  submitPassword,
  cancelRequest,
  error,
}: EntryProps): ReactElement {
  const { panelId, reason } = request;
  const { data: panel } = usePanel(panelId);
  const [password, setPassword] = useState('');
  const isForCommand = reason === 'missing' || reason === 'rejected';
  const rejectionMessage =
    reason === 'rejected' ? 'The panel rejected that password.' : null;

  return (
    <Sheet
      isOpen
      onClose={cancelRequest}
      title="Panel password"
      message={getInstruction(reason, panel?.name ?? 'this panel')}
    >
      <FieldError message={error ? getErrorMessage(error) : rejectionMessage} />
      <PinPad
        digitCount={password.length}
        onDigit={digit =>
          setPassword(digits =>
            `${digits}${digit}`.slice(0, LIMITS.passwordMaxLength)
          )
        }
        onDelete={() => setPassword(digits => digits.slice(0, -1))}
        cancelLabel={reason === 'joined' ? 'Skip' : 'Cancel'}
        onCancel={cancelRequest}
      />
      <Button
        label={isForCommand ? 'Continue' : 'Save password'}
        isDisabled={!passwordField.safeParse(password).success}
        onPress={() => submitPassword(password)}
      />
    </Sheet>
  );
}

/** The app's one PIN pad, open while a password request is pending. */
export function PasswordSheet(): ReactElement | null {
  const { request, ...prompt } = usePasswordPrompt();
  return (
    request && (
      <PasswordEntry
        key={`${request.panelId}:${request.reason}`}
        request={request}
        {...prompt}
      />
    )
  );
}
