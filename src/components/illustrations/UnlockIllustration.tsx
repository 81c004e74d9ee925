import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { IllustrationCanvas } from './IllustrationCanvas';

/** A phone with a check mark in front of an unlocked laptop. */
export function UnlockIllustration() {
  const { colors } = useTheme();
  return (
    <IllustrationCanvas>
      <Rect
        x={27}
        y={34}
        width={143}
        height={90}
        rx={10}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Path d="M13 132H180" stroke={colors.text} strokeWidth={5} />
      <Path
        d="M88 77V67a10.5 10.5 0 0 1 20.5-3"
        stroke={colors.accent}
        strokeWidth={4.5}
      />
      <Rect x={80} y={76} width={36} height={28} rx={7} fill={colors.accent} />
      <Circle cx={98} cy={90} r={3.6} fill={colors.onAccent} />
      <Rect
        x={165}
        y={52}
        width={58}
        height={100}
        rx={14}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path
        d="M188 62h12"
        stroke={colors.onAccent}
        strokeOpacity={0.55}
        strokeWidth={3}
      />
      <Path d="m182 103 9 9 16-19" stroke={colors.onAccent} strokeWidth={5} />
    </IllustrationCanvas>
  );
}
