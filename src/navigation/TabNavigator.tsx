import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import type { IconName } from '../constants/icons';
import { useTheme } from '../contexts/ThemeContext';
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
    // The default label on iOS is English in every language.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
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
