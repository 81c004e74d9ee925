import { selectDevice } from '../store/selectors/deviceSelectors';
import type { Device } from '../types/device';
import { useAppSelector } from './redux';

export function useDevice(
  deviceId: string | null | undefined,
): Device | undefined {
  return useAppSelector(state =>
    deviceId ? selectDevice(state, deviceId) : undefined,
  );
}
