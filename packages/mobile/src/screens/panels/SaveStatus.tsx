import CircleCheck from 'lucide-react-native/icons/circle-check';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, useScreenContentStyle } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PanelSave } from '../../hooks/usePanelSave';
import { getErrorMessage } from '../../services/errors';
import { spacing } from '../../theme';

const SAVED_MESSAGE = 'Saved on the panel.';

interface Props extends Pick<PanelSave<unknown>, 'status' | 'error'> {
  onRetry: () => void;
}

/** Goes above a Screen, so it stays in view however far the content scrolls. */
export function SaveStatus({
  status,
  error,
  onRetry,
}: Props): ReactElement | null {
  const contentStyle = useScreenContentStyle();
  useAnnouncement(status === 'saved' ? SAVED_MESSAGE : null);
  if (status === 'idle') {
    return null;
  }
  return (
    <View style={[contentStyle, styles.container]}>
      {status === 'pending' && (
        <Banner tone="warning" icon={RadioTower} message="Waiting for panel…" />
      )}
      {status === 'saved' && (
        <Banner tone="success" icon={CircleCheck} message={SAVED_MESSAGE} />
      )}
      {status === 'failed' && (
        <Banner
          tone="danger"
          title="Not saved"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, paddingBottom: spacing.xs },
});
