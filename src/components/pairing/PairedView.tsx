import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDevice } from '../../hooks/useDevice';
import { useHaptic } from '../../hooks/useHaptic';
import { useSensorName } from '../../hooks/useSensorName';
import { SHOW_DEVICES_ACTION } from '../../navigation/routes';
import { selectNeedsNotificationPermission } from '../../store/selectors/cloudSelectors';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SuccessMark } from '../illustrations/SuccessMark';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { NotificationBanner } from '../settings/NotificationBanner';
import { StatusMessage } from '../StatusMessage';
import { PairingLayout } from './PairingLayout';

interface PairedViewProps {
  deviceId: string;
  hasDuplicateName: boolean;
}

export function PairedView({ deviceId, hasDuplicateName }: PairedViewProps) {
  const { t } = useTranslation();
  const sensor = useSensorName();
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const needsNotificationPermission = useAppSelector(
    selectNeedsNotificationPermission,
  );
  useHaptic('success');

  // Removes the finished steps from the stack, so that Back leaves the flow.
  useEffect(() => {
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        route =>
          route.name !== 'PairingOptions' && route.name !== 'PairingInstall',
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }, [navigation]);

  useCloseScreen(!device);
  if (!device) {
    return null;
  }
  const { name, os, mode } = device;

  return (
    <PairingLayout
      step="compare"
      isCentered
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.dispatch(SHOW_DEVICES_ACTION)}
        />
      }
    >
      <StatusMessage
        graphic={<SuccessMark />}
        title={t('pairing.paired.title', { name })}
        message={t('pairing.paired.message', { sensor })}
      />
      <Section>
        {hasDuplicateName && (
          <Banner
            tone="primary"
            icon="information-outline"
            title={t('pairing.paired.duplicateName.title')}
            message={t('pairing.paired.duplicateName.message', { name })}
          />
        )}
        {mode === 'cloud' && needsNotificationPermission && (
          <NotificationBanner />
        )}
        <ListGroup>
          <ListRow
            icon="monitor-lock"
            title={t('pairing.paired.try.title')}
            detail={t(`pairing.paired.try.${os}`)}
          />
          <ListRow
            icon="cellphone-check"
            title={t('pairing.paired.receive.title')}
            detail={t(`pairing.paired.receive.${mode}`)}
          />
        </ListGroup>
      </Section>
    </PairingLayout>
  );
}
