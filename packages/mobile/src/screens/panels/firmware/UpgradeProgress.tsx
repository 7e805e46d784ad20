import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  Spinner,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FirmwareStatus } from '../../../services/types';
import { useTheme } from '../../../theme';

const STEPS = [
  { status: 'requested', title: 'Requested' },
  { status: 'downloading', title: 'Downloading' },
  { status: 'installing', title: 'Installing' },
  { status: 'done', title: 'Done' },
];

interface Props {
  status: FirmwareStatus;
}

export function UpgradeProgress({ status }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const currentIndex = STEPS.findIndex(step => step.status === status);
  useAnnouncement(STEPS[currentIndex]?.title);

  function renderMarker(index: number): ReactElement {
    if (index < currentIndex || status === 'done') {
      return <CircleCheck size={22} color={tones.success.foreground} />;
    }
    return index === currentIndex ? (
      <Spinner />
    ) : (
      <Circle size={22} color={colors.toggleTrackOff} />
    );
  }

  return (
    <>
      <SectionHeader title="Progress" />
      <ListGroup>
        {STEPS.map(({ title }, index) => (
          <ListRow
            key={title}
            leading={<View style={styles.marker}>{renderMarker(index)}</View>}
            title={title}
            value={
              index === currentIndex && status !== 'done'
                ? 'In progress'
                : undefined
            }
            valueTone="primary"
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { width: 24, alignItems: 'center' },
});
