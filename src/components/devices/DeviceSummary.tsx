import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS, OS_ICONS, type IconName } from '../../constants/icons';
import { SPACING, type Tone } from '../../constants/theme';
import {
  useDeviceStatus,
  type DeviceStatus,
} from '../../hooks/useDeviceStatus';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import type { Device } from '../../types/device';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Pill } from '../Pill';

const STATUS_DOTS: Record<DeviceStatus, { name: IconName; color: Tone }> = {
  online: { name: 'circle', color: 'success' },
  offline: { name: 'circle-outline', color: 'muted' },
  checking: { name: 'circle-half-full', color: 'muted' },
  waking: { name: 'circle-half-full', color: 'warning' },
  startingUnlock: { name: 'circle-half-full', color: 'primary' },
};

/** The device's OS, name, status and connection mode. */
export function DeviceSummary({ device }: { device: Device }) {
  const { t } = useTranslation();
  const status = useDeviceStatus(device.id);
  const { isCompact, isTextOnly } = useLayoutMetrics();
  const statusLabel = t(`devices.status.${status}`);
  const modeLabel = t(`common.mode.${device.mode}`);

  return (
    <View style={styles.summary}>
      {!isTextOnly && (
        <IconBadge
          size="large"
          icon={OS_ICONS[device.os]}
          tone={status === 'offline' ? 'muted' : 'primary'}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{device.name}</AppText>
        <View style={styles.status}>
          <Icon size={10} {...STATUS_DOTS[status]} />
          <AppText variant="detail" color="muted">
            {isCompact ? `${statusLabel} · ${modeLabel}` : statusLabel}
          </AppText>
        </View>
      </View>
      {!isCompact && <Pill icon={MODE_ICONS[device.mode]} label={modeLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
