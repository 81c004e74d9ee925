import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { SPACING, type Tone } from '../constants/theme';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Rendered at the trailing edge. */
  accessory?: ReactNode;
  /** Rendered below `detail`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  accessory,
  children,
}: ListRowProps) {
  const { isTextOnly } = useLayoutMetrics();
  return (
    <View style={styles.row}>
      {icon && !isTextOnly && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1, gap: 1 },
});
