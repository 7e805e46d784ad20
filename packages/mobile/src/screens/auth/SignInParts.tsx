// Parts that the email step and the code step share.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Text } from '../../components';
import { getErrorMessage, SIGN_IN_FAILED_MESSAGE } from '../../services/errors';
import { spacing } from '../../theme';

interface HeadingProps {
  title: string;
  message: string;
}

export function SignInHeading({ title, message }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}

export function SignInError({ error }: { error: Error }): ReactElement {
  return (
    <Banner
      tone="danger"
      title={SIGN_IN_FAILED_MESSAGE}
      message={getErrorMessage(error)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.sm },
});
