import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="detail" color="muted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.gap } });
