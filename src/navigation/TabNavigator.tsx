import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../constants/icons';
import { TAB_BAR_HEIGHT } from '../constants/theme';
import { ActivityScreen } from '../screens/main/ActivityScreen';
import { DevicesScreen } from '../screens/main/DevicesScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'primary' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="tab" color={focused ? 'primary' : 'muted'}>
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Devices"
        component={DevicesScreen}
        options={createTabOptions(t('devices.title'), 'laptop')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={createTabOptions(t('activity.title'), 'history')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
