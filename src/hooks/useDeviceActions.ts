import { Keyboard } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { noticeDismissed } from '../store/slices/appSlice';
import type { AsyncAppThunk } from '../store/thunkContext';
import { unlockNow } from '../store/thunks/unlockNowThunks';
import { wakeDevice } from '../store/thunks/wakeThunks';
import { useAppDispatch } from './redux';

interface DeviceActions {
  startUnlock(): void;
  startWake(): void;
}

export function useDeviceActions(deviceId: string): DeviceActions {
  const dispatch = useAppDispatch();
  const { phone } = useServices();

  function startAction(thunk: AsyncAppThunk) {
    phone.triggerHaptic('selection');
    // The keyboard would cover the notice that reports the result.
    Keyboard.dismiss();
    // The notice of an earlier action would read as the result of this one.
    dispatch(noticeDismissed());
    void dispatch(thunk);
  }

  return {
    startUnlock: () => startAction(unlockNow(deviceId)),
    startWake: () => startAction(wakeDevice(deviceId)),
  };
}
