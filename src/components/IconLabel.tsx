import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { TYPOGRAPHY, type Tone } from '../constants/theme';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconLabelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
}

/** Detail text after a small icon. */
export function IconLabel({ icon, tone = 'muted', children }: IconLabelProps) {
  const firstLineHeight =
    TYPOGRAPHY.detail.lineHeight * useLayoutMetrics().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} color={tone} size={16} />
      </View>
      <AppText variant="detail" color={tone}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  icon: { justifyContent: 'center' },
});
