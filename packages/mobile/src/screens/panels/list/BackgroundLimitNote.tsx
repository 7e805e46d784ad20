import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import { usePlatform } from '../../../platform/PlatformContext';

/** iOS suspends the push socket while the app is in the background. */
export function BackgroundLimitNote(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const { device } = usePlatform();
  if (device.operatingSystem !== 'ios') {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      title="Let the panel call you"
      message="An iPhone shows alarms only while Wardline is open. Have your number stored on the panel for alarm calls."
      action={{
        label: 'Show me how',
        onPress: () => navigation.navigate('AlarmCheck'),
      }}
    />
  );
}
