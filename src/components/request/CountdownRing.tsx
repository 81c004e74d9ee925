import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { COUNTDOWN_WARNING_SECONDS } from '../CountdownText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETER = 96;
const STROKE_WIDTH = 4;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** An arc around `children` that shrinks until `deadlineMs`. */
export function CountdownRing({
  deadlineMs,
  children,
}: PropsWithChildren<{ deadlineMs: number }>) {
  const { colors } = useTheme();
  const lifetimeSeconds = useServices().timeouts.requestLifetimeMs / 1000;
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const animatedSeconds = useSharedValue(remainingSeconds);

  // With Reduce Motion an animation jumps to its end, so each one covers only the next second.
  useEffect(() => {
    animatedSeconds.set(
      withTiming(Math.max(0, remainingSeconds - 1), {
        duration: 1000,
        easing: Easing.linear,
      }),
    );
  }, [animatedSeconds, remainingSeconds]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      CIRCUMFERENCE * (1 - animatedSeconds.get() / lifetimeSeconds),
  }));

  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={
              remainingSeconds > COUNTDOWN_WARNING_SECONDS
                ? colors.primary
                : colors.danger
            }
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
