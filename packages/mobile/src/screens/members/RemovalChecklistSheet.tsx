import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Nfc from 'lucide-react-native/icons/nfc';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, InlineAction, Note, Sheet } from '../../components';
import type { RootNavigation } from '../../navigation/types';
import { spacing } from '../../theme';

interface Props {
  panelId: string;
  memberName: string;
  onClose: () => void;
}

/** The ways to disarm that a removed member keeps until the owner acts. */
export function RemovalChecklistSheet({
  panelId,
  memberName,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${memberName} was removed`}
      message="They may still be able to disarm the panel until you do these three things."
    >
      <View style={styles.steps}>
        <Note
          icon={Phone}
          tone="warning"
          title="Clear their stored number"
          message="A stored number can disarm by call or text."
        >
          <InlineAction
            label="Open Numbers"
            onPress={() => navigation.navigate('Numbers', { panelId })}
          />
        </Note>
        <Note
          icon={Nfc}
          tone="warning"
          title="Remove their RFID tag"
          message="Do this at the panel’s keypad."
        />
        <Note
          icon={KeyRound}
          tone="warning"
          title="Change the panel password"
          message="Do this at the keypad too. Everyone who stays then uses Update panel password in Wardline."
        />
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg, marginBottom: spacing.sm },
});
