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

  function formatDay(): string {
    switch (ageInDays) {
      case 0:
        return t('activity.today');
      case 1:
        return t('activity.yesterday');
      default:
        return formatDateWithWeekday(dayStartMs);
    }
  }

  return (
    <AppText role="heading" variant="section" style={styles.heading}>
      {formatDay()}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: 10 } });
