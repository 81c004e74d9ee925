import { useTranslation } from 'react-i18next';
import type { UnlockRequest } from '../types/unlockRequest';
import { useSshHost } from './useSshHost';

/** Returns the name of the request's kind, with the host's label for SSH. */
export function useRequestTitle({ kind, sshHostId }: UnlockRequest): string {
  const { t } = useTranslation();
  const sshHost = useSshHost(sshHostId);
  return sshHost
    ? t('request.sshTo', { label: sshHost.label })
    : t(`request.kind.${kind}`);
}
