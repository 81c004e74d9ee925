import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

const HEIGHT_RATIO = 0.4;
const CORNERS_PATH =
  'M18 32v-8a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8';

/** Draws corner marks over the camera image in `children`. */
export function Viewfinder({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={t('pairing.scan.viewfinder')}
      style={[styles.frame, { height, backgroundColor: colors.viewfinder }]}
    >
      {children}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={1.3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.sheet },
});
