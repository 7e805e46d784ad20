import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import {
  Banner,
  ConnectionNotice,
  DiscardGuard,
  OwnerGate,
  Screen,
} from '../../../components';
import { useNumbers, useSaveNumbers } from '../../../hooks/useConfiguration';
import { usePanelSave } from '../../../hooks/usePanelSave';
import type { RootScreenProps } from '../../../navigation/types';
import { useHeaderButton } from '../../../navigation/useHeaderButton';
import type { ContactKind, ContactNumber } from '../../../services/types';
import { sortNumbers } from '../../../validation/numbers';
import { SaveStatus } from '../SaveStatus';
import { StoredListGate } from '../StoredListGate';
import { NumberList } from './NumberList';

type Props = RootScreenProps<'Numbers'>;

function NumberLists({
  stored,
  navigation,
  route,
}: Props & { stored: ContactNumber[] }): ReactElement {
  // The editor screen returns the edited lists as `draft`.
  const { panelId, draft } = route.params;
  const numbers = draft ?? stored;
  const { status, error, hasChanges, save } = usePanelSave({
    flow: useSaveNumbers(panelId),
    stored,
    edited: numbers,
  });

  // Without a draft, the lists follow changes that other owners make.
  useEffect(() => {
    if (draft && !hasChanges) {
      navigation.setParams({ draft: undefined });
    }
  }, [draft, hasChanges, navigation]);

  useHeaderButton({
    label: 'Save',
    onPress: () => save(numbers),
    isDisabled: !hasChanges,
    isLoading: status === 'pending',
  });

  const listProps = {
    numbers,
    storedNumbers: stored,
    isDisabled: status === 'pending',
    onEditSlot: (kind: ContactKind, slot: number) =>
      navigation.navigate('NumberEditor', { panelId, kind, slot, numbers }),
  };

  return (
    <>
      <SaveStatus status={status} error={error} onRetry={() => save(numbers)} />
      <Screen>
        <ConnectionNotice />
        {hasChanges && status === 'idle' && (
          <Banner
            tone="warning"
            icon={Pencil}
            message="Tap Save to send your changes to the panel."
          />
        )}
        <Banner message="The panel answers calls and texts only from stored numbers." />
        <NumberList kind="alarmCall" {...listProps} />
        <NumberList kind="sms" {...listProps} />
      </Screen>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}

export function NumbersScreen(props: Props): ReactElement {
  const { panelId } = props.route.params;
  const query = useNumbers(panelId);
  return (
    <OwnerGate panelId={panelId}>
      {() => (
        <StoredListGate
          panelId={panelId}
          contents="stored numbers"
          query={query}
        >
          {numbers => <NumberLists {...props} stored={sortNumbers(numbers)} />}
        </StoredListGate>
      )}
    </OwnerGate>
  );
}
