import type { NoticeCode } from '../../types/notice';
import { selectDevice } from '../selectors/deviceSelectors';
import { noticeShown } from '../slices/appSlice';
import type { AppThunk } from '../thunkContext';

/** Shows nothing if the device has been removed in the meantime. */
export function showDeviceNotice(deviceId: string, code: NoticeCode): AppThunk {
  return (dispatch, getState) => {
    const device = selectDevice(getState(), deviceId);
    if (device) {
      dispatch(noticeShown({ code, deviceId, deviceName: device.name }));
    }
  };
}
