import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ForegroundColor,
  type TextVariant,
} from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

/** Titles and bar items scale less, as the system's own do, so that a word fits on a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.4,
  headerAction: 1.3,
  tab: 1.25,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
