import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconLabelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
}

/** One line of detail text after a small icon. */
export function IconLabel({ icon, tone = 'muted', children }: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={tone} size={16} />
      <AppText variant="detail" color={tone}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
