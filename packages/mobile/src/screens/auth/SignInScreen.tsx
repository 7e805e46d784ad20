import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, GradientBackground, Screen } from '../../components';
import { useSession } from '../../hooks/useSession';
import { gradients, onGradient, spacing } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  const { wasRevoked, isStillListed } = useSession();
  const [email, setEmail] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  return (
    <Screen>
      <View style={styles.spaceAbove} />
      <View style={styles.content}>
        {wasRevoked && challengeId === null && (
          <Banner message="You were signed out on this phone." tone="warning" />
        )}
        {isStillListed && challengeId === null && (
          <Banner
            title="Signed out without a connection"
            message="This phone can no longer use your account. It stays under Signed-in phones for 90 days, unless you remove it there."
          />
        )}
        <View aria-hidden style={styles.logo}>
          <GradientBackground gradient={gradients.brand} />
          <View>
            <ShieldCheck size={38} color={onGradient.text} />
          </View>
        </View>
        {challengeId === null ? (
          <EmailForm
            defaultEmail={email}
            onCodeSent={challenge => {
              setEmail(challenge.email);
              setChallengeId(challenge.challengeId);
            }}
          />
        ) : (
          <CodeForm
            email={email}
            challengeId={challengeId}
            onCodeSent={setChallengeId}
            onChangeEmail={() => setChallengeId(null)}
          />
        )}
      </View>
      <View style={styles.spaceBelow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaceAbove: { flexGrow: 2 },
  spaceBelow: { flexGrow: 3 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.sm },
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    overflow: 'hidden',
  },
});
