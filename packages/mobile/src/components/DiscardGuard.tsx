import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasChanges: boolean;
}

/** Asks for confirmation before its screen closes with unsaved changes. */
export function DiscardGuard({ hasChanges }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
    />
  );
}
