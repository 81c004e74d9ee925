import type { LinkName } from '../../services/appServices';
import { noticeShown } from '../slices/appSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { recordError } from './crashThunks';

function passLinkToPhone(
  name: LinkName,
  methodName: 'openUrl' | 'shareText',
): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.phone[methodName](services.getLinkUrl(name));
    } catch (error) {
      void dispatch(recordError(error));
      dispatch(noticeShown({ code: 'linkUnavailable' }));
    }
  };
}

export function openLink(name: LinkName): AsyncAppThunk {
  return passLinkToPhone(name, 'openUrl');
}

export function shareLink(name: LinkName): AsyncAppThunk {
  return passLinkToPhone(name, 'shareText');
}
