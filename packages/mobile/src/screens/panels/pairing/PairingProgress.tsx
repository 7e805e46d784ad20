import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  ProgressRing,
  Spinner,
  Text,
} from '../../../components';
import { formatPhoneNumber } from '../../../formatting/text';
import { formatCountdown } from '../../../formatting/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSecondsLeft } from '../../../hooks/useSecondsLeft';
import type { Command } from '../../../services/types';
import { spacing, useTheme } from '../../../theme';

const TITLE = 'Waiting for panel…';
const TIMEOUT_SEC = 120;

interface Props {
  simNumber: string;
  /** Null until the server has accepted the pair command. */
  command: Command | null;
}

export function PairingProgress({ simNumber, command }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const secondsLeft = useSecondsLeft(command?.expiresAt ?? null, TIMEOUT_SEC);
  const isSent = command !== null && command.status !== 'pending';
  useAnnouncement(TITLE);

  return (
    <View style={styles.container}>
      <ProgressRing
        progress={secondsLeft / TIMEOUT_SEC}
        color={tones.primary.foreground}
        trackColor={colors.border}
      >
        <RadioTower size={52} strokeWidth={1.6} color={colors.text} />
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="title" role="heading" isCentered>
          {TITLE}
        </Text>
        <Text color="secondary" isCentered>
          {isSent ? 'We texted' : 'Texting'} {formatPhoneNumber(simNumber)}.
          {'\n'}This can take up to two minutes.
        </Text>
      </View>
      {isSent ? (
        <ListGroup>
          <ListRow
            title="Text sent"
            leading={<CircleCheck size={20} color={tones.success.foreground} />}
          />
          <ListRow
            title="Panel’s answer"
            leading={<Spinner />}
            value={`${formatCountdown(secondsLeft)} left`}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow title="Sending the text" leading={<Spinner />} />
          <ListRow title="Panel’s answer" icon={CircleDashed} />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, paddingTop: 48 },
  texts: { gap: spacing.sm },
});
