import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AppText } from '../AppText';

export function DayHeading({ dayStartMs }: { dayStartMs: number }) {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();
  const ageInDays = differenceInCalendarDays(useCurrentTime(), dayStartMs);
  const namesByAge = [t('activity.today'), t('activity.yesterday')];
  return (
    <AppText role="heading" variant="section" style={styles.heading}>
      {namesByAge[ageInDays] ?? formatDateWithWeekday(dayStartMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: 10 } });
