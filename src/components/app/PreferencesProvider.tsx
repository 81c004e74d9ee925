import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../hooks/redux';
import { resolveLanguage } from '../../locales/i18n';

/** Applies the theme and language settings. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const { phone } = useServices();
  const settings = useAppSelector(state => state.settings);
  const systemColorScheme = useColorScheme();

  const colorScheme =
    settings.theme === 'system' ? systemColorScheme : settings.theme;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = resolveLanguage(settings.language, phone.getLanguageTags());

  useEffect(() => {
    phone.setColorScheme(settings.theme);
  }, [phone, settings.theme]);

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
