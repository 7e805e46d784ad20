import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconCircle,
  ListGroup,
  ListRow,
  Sheet,
  Touchable,
} from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import { radius, spacing, useTheme } from '../../../theme';

export function AddMenu(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { colors, tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'AddPanel' | 'JoinPanel'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <Touchable
        aria-label="Add or join a panel"
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: tones.primary.foreground }]}
      >
        <Plus size={24} color={colors.onPrimary} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add or join a panel"
      >
        <View style={styles.options}>
          <ListGroup>
            <ListRow
              title="Add panel"
              subtitle="Pair a panel that you own"
              leading={<IconCircle icon={ShieldPlus} size={44} />}
              onPress={() => openScreen('AddPanel')}
            />
            <ListRow
              title="Join panel"
              subtitle="Use an invite code from its owner"
              leading={<IconCircle icon={Ticket} size={44} />}
              onPress={() => openScreen('JoinPanel')}
            />
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  options: { marginHorizontal: -spacing.lg },
});
