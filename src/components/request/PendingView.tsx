import { useTranslation } from 'react-i18next';
import { REQUEST_KIND_ICONS } from '../../constants/icons';
import { useAppDispatch } from '../../hooks/redux';
import { useTapGuard } from '../../hooks/useTapGuard';
import { denyRequest } from '../../store/thunks/denialThunks';
import type { RequestDetails } from '../../types/unlockRequest';
import { Button } from '../Button';
import { CountdownText } from '../CountdownText';
import { IconBadge } from '../IconBadge';
import { StatusMessage } from '../StatusMessage';
import { ApproveButton } from './ApproveButton';
import { CountdownRing } from './CountdownRing';
import { RequestDetailsCard } from './RequestDetailsCard';
import type { RequestViewProps } from './requestViewProps';
import { SheetLayout } from './SheetLayout';

export function PendingView({
  request,
  device,
  sshHost,
  details,
}: RequestViewProps & { details: RequestDetails }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTapGuardActive = useTapGuard();
  const question = t(`request.question.${request.kind}`);

  return (
    <SheetLayout
      footer={
        <>
          <ApproveButton request={request} isInert={isTapGuardActive} />
          <Button
            variant="danger"
            label={t('request.deny')}
            isInert={isTapGuardActive}
            isDisabled={request.phase === 'sending'}
            onPress={() => dispatch(denyRequest(request.id))}
          />
        </>
      }
    >
      <StatusMessage
        graphic={
          <CountdownRing deadlineMs={details.deadlineMs}>
            <IconBadge size="hero" icon={REQUEST_KIND_ICONS[request.kind]} />
          </CountdownRing>
        }
        title={question}
        announcement={`${device.name}: ${question}`}
        message={
          <>
            {device.name} · <CountdownText deadlineMs={details.deadlineMs} />
          </>
        }
      />
      <RequestDetailsCard
        channel={request.channel}
        details={details}
        sshHostLabel={sshHost?.label}
      />
    </SheetLayout>
  );
}
