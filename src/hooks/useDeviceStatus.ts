import { selectConnection } from '../store/selectors/deviceSelectors';
import type { Presence } from '../types/device';
import { useAppSelector } from './redux';

export type DeviceStatus = Presence | 'startingUnlock' | 'waking';

/** Returns the action in progress, or the device's presence if there is none. */
export function useDeviceStatus(deviceId: string): DeviceStatus {
  return useAppSelector(state => {
    const { isStartingUnlock, isWaking, presence } = selectConnection(
      state,
      deviceId,
    );
    if (isStartingUnlock) {
      return 'startingUnlock';
    }
    return isWaking ? 'waking' : presence;
  });
}
