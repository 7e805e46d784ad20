import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  ContactKind,
  ContactNumber,
  Notification,
} from '../services/types';

interface PanelParams {
  panelId: string;
}

export type TabParamList = {
  Panels: undefined;
  History: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddPanel: undefined;
  JoinPanel: undefined;
  PanelHome: PanelParams;
  AlarmAlert: { notification: Notification };
  Settings: PanelParams & { chosenTimezone?: string };
  Timezone: PanelParams & { timezone: string };
  Reconnect: PanelParams;
  Zones: PanelParams;
  Numbers: PanelParams & { draft?: ContactNumber[] };
  NumberEditor: PanelParams & {
    kind: ContactKind;
    slot: number;
    numbers: ContactNumber[];
  };
  Schedules: PanelParams;
  Firmware: PanelParams;
  PanelHistory: PanelParams;
  Members: PanelParams;
  Invite: PanelParams;
  AlarmCheck: undefined;
  SignedInPhones: undefined;
  DisplayName: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type RootNavigation = RootScreenProps<
  keyof RootStackParamList
>['navigation'];

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
