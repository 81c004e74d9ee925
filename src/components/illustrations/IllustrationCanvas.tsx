import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

const WIDTH = 240;
const HEIGHT = 160;
const FULL_SIZE_WINDOW_HEIGHT = 880;

/** A 240 by 160 drawing area with a tinted circle behind `children`. It shrinks on a short screen. */
export function IllustrationCanvas({ children }: PropsWithChildren) {
  const { tints } = useTheme();
  const scale = Math.min(
    1,
    useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT,
  );
  return (
    <Svg
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={78} fill={tints.primary} />
      {children}
    </Svg>
  );
}
