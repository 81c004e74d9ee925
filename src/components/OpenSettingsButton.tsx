import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { Button, type ButtonVariant } from './Button';

export function OpenSettingsButton({ variant }: { variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const { phone } = useServices();
  return (
    <Button
      variant={variant}
      label={t('common.openSettings')}
      onPress={() => phone.openSystemSettings()}
    />
  );
}
