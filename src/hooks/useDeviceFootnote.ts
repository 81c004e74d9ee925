import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/theme';
import { selectIsKeyLost } from '../store/selectors/deviceSelectors';
import type { Device } from '../types/device';
import { useAppSelector } from './redux';
import { useCurrentTime } from './useCurrentTime';
import { useDateFormatter } from './useDateFormatter';

interface DeviceFootnote {
  text: string;
  icon: IconName;
  tone?: Tone;
}

/** Returns the problem that prevents unlocking `device`, or the time of its last unlock. */
export function useDeviceFootnote({
  id,
  isPasswordStale,
  lastUnlockAt,
}: Device): DeviceFootnote {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const nowMs = useCurrentTime();
  const isKeyLost = useAppSelector(state => selectIsKeyLost(state, id));

  if (isKeyLost) {
    return {
      text: t('devices.warnings.keyLost'),
      icon: 'key-alert-outline',
      tone: 'warning',
    };
  }
  if (isPasswordStale) {
    return {
      text: t('devices.warnings.passwordStale'),
      icon: 'lock-alert-outline',
      tone: 'warning',
    };
  }
  if (lastUnlockAt === undefined) {
    return { text: t('devices.lastUnlock.never'), icon: 'lock-outline' };
  }
  const text =
    nowMs - lastUnlockAt < millisecondsInMinute
      ? t('devices.lastUnlock.justNow')
      : t('devices.lastUnlock.relative', {
          time: formatRelativeTime(lastUnlockAt, nowMs),
        });
  return { text, icon: 'lock-open-variant-outline' };
}
