import { useEffect, useState } from 'react';
import { AppRoot } from './src/components/app/AppRoot';
import {
  createI18n,
  createLocalizer,
  resolveLanguage,
} from './src/locales/i18n';
import type { AppServices } from './src/services/appServices';
import { createAppStore } from './src/store/createAppStore';
import { startApp, stopApp } from './src/store/thunks/lifecycleThunks';

export function App({ services }: { services: AppServices }) {
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('system', services.phone.getLanguageTags())),
  );
  const [store] = useState(() =>
    createAppStore(services, createLocalizer(i18n)),
  );

  useEffect(() => {
    void store.dispatch(startApp());
    return () => {
      void store.dispatch(stopApp());
    };
  }, [store]);

  return <AppRoot services={services} store={store} i18n={i18n} />;
}
