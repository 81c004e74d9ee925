import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  type Theme,
} from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { useValidationMessage } from '../hooks/useValidationMessage';
import { AppText } from './AppText';
import { IconLabel } from './IconLabel';

const HORIZONTAL_PADDING = 14;

interface TextFieldProps<
  Values extends FieldValues,
  ParsedValues,
> extends TextInputProps {
  control: Control<Values, unknown, ParsedValues>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isMonospace?: boolean;
}

/** A labelled input of a react-hook-form form, with its validation error below it. */
export function TextField<Values extends FieldValues, ParsedValues>({
  control,
  name,
  label,
  isMonospace = false,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, ParsedValues>) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useLayoutMetrics();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = useValidationMessage(fieldState.error);
  useAnnouncement(errorMessage);

  // The input extends under the label, so that a tap anywhere in the box focuses it.
  const labelHeight = TYPOGRAPHY.caption.lineHeight * fontScale;

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          fieldState.invalid && styles.invalidBox,
        ]}
      >
        <AppText
          aria-hidden
          variant="caption"
          color="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorMessage}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            isMonospace && styles.monospaceInput,
            { paddingTop: labelHeight + SPACING.gap },
          ]}
          {...inputProps}
        />
      </View>
      {errorMessage !== undefined && (
        <View accessible role="alert">
          <IconLabel icon="alert-circle-outline" tone="danger">
            {errorMessage}
          </IconLabel>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      borderWidth: 2,
      borderRadius: RADIUS.card,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
    label: {
      position: 'absolute',
      top: SPACING.small,
      start: HORIZONTAL_PADDING,
      end: HORIZONTAL_PADDING,
      pointerEvents: 'none',
    },
    input: {
      minHeight: 58,
      paddingHorizontal: HORIZONTAL_PADDING,
      paddingBottom: SPACING.small,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: colors.text,
    },
    monospaceInput: { fontFamily: TYPOGRAPHY.code.fontFamily },
  });
