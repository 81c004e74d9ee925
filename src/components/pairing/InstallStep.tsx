import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';
import type { BannerAction } from '../Banner';
import { layoutStyles } from '../layoutStyles';
import { TextButton } from '../TextButton';

interface InstallStepProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  detail: string;
  action?: BannerAction;
}

export function InstallStep({
  stepNumber,
  title,
  detail,
  action,
  children,
}: InstallStepProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.step}>
      <View style={styles.row}>
        <View style={styles.numberBadge}>
          <AppText variant="label" color="primary" maxFontScale={1}>
            {stepNumber}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
          {action && (
            <View style={layoutStyles.inlineAction}>
              <TextButton {...action} />
            </View>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    step: { gap: SPACING.gap, paddingVertical: SPACING.card },
    row: { flexDirection: 'row', gap: SPACING.gap },
    numberBadge: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: tints.primary,
    },
    texts: { flex: 1, gap: 2, paddingTop: 3 },
  });
