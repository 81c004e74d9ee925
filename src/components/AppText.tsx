import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ForegroundColor,
  type TextVariant,
} from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';

const SOFT_HYPHEN = '\u00ad';

/** Titles and bar items scale less, as the system's own do, so that a word fits on a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.4,
  headerAction: 1.3,
  tab: 1.25,
};

interface AppTextProps extends Omit<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
> {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  maxFontScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontScale = MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const fontScale = Math.min(useLayoutMetrics().fontScale, maxFontScale);
  const typography = TYPOGRAPHY[variant];
  const hasSoftHyphen =
    typeof children === 'string' && children.includes(SOFT_HYPHEN);

  return (
    <Text
      // The style applies the scale, because Android's lineHeight ignores maxFontSizeMultiplier.
      allowFontScaling={false}
      // With `none`, Android ignores soft hyphens. With `normal`, it would also split names and commands.
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : 'none'}
      style={[
        styles.text,
        {
          ...typography,
          fontSize: typography.fontSize * fontScale,
          lineHeight: typography.lineHeight * fontScale,
          color: colors[color],
        },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
