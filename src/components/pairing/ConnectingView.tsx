import type { ConnectionMode } from '@unlatch/protocol';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { SpinnerBadge } from '../SpinnerBadge';
import { StatusMessage } from '../StatusMessage';
import { PairingLayout } from './PairingLayout';

export function ConnectingView({
  mode,
  onCancel,
}: {
  mode: ConnectionMode;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  return (
    <PairingLayout
      step="scan"
      isCentered
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      }
    >
      <StatusMessage
        graphic={<SpinnerBadge />}
        title={t('pairing.connecting.title')}
        message={t(`pairing.connecting.${mode}`)}
      />
    </PairingLayout>
  );
}
