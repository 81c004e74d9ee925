import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { AccountSection } from '../../components/settings/AccountSection';
import { AppSection } from '../../components/settings/AppSection';
import { DeleteAllDataSection } from '../../components/settings/DeleteAllDataSection';
import { NotificationBanner } from '../../components/settings/NotificationBanner';
import { PrivacySection } from '../../components/settings/PrivacySection';
import { TabScreen } from '../../components/TabScreen';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/redux';
import { selectNeedsNotificationPermission } from '../../store/selectors/cloudSelectors';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { phone } = useServices();
  const needsNotificationPermission = useAppSelector(
    selectNeedsNotificationPermission,
  );
  return (
    <TabScreen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <ScrollView
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.scrollContent,
          layoutStyles.sections,
        ]}
      >
        {needsNotificationPermission && <NotificationBanner />}
        <AccountSection />
        <AppSection />
        <PrivacySection />
        <DeleteAllDataSection />
        <AppText variant="caption" color="muted" isCentered>
          {t('settings.version', { version: phone.appVersion })}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}
