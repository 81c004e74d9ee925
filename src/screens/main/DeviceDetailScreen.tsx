import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DestructiveRow } from '../../components/DestructiveRow';
import { DeviceFormFields } from '../../components/devices/DeviceFormFields';
import { DeviceOverview } from '../../components/devices/DeviceOverview';
import { SshHostSection } from '../../components/devices/SshHostSection';
import { ListGroup } from '../../components/ListGroup';
import { StackScreen } from '../../components/StackScreen';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDevice } from '../../hooks/useDevice';
import {
  createDeviceFormInput,
  useDeviceForm,
} from '../../hooks/useDeviceForm';
import { useFormHeader } from '../../hooks/useFormHeader';
import { usePresenceUpdates } from '../../hooks/usePresenceUpdates';
import { useUnsavedEditsGuard } from '../../hooks/useUnsavedEditsGuard';
import type { ScreenProps } from '../../navigation/routes';
import { saveDevice } from '../../store/thunks/deviceThunks';
import { unpairDevice } from '../../store/thunks/unpairThunks';
import type { Device } from '../../types/device';

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const device = useDevice(route.params.deviceId);
  usePresenceUpdates();
  useCloseScreen(!device);
  return device ? <DeviceEditor key={device.id} device={device} /> : null;
}

function DeviceEditor({ device }: { device: Device }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { phone } = useServices();
  const form = useDeviceForm(device);
  const { isDirty, errors } = form.formState;
  const [wasSaved, setWasSaved] = useState(false);

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    const isSaved = await dispatch(saveDevice(device.id, values));
    phone.triggerHaptic(isSaved ? 'success' : 'error');
    setWasSaved(isSaved);
    if (isSaved) {
      // The fields show the normalized values from here on.
      form.reset(createDeviceFormInput(values), { keepDirtyValues: false });
    }
  });

  useUnsavedEditsGuard(isDirty);
  useFormHeader({
    title: t('deviceDetail.title'),
    canSave: isDirty && Object.keys(errors).length === 0,
    isSaved: wasSaved && !isDirty,
    onSave: submitForm,
  });

  return (
    <StackScreen>
      <DeviceOverview device={device} />
      <DeviceFormFields device={device} form={form} />
      {device.os !== 'windows' && <SshHostSection device={device} />}
      <ListGroup>
        <DestructiveRow
          icon="link-variant-off"
          label={t('deviceDetail.unpair.action')}
          title={t('deviceDetail.unpair.title', { name: device.name })}
          message={t('deviceDetail.unpair.message')}
          confirmLabel={t('deviceDetail.unpair.confirm')}
          onConfirm={() => dispatch(unpairDevice(device.id))}
        />
      </ListGroup>
    </StackScreen>
  );
}
