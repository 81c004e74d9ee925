import { useTranslation } from 'react-i18next';
import { RadioList } from '../../components/RadioList';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { settingsChanged } from '../../store/slices/settingsSlice';

export function AppearanceScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.settings.theme);
  return (
    <StackScreen>
      <Section footnote={t('settings.theme.footnote')}>
        <RadioList
          label={t('settings.theme.title')}
          options={[
            {
              value: 'system',
              icon: 'cellphone',
              label: t('settings.theme.system'),
            },
            {
              value: 'light',
              icon: 'weather-sunny',
              label: t('settings.theme.light'),
            },
            {
              value: 'dark',
              icon: 'weather-night',
              label: t('settings.theme.dark'),
            },
          ]}
          value={selectedTheme}
          onChange={theme => dispatch(settingsChanged({ theme }))}
        />
      </Section>
    </StackScreen>
  );
}
