import { Switch, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'accessory'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.detail}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        accessory={
          // The whole row is the control, because the switch alone is below the minimum target size.
          <View aria-hidden pointerEvents="none">
            <Switch
              value={value}
              thumbColor={colors.onAccent}
              trackColor={{ false: colors.border, true: colors.accent }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
