import { dequal } from 'dequal';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconCircle,
  ListGroup,
  ListRow,
  SectionHeader,
  Text,
} from '../../../components';
import { formatPhoneNumber } from '../../../formatting/text';
import type { ContactKind, ContactNumber } from '../../../services/types';
import { radius, useTheme } from '../../../theme';
import { LIMITS } from '../../../validation/limits';
import { findFreeSlot } from '../../../validation/numbers';
import { CONTACT_KINDS } from './contactKinds';

const BADGE_SIZE = 30;

function SlotBadge({ slot }: { slot: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.fill }]}>
      <Text variant="captionStrong">{slot}</Text>
    </View>
  );
}

interface Props {
  kind: ContactKind;
  numbers: ContactNumber[];
  storedNumbers: ContactNumber[];
  isDisabled: boolean;
  onEditSlot: (kind: ContactKind, slot: number) => void;
}

export function NumberList({
  kind,
  numbers,
  storedNumbers,
  isDisabled,
  onEditSlot,
}: Props): ReactElement {
  const { title, addLabel } = CONTACT_KINDS[kind];
  const entries = numbers.filter(entry => entry.kind === kind);
  const freeSlot = findFreeSlot(numbers, kind);

  return (
    <>
      <SectionHeader
        title={title}
        detail={`${entries.length} of ${LIMITS.slotCount}`}
      />
      <ListGroup>
        {entries.map(entry => {
          const number = formatPhoneNumber(entry.number);
          const isStored = storedNumbers.some(stored => dequal(stored, entry));
          return (
            <ListRow
              key={entry.slot}
              leading={<SlotBadge slot={entry.slot} />}
              title={entry.label || number}
              subtitle={entry.label ? number : undefined}
              value={isStored ? undefined : 'Unsaved'}
              valueTone="warning"
              isDisabled={isDisabled}
              onPress={() => onEditSlot(kind, entry.slot)}
            />
          );
        })}
        <ListRow
          leading={<IconCircle icon={Plus} size={BADGE_SIZE} />}
          tone="primary"
          title="Add"
          label={addLabel}
          isDisabled={isDisabled || freeSlot === undefined}
          onPress={() => freeSlot && onEditSlot(kind, freeSlot)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
