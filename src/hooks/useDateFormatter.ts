import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { createDateFormatter, type DateFormatter } from '../utils/dateFormat';

export function useDateFormatter(): DateFormatter {
  const { language } = useTranslation().i18n;
  const { phone } = useServices();
  return useMemo(
    () => createDateFormatter(language, phone.uses24HourClock()),
    [language, phone],
  );
}
