import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, QueryPlaceholder, Text } from '../../components';
import type { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';

interface Props {
  account: ReturnType<typeof useAccount>;
}

export function IdentityCard({
  account: { data: user, error, refetch },
}: Props): ReactElement {
  if (user === undefined) {
    return (
      <QueryPlaceholder
        query={{ error, refetch }}
        errorTitle="Couldn’t load your account"
        rowCount={1}
        isInline
      />
    );
  }
  return (
    <Card accessible style={styles.card}>
      <Avatar name={user.displayName} size={52} />
      <View style={styles.texts}>
        <Text variant="headline">{user.displayName}</Text>
        <Text color="secondary" style={styles.email}>
          {user.email}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  email: { fontSize: 15 },
});
