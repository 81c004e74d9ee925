import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useAutoDismissSheet } from '../../hooks/useAutoDismissSheet';
import { useHaptic } from '../../hooks/useHaptic';
import { useRequestTitle } from '../../hooks/useRequestTitle';
import { selectWaitingCount } from '../../store/selectors/requestSelectors';
import { IconBadge } from '../IconBadge';
import { StatusMessage } from '../StatusMessage';
import { ApproveButton } from './ApproveButton';
import { DismissButton } from './DismissButton';
import { RequestDetailsCard } from './RequestDetailsCard';
import type { RequestViewProps } from './requestViewProps';
import { SheetLayout } from './SheetLayout';

const GRAPHICS = {
  cancelled: <IconBadge size="hero" tone="muted" icon="cancel" />,
  expired: <IconBadge size="hero" tone="warning" icon="timer-sand-complete" />,
};

/** Keeps the layout of PendingView, so that a late tap reaches the disabled Approve button. */
export function UnansweredView({
  request,
  device,
  sshHost,
  details,
  result,
}: RequestViewProps & { result: 'cancelled' | 'expired' }) {
  const { t } = useTranslation();
  const requestTitle = useRequestTitle(request);
  const hasNextRequest = useAppSelector(selectWaitingCount) > 0;
  useHaptic('warning');
  useAutoDismissSheet(hasNextRequest);

  return (
    <SheetLayout
      footer={
        <>
          <ApproveButton request={request} />
          <DismissButton label={t('common.close')} />
        </>
      }
    >
      <StatusMessage
        graphic={GRAPHICS[result]}
        title={t(`request.results.${result}`)}
        message={`${device.name} · ${requestTitle}`}
      />
      {details && (
        <RequestDetailsCard
          channel={request.channel}
          details={details}
          sshHostLabel={sshHost?.label}
        />
      )}
    </SheetLayout>
  );
}
