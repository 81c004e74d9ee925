import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { QueueBar } from './QueueBar';

/** Keeps `footer` visible below `children`, which scroll when the sheet reaches its maximum height. */
export function SheetLayout({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <QueueBar />
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.screen },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.screen,
  },
});
