import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectWaitingCount } from '../../store/selectors/requestSelectors';
import { dismissSheet } from '../../store/thunks/sheetThunks';
import { Button } from '../Button';

export function DismissButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasNextRequest = useAppSelector(selectWaitingCount) > 0;
  return (
    <Button
      variant="secondary"
      label={hasNextRequest ? t('request.next') : label}
      onPress={() => dispatch(dismissSheet())}
    />
  );
}
