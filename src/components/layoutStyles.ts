import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The centered content column with the screen's margins. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.screen,
  },
  scrollContent: { flexGrow: 1, paddingVertical: SPACING.card },
  /** Centers its children in the remaining height of a scroll view. */
  centered: { flexGrow: 1, justifyContent: 'center', gap: SPACING.section },
  sections: { gap: SPACING.section },
  stack: { gap: SPACING.gap },
  /** Holds a TextButton below text. The negative margins offset the empty part of its touch target. */
  inlineAction: {
    alignItems: 'flex-start',
    marginTop: -6,
    marginBottom: -SPACING.gap,
  },
  linkRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.card,
  },
});
