import type { MessageOf } from '@unlatch/protocol';
import { selectDevice } from '../selectors/deviceSelectors';
import { sequenceIncremented } from '../slices/devicesSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { saveState } from './saveThunks';

type Command =
  | Omit<MessageOf<'startUnlock'>, 'sequence'>
  | Omit<MessageOf<'wake'>, 'sequence'>;

/** The owner is waiting for the result, so a command has fewer retries than an unlock reply. */
const COMMAND_RETRY_COUNT = 1;

/** Sends `command` under the device's next sequence. Resolves null if the companion is not reachable. */
export function sendCommand(
  deviceId: string,
  command: Command,
): AsyncAppThunk<MessageOf<'ack'> | null> {
  return async (dispatch, getState, { linksByDeviceId }) => {
    const client = linksByDeviceId.get(deviceId)?.client;
    if (!client || !(await client.prepareTransport())) {
      return null;
    }
    dispatch(sequenceIncremented({ deviceId, messageType: command.type }));
    const sequence = selectDevice(getState(), deviceId)?.sequences[
      command.type
    ];
    if (sequence === undefined) {
      return null;
    }
    // After a restart, an unsaved sequence would be reused and the companion would ignore it.
    await dispatch(saveState());
    const response = await client.sendRequest({
      createMessage: () => ({ ...command, sequence }),
      retryCount: COMMAND_RETRY_COUNT,
    });
    return response?.type === 'ack' ? response : null;
  };
}
