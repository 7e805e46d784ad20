import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../screens/account/AccountScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PanelsScreen } from '../screens/panels/PanelsScreen';
import { typography, useTheme } from '../theme';
import type { RootScreenProps, TabParamList } from './types';
import { useNotificationRouting } from './useNotificationRouting';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Panels: Shield, History: Clock, Account: CircleUser };

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({
  navigation,
}: RootScreenProps<'Tabs'>): ReactElement {
  useNotificationRouting(navigation);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.small,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ color }) => {
          const Icon = TAB_ICONS[route.name];
          return <Icon size={24} color={color} />;
        },
      })}
    >
      <Tab.Screen name="Panels" component={PanelsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
