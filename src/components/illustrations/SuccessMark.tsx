import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CHECK_PATH_LENGTH = 56;
const DRAW_DURATION_MS = 350;

/** A check mark that draws itself on mount. */
export function SuccessMark() {
  const { colors, tints } = useTheme();
  const dashOffset = useSharedValue(CHECK_PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    dashOffset.set(withTiming(0, { duration: DRAW_DURATION_MS }));
  }, [dashOffset]);

  return (
    <Svg
      width={96}
      height={96}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={48} cy={48} r={48} fill={tints.success} />
      <AnimatedPath
        d="m30 50 12 12 24-27"
        stroke={colors.success}
        strokeWidth={7}
        strokeDasharray={CHECK_PATH_LENGTH}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
