import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../hooks/redux';
import { useNoticeDismissalOnPush } from '../../hooks/useNoticeDismissalOnPush';
import { AppNavigator } from '../../navigation/AppNavigator';
import { createNavigationTheme } from '../../navigation/navigationTheme';
import { PaywallScreen } from '../../screens/auth/PaywallScreen';
import { LoadingScreen } from '../../screens/launch/LoadingScreen';
import { StoredDataScreen } from '../../screens/launch/StoredDataScreen';
import type { RootState } from '../../store/rootReducer';
import type { Notice } from '../../types/notice';
import { RequestSheet } from '../request/RequestSheet';
import { ConfirmationProvider } from './ConfirmationProvider';
import { Layer } from './Layer';
import { NoticeToast } from './NoticeToast';
import { UnsavedStateLayout } from './UnsavedStateLayout';

/** A notice would cover the paywall's button, so it waits unless one of the paywall's links caused it. */
function selectVisibleNotice({ app }: RootState): Notice | null {
  const isDeferred =
    app.isPaywallOpen && app.notice?.code !== 'linkUnavailable';
  return isDeferred ? null : app.notice;
}

/** Stacks the app's layers, from the navigator at the back to the request sheet at the front. */
export function AppContent() {
  const launchStatus = useAppSelector(state => state.app.launchStatus);
  const isPaywallOpen = useAppSelector(state => state.app.isPaywallOpen);
  const notice = useAppSelector(selectVisibleNotice);
  const isSheetOpen = useAppSelector(state => state.sheet.content !== null);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const dismissNoticeOnPush = useNoticeDismissalOnPush();

  if (launchStatus === 'loading') {
    return <LoadingScreen />;
  }
  if (launchStatus !== 'ready') {
    return (
      <ConfirmationProvider>
        <StoredDataScreen problem={launchStatus} />
      </ConfirmationProvider>
    );
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={dismissNoticeOnPush}
    >
      <Layer isCovered={isSheetOpen}>
        <Layer isCovered={isPaywallOpen}>
          <ConfirmationProvider>
            <UnsavedStateLayout>
              <AppNavigator />
            </UnsavedStateLayout>
          </ConfirmationProvider>
        </Layer>
        {isPaywallOpen && <PaywallScreen />}
        {notice && <NoticeToast notice={notice} />}
      </Layer>
      <RequestSheet />
    </NavigationContainer>
  );
}
