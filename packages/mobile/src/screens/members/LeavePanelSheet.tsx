import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { Button, ConfirmSheet, Sheet } from '../../components';
import { useLeavePanel } from '../../hooks/usePanels';
import { useSolelyOwnedPanels } from '../../hooks/useSolelyOwnedPanels';
import type { RootNavigation } from '../../navigation/types';
import { getErrorMessage } from '../../services/errors';
import type { Panel } from '../../services/types';

interface ContentProps {
  panel: Panel;
  onClose: () => void;
}

function LastOwnerSheet({ panel, onClose }: ContentProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  function openScreen(name: 'Members' | 'Settings'): void {
    onClose();
    navigation.navigate(name, { panelId: panel.id });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      icon={Crown}
      tone="warning"
      title="You are the only owner"
      message={`To leave ${panel.name}, first make someone else an owner. Or delete the panel in Settings.`}
    >
      <Button
        label="Choose a new owner"
        onPress={() => openScreen('Members')}
      />
      <Button
        label="Open Settings"
        variant="secondary"
        onPress={() => openScreen('Settings')}
      />
    </Sheet>
  );
}

function LeaveConfirmation({ panel, onClose }: ContentProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const solelyOwnedPanels = useSolelyOwnedPanels([panel]);
  const leaveMutation = useLeavePanel(panel.id);

  function leavePanel(): void {
    // Leaving unmounts this component, which would drop a mutate() callback.
    leaveMutation.mutateAsync().then(
      () => {
        // An Alarm alert that opened meanwhile must stay.
        if (navigation.isFocused()) {
          navigation.popTo('Tabs', { screen: 'Panels' });
        }
      },
      // The sheet shows leaveMutation.error.
      () => undefined
    );
  }

  if (solelyOwnedPanels.data?.length) {
    return <LastOwnerSheet panel={panel} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Leave ${panel.name}?`}
      message="You will no longer get its alarms, see its history, or arm and disarm it from the app. To come back, you need a new invite. If your number is stored, the panel still calls or texts you until an owner clears it."
      confirmLabel="Leave panel"
      onConfirm={leavePanel}
      isLoading={leaveMutation.isPending}
      error={leaveMutation.error && getErrorMessage(leaveMutation.error)}
    />
  );
}

export function LeavePanelSheet({
  isOpen,
  ...contentProps
}: ContentProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <LeaveConfirmation {...contentProps} /> : null;
}
