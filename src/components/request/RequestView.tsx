import { useAppSelector } from '../../hooks/redux';
import { useDevice } from '../../hooks/useDevice';
import { useSshHost } from '../../hooks/useSshHost';
import { selectShownRequest } from '../../store/selectors/requestSelectors';
import type { RequestDetails } from '../../types/unlockRequest';
import { AnsweredView } from './AnsweredView';
import { FailedView } from './FailedView';
import { LookupView } from './LookupView';
import { PendingView } from './PendingView';
import { UnansweredView } from './UnansweredView';

export function RequestView({
  deviceId,
  details,
}: {
  deviceId: string;
  details: RequestDetails | undefined;
}) {
  const request = useAppSelector(selectShownRequest);
  const device = useDevice(deviceId);
  const sshHost = useSshHost(request?.sshHostId);
  if (!request || !device) {
    return <LookupView status="expired" />;
  }

  const viewProps = { request, device, sshHost, details };
  switch (request.state) {
    case 'pending':
      return details ? (
        <PendingView {...viewProps} details={details} />
      ) : (
        <LookupView status="loading" />
      );
    case 'approved':
    case 'denied':
      return <AnsweredView {...viewProps} result={request.state} />;
    case 'cancelled':
    case 'expired':
      return <UnansweredView {...viewProps} result={request.state} />;
    case 'failed':
      return <FailedView {...viewProps} />;
  }
}
