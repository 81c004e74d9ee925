import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { IllustrationCanvas } from './IllustrationCanvas';

/** An unlock widget in front of a wake widget. */
export function WidgetIllustration() {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas>
      <Rect
        x={122}
        y={54}
        width={84}
        height={84}
        rx={20}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Path
        d="M168 79v16m-11-10a16 16 0 1 0 22 0"
        stroke={colors.accent}
        strokeWidth={5}
      />
      <Rect
        x={32}
        y={20}
        width={102}
        height={102}
        rx={26}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path
        d="M72 67V57a11 11 0 0 1 21.5-3"
        stroke={colors.onAccent}
        strokeWidth={5}
      />
      <Rect
        x={63}
        y={66}
        width={40}
        height={31}
        rx={8}
        fill={colors.onAccent}
      />
      <Circle cx={83} cy={81.5} r={4} fill={colors.accent} />
    </IllustrationCanvas>
  );
}
