import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LookupStatus } from '../../store/slices/sheetSlice';
import { IconBadge } from '../IconBadge';
import { SpinnerBadge } from '../SpinnerBadge';
import { StatusMessage } from '../StatusMessage';
import { DismissButton } from './DismissButton';
import { SheetLayout } from './SheetLayout';

const GRAPHICS: Record<LookupStatus, ReactNode> = {
  loading: <SpinnerBadge />,
  expired: <IconBadge size="hero" tone="warning" icon="timer-sand-complete" />,
  unreachable: (
    <IconBadge size="hero" tone="warning" icon="cloud-off-outline" />
  ),
};

/** The sheet's content for a notification whose request is not on the phone. */
export function LookupView({ status }: { status: LookupStatus }) {
  const { t } = useTranslation();
  return (
    <SheetLayout footer={<DismissButton label={t('common.close')} />}>
      <StatusMessage
        graphic={GRAPHICS[status]}
        title={t(`request.lookup.${status}.title`)}
        message={t(`request.lookup.${status}.message`)}
      />
    </SheetLayout>
  );
}
