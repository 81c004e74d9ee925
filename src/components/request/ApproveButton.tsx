import { useTranslation } from 'react-i18next';
import { SENSOR_ICONS } from '../../constants/icons';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { approveRequest } from '../../store/thunks/approvalThunks';
import type { UnlockRequest } from '../../types/unlockRequest';
import { Button } from '../Button';

interface ApproveButtonProps {
  request: UnlockRequest;
  isInert?: boolean;
}

export function ApproveButton({ request, isInert }: ApproveButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sensor = useAppSelector(state => state.app.biometrics.sensor);
  const isPending = request.state === 'pending';
  const isBusy = isPending && request.phase !== 'waiting';
  return (
    <Button
      icon={SENSOR_ICONS[sensor]}
      label={t(isBusy ? 'request.approving' : 'request.approve')}
      isDisabled={!isPending}
      isBusy={isBusy}
      isInert={isInert}
      onPress={() => dispatch(approveRequest(request.id))}
    />
  );
}
