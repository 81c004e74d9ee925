import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

/** The phone's network beside the computer's address, to show which one to change. */
export function NetworkComparison({
  computerAddress,
}: {
  computerAddress: string | undefined;
}) {
  const { t } = useTranslation();
  const { type, ipAddress } = useAppSelector(
    state => state.connections.network,
  );
  const networkName = t(`pairing.network.${type}`);
  return (
    <ListGroup>
      <ListRow
        tone="muted"
        icon="cellphone"
        title={t('pairing.network.phone')}
        detail={ipAddress ? `${networkName} · ${ipAddress}` : networkName}
        accessory={
          type !== 'wifi' && <Icon name="alert-circle" color="warning" />
        }
      />
      <ListRow
        tone="muted"
        icon="laptop"
        title={t('pairing.network.computer')}
        detail={computerAddress ?? t('pairing.network.unknownAddress')}
      />
    </ListGroup>
  );
}
