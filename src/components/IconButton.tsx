import { StyleSheet } from 'react-native';
import type { IconName } from '../constants/icons';
import { RADIUS, type ForegroundColor, type Theme } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'primary' | 'secondary' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  secondary: 'muted',
  plain: 'primary',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'primary',
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'plain' ? 20 : 24}
      />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface },
    plain: {},
  });
