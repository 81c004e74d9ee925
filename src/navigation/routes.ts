import {
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ConnectionMode, OperatingSystem } from '@unlatch/protocol';

export type TabParamList = {
  Devices: undefined;
  Activity: undefined;
  Settings: undefined;
};

type PairingParams = { os: OperatingSystem; mode: ConnectionMode };

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `deviceId` names a device to pair again. */
  PairingOptions: { deviceId?: string };
  PairingInstall: PairingParams;
  Pairing: PairingParams;
  SignIn: undefined;
  DeviceDetail: { deviceId: string };
  /** Without `sshHostId` the screen adds a host. */
  SshHost: { deviceId: string; sshHostId?: string };
  Account: undefined;
  Shortcuts: undefined;
  Appearance: undefined;
  Language: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

/** Closes every stack screen and selects the Devices tab. */
export const SHOW_DEVICES_ACTION = StackActions.popTo('Tabs', {
  screen: 'Devices',
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
