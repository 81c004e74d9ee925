import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function Spinner(props: ActivityIndicatorProps) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.primary} {...props} />;
}
