import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  type Theme,
} from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import { useThemedStyles } from '../../hooks/useThemedStyles';

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface BottomSheetProps extends PropsWithChildren {
  /**
   * Called for a downward drag, Android's back action and VoiceOver's escape gesture. A tap on the
   * backdrop does nothing, because the sheet can open in the middle of a tap on the screen below.
   */
  onDismiss(): void;
}

export function BottomSheet({ onDismiss, children }: BottomSheetProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  useOverlay(onDismiss);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      const exceedsThreshold =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (exceedsThreshold && !canceled) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onDismiss}
        entering={SlideInDown}
        exiting={SlideOutDown}
        style={[
          StyleSheet.absoluteFill,
          styles.container,
          { paddingTop: insets.top + SPACING.small },
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, SPACING.card) },
            dragStyle,
          ]}
        >
          {children}
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    container: { alignItems: 'center', justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      paddingTop: SPACING.section,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.background,
    },
    dragArea: {
      position: 'absolute',
      top: 0,
      width: '100%',
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      paddingTop: SPACING.small,
    },
    handle: {
      width: 36,
      height: 5,
      borderRadius: RADIUS.full,
      backgroundColor: colors.border,
    },
  });
