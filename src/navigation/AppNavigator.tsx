import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../components/BackButton';
import { TYPOGRAPHY } from '../constants/theme';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AccountScreen } from '../screens/main/AccountScreen';
import { AppearanceScreen } from '../screens/main/AppearanceScreen';
import { DeviceDetailScreen } from '../screens/main/DeviceDetailScreen';
import { LanguageScreen } from '../screens/main/LanguageScreen';
import { ShortcutsScreen } from '../screens/main/ShortcutsScreen';
import { SshHostScreen } from '../screens/main/SshHostScreen';
import { PairingInstallScreen } from '../screens/pairing/PairingInstallScreen';
import { PairingOptionsScreen } from '../screens/pairing/PairingOptionsScreen';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // A modal presentation has its own native window, which would cover the request sheet.
  presentation: 'card',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: TYPOGRAPHY.section,
  headerLeft: () => <BackButton />,
};

/** Memoized, so that opening the request sheet does not re-render the screens. */
export const AppNavigator = memo(function AppNavigatorView() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false }}
      />
      <Stack.Group screenOptions={{ title: t('common.pairComputer') }}>
        <Stack.Screen name="PairingOptions" component={PairingOptionsScreen} />
        <Stack.Screen name="PairingInstall" component={PairingInstallScreen} />
        <Stack.Screen name="Pairing" component={PairingScreen} />
      </Stack.Group>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: t('signIn.title') }}
      />
      <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
      <Stack.Screen name="SshHost" component={SshHostScreen} />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('settings.account.title') }}
      />
      <Stack.Screen
        name="Shortcuts"
        component={ShortcutsScreen}
        options={{ title: t('shortcuts.title') }}
      />
      <Stack.Screen
        name="Appearance"
        component={AppearanceScreen}
        options={{ title: t('settings.theme.title') }}
      />
      <Stack.Screen
        name="Language"
        component={LanguageScreen}
        options={{ title: t('settings.language.title') }}
      />
    </Stack.Navigator>
  );
});
