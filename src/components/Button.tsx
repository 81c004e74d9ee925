import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../constants/icons';
import {
  BUTTON_HEIGHT,
  RADIUS,
  SPACING,
  type ForegroundColor,
  type Theme,
} from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger';

const LABEL_COLORS: Record<ButtonVariant | 'disabled', ForegroundColor> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  disabled: 'muted',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses without changing the appearance, for a state too short to show. */
  isInert?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isInert = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { isTextOnly } = useLayoutMetrics();
  const appearance = isDisabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isInert}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && !isTextOnly && (
        <Icon name={icon} color={labelColor} />
      )}
      <AppText variant="section" color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, tints }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.small,
      borderRadius: RADIUS.button,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: tints.muted },
    danger: { backgroundColor: tints.danger },
    disabled: { backgroundColor: tints.muted, opacity: 0.6 },
  });
