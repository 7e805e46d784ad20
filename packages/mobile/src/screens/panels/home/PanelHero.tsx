import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { Banner, Button, GradientBackground } from '../../../components';
import { PANEL_STATES } from '../../../formatting/states';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useArming } from '../../../hooks/useArming';
import { getErrorMessage } from '../../../services/errors';
import type { Panel } from '../../../services/types';
import { gradients, radius, spacing } from '../../../theme';
import { useProgressMessage } from '../arming/useProgressMessage';
import { TextFallbackSheet } from '../arming/TextFallbackSheet';
import { HeroStatus } from './HeroStatus';

export function PanelHero({ panel }: { panel: Panel }): ReactElement {
  const arming = useArming(panel.id);
  const { send, canArm, canDisarm, pendingType, error } = arming;
  const { label, tone } = PANEL_STATES[panel.state];
  const progressMessage = useProgressMessage(arming);
  useAnnouncement(`${panel.name}: ${label}`);
  useAnnouncement(progressMessage);

  // A failure is outdated once the panel reports another state.
  const clearError = useEffectEvent(() => {
    if (error) {
      arming.reset();
    }
  });
  useEffect(() => clearError(), [panel.state]);

  return (
    <>
      <View style={[styles.hero, { backgroundColor: gradients[tone][1] }]}>
        {/* A state change fades its color in; the first render does not. */}
        <LayoutAnimationConfig skipEntering>
          <Animated.View
            key={tone}
            entering={FadeIn}
            style={StyleSheet.absoluteFill}
          >
            <GradientBackground gradient={gradients[tone]} />
          </Animated.View>
        </LayoutAnimationConfig>
        <HeroStatus panel={panel} progressMessage={progressMessage} />
        <View style={styles.buttons}>
          <Button
            label="Arm"
            icon={Lock}
            variant={canArm ? 'gradientPrimary' : 'gradientSecondary'}
            isDisabled={!canArm}
            isLoading={pendingType === 'arm'}
            onPress={() => send('arm')}
            style={styles.button}
          />
          <Button
            label="Disarm"
            icon={LockOpen}
            variant={canDisarm ? 'gradientPrimary' : 'gradientSecondary'}
            isDisabled={!canDisarm}
            isLoading={pendingType === 'disarm'}
            onPress={() => send('disarm')}
            style={styles.button}
          />
        </View>
      </View>
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Dismiss', icon: X, onPress: arming.reset }}
        />
      )}
      <TextFallbackSheet panelName={panel.name} arming={arming} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Equal widths; large text moves the second button to its own line.
  button: { flexGrow: 1, minWidth: '47%' },
});
