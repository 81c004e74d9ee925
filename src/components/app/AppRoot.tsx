import type { i18n as I18n } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  ServicesContext,
  type ViewServices,
} from '../../contexts/ServicesContext';
import type { AppStore } from '../../store/createAppStore';
import { recordError } from '../../store/thunks/crashThunks';
import { AppContent } from './AppContent';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';

interface AppRootProps {
  services: ViewServices;
  store: AppStore;
  i18n: I18n;
}

/** Renders the state of `store`. Starting and stopping the app is the caller's job. */
export function AppRoot({ services, store, i18n }: AppRootProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <PreferencesProvider>
                <ErrorBoundary
                  onError={error => store.dispatch(recordError(error))}
                >
                  <AppContent />
                </ErrorBoundary>
              </PreferencesProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
