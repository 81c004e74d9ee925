import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { AppText } from './AppText';

interface StatusMessageProps {
  graphic: ReactNode;
  title: string;
  message: ReactNode;
  /** What the screen reader speaks when the message appears. The default is `title`. */
  announcement?: string;
}

/** A centered graphic, heading and explanation. */
export function StatusMessage({
  graphic,
  title,
  message,
  announcement = title,
}: StatusMessageProps) {
  const { isTextOnly } = useLayoutMetrics();
  useAnnouncement(announcement);
  return (
    <View style={styles.container}>
      {graphic && !isTextOnly && (
        <View aria-hidden style={styles.graphic}>
          {graphic}
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  graphic: { alignItems: 'center', paddingVertical: SPACING.small },
});
