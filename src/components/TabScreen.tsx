import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { layoutStyles } from './layoutStyles';

/** The header does not scroll, so it must stay short. */
const MAX_SUBTITLE_SCALE = 1.3;

interface TabScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

/** The frame of a tab: a large title above scrollable `children`. */
export function TabScreen({
  title,
  subtitle,
  action,
  children,
}: TabScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        layoutStyles.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[layoutStyles.column, styles.header]}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText
            variant="detail"
            color="muted"
            maxFontScale={MAX_SUBTITLE_SCALE}
          >
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
      <Divider />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingBottom: 14,
  },
  titles: { flex: 1, gap: 2 },
});
