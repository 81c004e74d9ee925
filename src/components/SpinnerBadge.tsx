import { StyleSheet, View } from 'react-native';
import { RADIUS, type Theme } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { BADGE_DIAMETERS } from './IconBadge';
import { Spinner } from './Spinner';

/** The graphic of a StatusMessage that reports progress. */
export function SpinnerBadge() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.circle}>
      <Spinner size="large" />
    </View>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    circle: {
      width: BADGE_DIAMETERS.hero,
      height: BADGE_DIAMETERS.hero,
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: tints.primary,
    },
  });
