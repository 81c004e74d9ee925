import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Theme } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layoutStyles } from '../layoutStyles';
import { StackScreen } from '../StackScreen';

const STEPS = ['options', 'install', 'scan', 'compare'] as const;

export type PairingStep = (typeof STEPS)[number];

interface PairingLayoutProps extends PropsWithChildren {
  step: PairingStep;
  footer?: ReactNode;
  /** Centers `children` between the progress bar and `footer`. */
  isCentered?: boolean;
}

export function PairingLayout({
  step,
  footer,
  isCentered = false,
  children,
}: PairingLayoutProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const stepIndex = STEPS.indexOf(step);
  return (
    <StackScreen footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={t('pairing.progress', {
          step: stepIndex + 1,
          stepCount: STEPS.length,
        })}
        style={styles.progress}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <View style={isCentered ? layoutStyles.centered : layoutStyles.sections}>
        {children}
      </View>
    </StackScreen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    progress: { flexDirection: 'row', gap: 6 },
    segment: {
      flex: 1,
      height: 4,
      borderRadius: RADIUS.full,
      backgroundColor: colors.border,
    },
    reachedSegment: { backgroundColor: colors.accent },
  });
