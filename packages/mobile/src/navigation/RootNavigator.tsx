import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AlarmCheckScreen } from '../screens/account/AlarmCheckScreen';
import { DisplayNameScreen } from '../screens/account/DisplayNameScreen';
import { SignedInPhonesScreen } from '../screens/account/SignedInPhonesScreen';
import { PanelHistoryScreen } from '../screens/history/PanelHistoryScreen';
import { InviteScreen } from '../screens/members/InviteScreen';
import { JoinPanelScreen } from '../screens/members/JoinPanelScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AddPanelScreen } from '../screens/panels/AddPanelScreen';
import { AlarmAlertScreen } from '../screens/panels/AlarmAlertScreen';
import { PanelHomeScreen } from '../screens/panels/PanelHomeScreen';
import { SettingsScreen } from '../screens/panels/settings/SettingsScreen';
import { TimezoneScreen } from '../screens/panels/settings/TimezoneScreen';
import { ZonesScreen } from '../screens/panels/settings/ZonesScreen';
import { ReconnectScreen } from '../screens/panels/settings/ReconnectScreen';
import { NumbersScreen } from '../screens/panels/numbers/NumbersScreen';
import { NumberEditorScreen } from '../screens/panels/numbers/NumberEditorScreen';
import { SchedulesScreen } from '../screens/panels/schedules/SchedulesScreen';
import { FirmwareScreen } from '../screens/panels/firmware/FirmwareScreen';
import { typography, useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface Props {
  isSignedIn: boolean;
}

export function RootNavigator({ isSignedIn }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: tones.primary.foreground,
        headerTitleAlign: 'center',
        headerTitleStyle: {
          color: colors.text,
          fontSize: typography.headline.fontSize,
          fontWeight: typography.headline.fontWeight,
        },
      }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false, title: 'Wardline' }}
          />
          <Stack.Screen
            name="AddPanel"
            component={AddPanelScreen}
            options={{ title: 'Add panel' }}
          />
          <Stack.Screen
            name="PanelHome"
            component={PanelHomeScreen}
            options={{ title: 'Panel' }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Timezone" component={TimezoneScreen} />
          <Stack.Screen
            name="Zones"
            component={ZonesScreen}
            options={{ title: 'Zone names' }}
          />
          <Stack.Screen
            name="Reconnect"
            component={ReconnectScreen}
            options={{ title: 'Reconnect panel' }}
          />
          <Stack.Screen name="Numbers" component={NumbersScreen} />
          <Stack.Screen
            name="NumberEditor"
            component={NumberEditorScreen}
            options={{ title: 'Stored number' }}
          />
          <Stack.Screen name="Schedules" component={SchedulesScreen} />
          <Stack.Screen name="Firmware" component={FirmwareScreen} />
          <Stack.Screen
            name="PanelHistory"
            component={PanelHistoryScreen}
            options={{ title: 'History' }}
          />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen
            name="JoinPanel"
            component={JoinPanelScreen}
            options={{ title: 'Join panel' }}
          />
          <Stack.Screen
            name="DisplayName"
            component={DisplayNameScreen}
            options={{ title: 'Display name' }}
          />
          <Stack.Screen
            name="SignedInPhones"
            component={SignedInPhonesScreen}
            options={{ title: 'Signed-in phones' }}
          />
          <Stack.Screen
            name="AlarmCheck"
            component={AlarmCheckScreen}
            options={{ title: 'Alarm check' }}
          />
          <Stack.Screen
            name="AlarmAlert"
            component={AlarmAlertScreen}
            // Not a native modal, which would cover the sheets on iOS.
            options={{ headerShown: false, title: 'Alarm', animation: 'fade' }}
          />
        </>
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ headerShown: false, title: 'Sign in' }}
        />
      )}
    </Stack.Navigator>
  );
}
