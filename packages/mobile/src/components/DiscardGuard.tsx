import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';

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
    <DiscardSheet
      isOpen={blockedAction !== null}
      onKeepEditing={() => setBlockedAction(null)}
      onDiscard={discardChanges}
    />
  );
}
