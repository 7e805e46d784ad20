import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  Note,
  QueryPlaceholder,
  Sheet,
  Text,
} from '../../components';
import { SITE_TYPES } from '../../formatting/states';
import { formatCount } from '../../formatting/text';
import { useDeleteAccount } from '../../hooks/useAccount';
import { usePanels } from '../../hooks/usePanels';
import { useSolelyOwnedPanels } from '../../hooks/useSolelyOwnedPanels';
import { getErrorMessage } from '../../services/errors';
import type { Panel } from '../../services/types';
import { spacing } from '../../theme';

function formatDeletionEffect({ memberCount }: Panel): string {
  const otherCount = memberCount - 1;
  return otherCount === 0
    ? 'Deleted with its history.'
    : `Deleted with its history. ${formatCount(otherCount, 'member loses', 'members lose')} access and alarms.`;
}

function DeletedPanels({ panels }: { panels: Panel[] }): ReactElement {
  if (panels.length === 0) {
    return <Text variant="bodyStrong">No panel is deleted.</Text>;
  }
  return (
    <View style={styles.panels}>
      <Text variant="bodyStrong">
        You are the only owner of{' '}
        {formatCount(panels.length, 'panel', 'panels')}:
      </Text>
      {panels.map(panel => (
        <Note
          key={panel.id}
          icon={SITE_TYPES[panel.siteType].icon}
          tone="danger"
          title={panel.name}
          message={formatDeletionEffect(panel)}
        />
      ))}
    </View>
  );
}

/** Deletion stays disabled until the sheet can name the panels that it deletes. */
export function DeleteAccountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const panels = usePanels();
  const solelyOwnedPanels = useSolelyOwnedPanels(panels.data ?? []);
  const { data, error, refetch } = panels.data ? solelyOwnedPanels : panels;
  const deletion = useDeleteAccount();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Delete your account?"
      message="You are signed out on every phone and lose access to all your panels. Your name is removed from their history. This cannot be undone."
    >
      {data ? (
        <DeletedPanels panels={data} />
      ) : (
        <QueryPlaceholder
          query={{ error, refetch }}
          errorTitle="Couldn’t check which panels would be deleted"
          rowCount={2}
          isInline
        />
      )}
      <FieldError message={deletion.error && getErrorMessage(deletion.error)} />
      <Button
        label="Delete account"
        variant="destructive"
        isDisabled={data === undefined}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panels: { gap: spacing.md, marginBottom: spacing.sm },
});
