import { NavigationContainer } from '@react-navigation/native';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/redux';
import { useIsNavigatorCovered } from '../../hooks/useIsNavigatorCovered';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppNavigator } from '../../navigation/AppNavigator';
import { createNavigationTheme } from '../../navigation/navigationTheme';
import { PaywallScreen } from '../../screens/auth/PaywallScreen';
import { LoadingScreen } from '../../screens/launch/LoadingScreen';
import { StoredDataScreen } from '../../screens/launch/StoredDataScreen';
import { layoutStyles } from '../layoutStyles';
import { RequestSheet } from '../request/RequestSheet';
import { NoticeToast } from './NoticeToast';
import { UnsavedStateLayout } from './UnsavedStateLayout';

/** Stacks the app's layers, from the navigator at the back to the request sheet at the front. */
export function AppContent() {
  const launchStatus = useAppSelector(state => state.app.launchStatus);
  const isPaywallOpen = useAppSelector(state => state.app.isPaywallOpen);
  const notice = useAppSelector(state => state.app.notice);
  const isNavigatorCovered = useIsNavigatorCovered();
  const navigationTheme = useThemedStyles(createNavigationTheme);

  if (launchStatus === 'loading') {
    return <LoadingScreen />;
  }
  if (launchStatus !== 'ready') {
    return <StoredDataScreen problem={launchStatus} />;
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <View
        aria-hidden={isNavigatorCovered}
        collapsable={false}
        style={layoutStyles.fill}
      >
        <UnsavedStateLayout>
          <AppNavigator />
        </UnsavedStateLayout>
      </View>
      {isPaywallOpen && <PaywallScreen />}
      {notice && <NoticeToast notice={notice} />}
      <RequestSheet />
    </NavigationContainer>
  );
}
