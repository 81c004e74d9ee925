import { useTranslation } from 'react-i18next';
import { RadioList } from '../../components/RadioList';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { settingsSchema } from '../../types/settings';

const LANGUAGES = settingsSchema.shape.language.options;

export function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector(state => state.settings.language);
  return (
    <StackScreen>
      <Section footnote={t('settings.language.footnote')}>
        <RadioList
          label={t('settings.language.title')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={selectedLanguage}
          onChange={language => dispatch(settingsChanged({ language }))}
        />
      </Section>
    </StackScreen>
  );
}
