import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/redux';
import type { DeviceForm } from '../../hooks/useDeviceForm';
import { useModeOptions } from '../../hooks/useModeOptions';
import { useModeSelection } from '../../hooks/useModeSelection';
import { useSensorName } from '../../hooks/useSensorName';
import type { Device } from '../../types/device';
import { IconLabel } from '../IconLabel';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';

export function DeviceFormFields({
  device,
  form,
}: {
  device: Device;
  form: DeviceForm;
}) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const sensor = useSensorName();
  const hasOtherDevices = useAppSelector(state => state.devices.length > 1);

  const { control, setFocus } = form;
  const mode = useController({ control, name: 'mode' }).field;
  const directUnlock = useController({ control, name: 'directUnlock' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;
  const modeOptions = useModeOptions();
  const selectMode = useModeSelection(mode.onChange);
  const { dirtyFields } = useFormState({ control });
  const hasUnsavedWakeAddress =
    dirtyFields.macAddress || dirtyFields.broadcastAddr;
  const isModeSyncPending =
    mode.value === device.mode && device.mode !== device.synced.mode;

  return (
    <>
      <Section
        title={t('common.connection')}
        footnote={t(`common.modeDetail.${mode.value}`)}
      >
        <SegmentedControl
          label={t('common.connection')}
          options={modeOptions}
          value={mode.value}
          onChange={selectMode}
        />
        {isModeSyncPending && (
          <IconLabel icon="sync" tone="warning">
            {t(`deviceDetail.modePending.${device.mode}`)}
          </IconLabel>
        )}
      </Section>

      <Section title={t('deviceDetail.general')}>
        <TextField
          control={control}
          name="name"
          label={t('deviceDetail.name')}
          autoCapitalize="words"
        />
        <ListGroup>
          <SwitchRow
            icon="flash-outline"
            title={t('deviceDetail.directUnlock.title')}
            detail={t('deviceDetail.directUnlock.detail', { sensor })}
            value={directUnlock.value}
            onChange={directUnlock.onChange}
          />
          {hasOtherDevices && (
            <SwitchRow
              icon="star-outline"
              title={t('deviceDetail.default.title')}
              detail={t(`deviceDetail.default.detail.${phone.platform}`)}
              value={isDefault.value}
              onChange={isDefault.onChange}
            />
          )}
        </ListGroup>
      </Section>

      <Section
        title={t('deviceDetail.wake.title')}
        footnote={t(
          hasUnsavedWakeAddress
            ? 'deviceDetail.wake.unsavedFootnote'
            : 'deviceDetail.wake.footnote',
        )}
      >
        <TextField
          control={control}
          name="macAddress"
          label={t('deviceDetail.wake.macAddress')}
          placeholder={t('deviceDetail.wake.macAddressPlaceholder')}
          isMonospace
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('broadcastAddr')}
        />
        <TextField
          control={control}
          name="broadcastAddr"
          label={t('deviceDetail.wake.broadcastAddress')}
          placeholder={t('deviceDetail.wake.broadcastAddressPlaceholder')}
          isMonospace
          keyboardType="decimal-pad"
        />
      </Section>
    </>
  );
}
