import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';

export const COUNTDOWN_WARNING_SECONDS = 10;

/** Nest it in an AppText, whose style it inherits. A tick re-renders only this component. */
export function CountdownText({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadlineMs);
  const label = t('common.secondsLeft', { count: remainingSeconds });
  useAnnouncement(
    remainingSeconds === COUNTDOWN_WARNING_SECONDS ? label : undefined,
  );
  return <Text style={styles.text}>{label}</Text>;
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
