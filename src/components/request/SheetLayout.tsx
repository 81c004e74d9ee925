import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Divider } from '../Divider';
import { IconLabel } from '../IconLabel';
import { QueueBar } from './QueueBar';

/** Layout rounds sizes to whole pixels. */
const ROUNDING_TOLERANCE = 1;

/**
 * Keeps `footer` visible below `children`, which scroll when the sheet reaches its maximum height.
 * Overflow is marked, because the hidden part may be the end of a command.
 */
export function SheetLayout({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>) {
  const { t } = useTranslation();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + ROUNDING_TOLERANCE;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isOverflowing && (
        <>
          <Divider />
          <View style={styles.overflowHint}>
            <IconLabel icon="arrow-down" tone="warning">
              {t('request.scrollHint')}
            </IconLabel>
          </View>
        </>
      )}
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
  overflowHint: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: SPACING.screen,
    marginTop: 10,
    marginBottom: -SPACING.small,
  },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.screen,
  },
});
