import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing, Text } from '../../../components';
import { PANEL_STATES } from '../../../formatting/states';
import { formatTimestamp } from '../../../formatting/time';
import { useSecondsLeft } from '../../../hooks/useSecondsLeft';
import { useServerClock } from '../../../hooks/useServerTime';
import type { Panel } from '../../../services/types';
import { onGradient, spacing } from '../../../theme';
import { WAITING_MESSAGE } from '../arming/useProgressMessage';

function getCaption(panel: Panel, now: number): string {
  const lastSeen = formatTimestamp(panel.lastSeenAt, now);
  switch (panel.state) {
    case 'armed':
    case 'disarmed':
      return `Confirmed by the panel at ${lastSeen}`;
    case 'exitDelay':
      return 'Leave now. The panel arms when time is up.';
    case 'entryDelay':
      return 'Disarm before time is up, or the alarm goes off.';
    case 'alarm':
      return 'The alarm has gone off. Disarm to stop it.';
    case 'unknown':
      return `Last heard from the panel at ${lastSeen}`;
  }
}

interface LayoutProps {
  state: Panel['state'];
  caption: string;
  progress: number;
  /** Replaces the state's icon inside the ring. */
  center?: ReactNode;
}

function StatusLayout({
  state,
  caption,
  progress,
  center,
}: LayoutProps): ReactElement {
  const { label, icon: Icon, tone } = PANEL_STATES[state];
  return (
    <View>
      <ProgressRing
        progress={progress}
        color={onGradient.accents[tone]}
        trackColor={onGradient.fill}
        fillColor={onGradient.subtleFill}
      >
        {center ?? <Icon size={56} strokeWidth={1.6} color={onGradient.text} />}
      </ProgressRing>
      <Text
        variant="largeTitle"
        color="onGradient"
        role="heading"
        isCentered
        style={styles.state}
      >
        {label}
      </Text>
      <Text
        variant="caption"
        color="onGradientSecondary"
        isCentered
        style={styles.caption}
      >
        {caption}
      </Text>
    </View>
  );
}

interface Props {
  panel: Panel;
  /** Replaces the caption while a command is in flight. */
  progressMessage: string | null;
}

/** The only component that re-renders on a countdown tick. */
function DelayCountdown({ panel, progressMessage }: Props): ReactElement {
  const getServerTime = useServerClock();
  const durationSec =
    panel.state === 'exitDelay' ? panel.exitDelaySec : panel.entryDelaySec;
  const secondsLeft = useSecondsLeft(panel.delayEndsAt, durationSec);

  if (secondsLeft === 0) {
    return (
      <StatusLayout
        state={panel.state}
        caption={progressMessage ?? WAITING_MESSAGE}
        progress={0}
      />
    );
  }

  const unit = secondsLeft === 1 ? 'second' : 'seconds';
  return (
    <StatusLayout
      state={panel.state}
      caption={progressMessage ?? getCaption(panel, getServerTime())}
      progress={secondsLeft / durationSec}
      center={
        <View
          accessible
          role="timer"
          aria-label={`${secondsLeft} ${unit} left`}
        >
          <Text
            color="onGradient"
            isCentered
            maxFontSizeMultiplier={1.1}
            style={styles.seconds}
          >
            {secondsLeft}
          </Text>
          <Text
            variant="caption"
            color="onGradientSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {unit}
          </Text>
        </View>
      }
    />
  );
}

export function HeroStatus({ panel, progressMessage }: Props): ReactElement {
  const getServerTime = useServerClock();
  if (panel.state === 'exitDelay' || panel.state === 'entryDelay') {
    return <DelayCountdown panel={panel} progressMessage={progressMessage} />;
  }
  return (
    <StatusLayout
      state={panel.state}
      caption={progressMessage ?? getCaption(panel, getServerTime())}
      progress={1}
    />
  );
}

const styles = StyleSheet.create({
  state: { marginTop: spacing.md, fontSize: 28, lineHeight: 34 },
  caption: { marginTop: 2, fontSize: 14, lineHeight: 19 },
  seconds: {
    fontSize: 46,
    lineHeight: 52,
    letterSpacing: -1.5,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
});
