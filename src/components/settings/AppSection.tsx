import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { ButtonRow } from '../ButtonRow';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { theme, language } = useAppSelector(state => state.settings);
  const notifications = useNotificationPermission();
  return (
    <Section title={t('settings.sections.app')}>
      <ListGroup>
        <ButtonRow
          icon="widgets-outline"
          title={t('shortcuts.title')}
          detail={t('shortcuts.summary')}
          onPress={() => navigation.navigate('Shortcuts')}
        />
        <ButtonRow
          icon="bell-outline"
          title={t('settings.notifications.title')}
          detail={t(`settings.notifications.${notifications.status}`)}
          onPress={notifications.changePermission}
        />
        <ButtonRow
          icon="theme-light-dark"
          title={t('settings.theme.title')}
          detail={t(`settings.theme.${theme}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ButtonRow
          icon="translate"
          title={t('settings.language.title')}
          detail={t(`settings.language.${language}`)}
          onPress={() => navigation.navigate('Language')}
        />
      </ListGroup>
    </Section>
  );
}
