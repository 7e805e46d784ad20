import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { Button, Sheet } from '../../../components';
import type { Arming } from '../../../hooks/useArming';
import { getErrorMessage, hasErrorCode } from '../../../services/errors';

interface Props {
  panelName: string;
  arming: Arming;
}

export function TextFallbackSheet({
  panelName,
  arming,
}: Props): ReactElement | null {
  const { textFallback, canSendText, sendText, dismissTextFallback } = arming;
  if (textFallback === null) {
    return null;
  }
  const { type, error } = textFallback;
  const isDisconnected = hasErrorCode(error, 'offline', 'unreachable');
  const offer = canSendText
    ? `You can still ${type} ${panelName} by text. This phone’s number must be stored on the panel.`
    : `Wardline has not saved the SIM number of ${panelName} on this phone yet. If you know it, text it the panel password, a space and ${type.toUpperCase()} from a stored number. Or use the keypad.`;

  return (
    <Sheet
      isOpen
      onClose={dismissTextFallback}
      icon={MessageSquareText}
      title={isDisconnected ? 'No connection' : `Couldn’t ${type} the panel`}
      message={isDisconnected ? offer : `${getErrorMessage(error)}\n\n${offer}`}
    >
      {canSendText && (
        <Button
          label="Send by text from this phone instead"
          onPress={() => void sendText()}
        />
      )}
      <Button
        label={canSendText ? 'Cancel' : 'Close'}
        variant="secondary"
        onPress={dismissTextFallback}
      />
    </Sheet>
  );
}
