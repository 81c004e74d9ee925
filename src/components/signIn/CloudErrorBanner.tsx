import { useTranslation } from 'react-i18next';
import { useHaptic } from '../../hooks/useHaptic';
import type { CloudErrorCode } from '../../services/cloudService';
import { Banner } from '../Banner';

export function CloudErrorBanner({ code }: { code: CloudErrorCode }) {
  const { t } = useTranslation();
  useHaptic('error');
  return (
    <Banner
      tone="danger"
      title={t(`signIn.errors.${code}.title`)}
      message={t(`signIn.errors.${code}.message`)}
    />
  );
}
