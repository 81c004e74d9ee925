import { StyleSheet } from 'react-native';
import { SPACING, type TextVariant, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'link';
  tone?: Tone;
  variant?: TextVariant;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  role = 'button',
  tone = 'primary',
  variant = 'label',
  isDisabled = false,
}: TextButtonProps) {
  return (
    <Touchable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant={variant} color={isDisabled ? 'muted' : tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.small,
  },
});
