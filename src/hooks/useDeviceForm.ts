import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { selectDefaultDeviceId } from '../store/selectors/deviceSelectors';
import type { Device } from '../types/device';
import {
  createDeviceFormSchema,
  type DeviceFormInput,
  type DeviceFormValues,
} from '../validation/deviceForm';
import { useAppSelector } from './redux';

export type DeviceForm = UseFormReturn<
  DeviceFormInput,
  unknown,
  DeviceFormValues
>;

export function createDeviceFormInput(
  values: Pick<
    Device,
    'name' | 'mode' | 'directUnlock' | 'macAddress' | 'broadcastAddr'
  > & { isDefault: boolean },
): DeviceFormInput {
  const {
    name,
    mode,
    directUnlock,
    isDefault,
    macAddress = '',
    broadcastAddr = '',
  } = values;
  return { name, mode, directUnlock, isDefault, macAddress, broadcastAddr };
}

/** Fields that the owner has not edited follow `device`, whose addresses the companion can update. */
export function useDeviceForm(device: Device): DeviceForm {
  const devices = useAppSelector(state => state.devices);
  const isDefault = useAppSelector(selectDefaultDeviceId) === device.id;
  const otherNames = devices
    .filter(({ id }) => id !== device.id)
    .map(({ name }) => name);

  return useForm({
    resolver: zodResolver(createDeviceFormSchema(otherNames)),
    mode: 'onTouched',
    values: createDeviceFormInput({ ...device, isDefault }),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
