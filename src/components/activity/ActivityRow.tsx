import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUEST_KIND_ICONS } from '../../constants/icons';
import { RADIUS, SPACING, type Theme, type Tone } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useAppSelector } from '../../hooks/redux';
import { useRequestTitle } from '../../hooks/useRequestTitle';
import { useSensorName } from '../../hooks/useSensorName';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { selectDevice } from '../../store/selectors/deviceSelectors';
import type { RequestState, UnlockRequest } from '../../types/unlockRequest';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';

const STATE_TONES: Record<RequestState, Tone> = {
  pending: 'primary',
  approved: 'success',
  denied: 'danger',
  expired: 'warning',
  cancelled: 'muted',
  failed: 'danger',
};

interface ActivityRowProps {
  request: UnlockRequest;
  /** The first and last rows of a day draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

export const ActivityRow = memo(function ActivityRowView({
  request,
  isFirst,
  isLast,
}: ActivityRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isCompact } = useLayoutMetrics();
  const title = useRequestTitle(request);
  const deviceName = useAppSelector(
    state => selectDevice(state, request.deviceId)?.name,
  );
  const time = useDateFormatter().formatTime(request.createdAt);
  const stateLabel = t(`activity.state.${request.state}`);
  const sensor = useSensorName();
  const failureReason =
    request.failure &&
    t(`request.failures.${request.failure}.title`, { sensor });
  const statePill = (
    <Pill tone={STATE_TONES[request.state]} label={stateLabel} />
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, stateLabel, deviceName, time].join(', ')}
      accessibilityHint={failureReason}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Divider />}
      <ListRow
        tone="muted"
        icon={REQUEST_KIND_ICONS[request.kind]}
        title={title}
        detail={`${deviceName} · ${time}`}
        accessory={!isCompact && statePill}
      >
        {failureReason !== undefined && (
          <AppText variant="detail" color="muted">
            {failureReason}
          </AppText>
        )}
        {isCompact && <View style={styles.stackedPill}>{statePill}</View>}
      </ListRow>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: SPACING.card, backgroundColor: colors.surface },
    firstRow: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      marginBottom: SPACING.screen,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    stackedPill: { alignItems: 'flex-start', marginTop: SPACING.tiny },
  });
