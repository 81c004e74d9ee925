import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { IllustrationCanvas } from './IllustrationCanvas';

const ROW_CENTERS = [52, 78, 104];

/** A list behind a clock. */
export function ActivityIllustration() {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas>
      <Rect
        x={36}
        y={30}
        width={146}
        height={96}
        rx={12}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      {ROW_CENTERS.map((centerY, index) => (
        <G key={centerY}>
          <Circle
            cx={58}
            cy={centerY}
            r={7}
            fill={index === 0 ? colors.accent : colors.border}
          />
          <Path
            d={`M76 ${centerY}h${80 - index * 18}`}
            stroke={colors.border}
            strokeWidth={6}
          />
        </G>
      ))}
      <Circle
        cx={180}
        cy={116}
        r={33}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path d="M180 101v16l11 7" stroke={colors.onAccent} strokeWidth={5} />
    </IllustrationCanvas>
  );
}
