import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../Banner';

export function NotificationBanner() {
  const { t } = useTranslation();
  const { status, changePermission } = useNotificationPermission();
  return (
    <Banner
      icon="bell-off-outline"
      title={t('settings.notifications.banner.title')}
      message={t('settings.notifications.banner.message')}
      action={{
        label: t(
          status === 'blocked'
            ? 'settings.notifications.banner.openSettings'
            : 'settings.notifications.banner.request',
        ),
        onPress: changePermission,
      }}
    />
  );
}
