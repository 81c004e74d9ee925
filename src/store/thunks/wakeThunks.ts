import { buildMagicPacket, WAKE_ON_LAN_PORT } from '@unlatch/protocol';
import type { Device } from '../../types/device';
import type { NoticeCode } from '../../types/notice';
import { checkSuccess } from '../../utils/async';
import type { RootState } from '../rootReducer';
import {
  selectConnection,
  selectDevice,
  selectIsOnline,
  selectIsOnLocalNetwork,
} from '../selectors/deviceSelectors';
import { connectionUpdated } from '../slices/connectionsSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { sendCommand } from './commandThunks';
import { requireEntitlement } from './entitlementThunks';
import { showDeviceNotice } from './noticeThunks';
import { waitForState } from './observerThunks';

interface WakeAddress {
  macAddress: string;
  broadcastAddr: string;
}

/** `unavailable`: this route had no way to reach the computer's network. */
type SendResult = 'sent' | 'failed' | 'unavailable';

function sendFromPhone({
  macAddress,
  broadcastAddr,
}: WakeAddress): AsyncAppThunk<SendResult> {
  return async (_dispatch, getState, { services }) => {
    if (!selectIsOnLocalNetwork(getState())) {
      return 'unavailable';
    }
    const isSent = await checkSuccess(
      services.udp.sendBroadcast(
        buildMagicPacket(macAddress),
        broadcastAddr,
        WAKE_ON_LAN_PORT,
      ),
    );
    return isSent ? 'sent' : 'failed';
  };
}

/** Other computers that may be online. Those in the target's subnet take precedence. */
function selectWakeProxies(state: RootState, target: Device): Device[] {
  const candidates = state.devices.filter(
    ({ id }) =>
      id !== target.id && selectConnection(state, id).presence !== 'offline',
  );
  const sameSubnetCandidates = candidates.filter(
    ({ broadcastAddr }) => broadcastAddr === target.broadcastAddr,
  );
  return sameSubnetCandidates.length > 0 ? sameSubnetCandidates : candidates;
}

function sendThroughCompanions(
  target: Device,
  address: WakeAddress,
): AsyncAppThunk<SendResult[]> {
  return (dispatch, getState) =>
    Promise.all(
      selectWakeProxies(getState(), target).map(async proxy => {
        const ack = await dispatch(
          sendCommand(proxy.id, { type: 'wake', ...address }),
        );
        if (!ack) {
          return 'unavailable';
        }
        return ack.error ? 'failed' : 'sent';
      }),
    );
}

/** True if `ipAddress` is in the /24 network of `broadcastAddr`. A wrong result costs one relayed packet. */
function isInSubnet(
  ipAddress: string | undefined,
  broadcastAddr: string,
): boolean {
  return ipAddress?.startsWith(broadcastAddr.replace(/\d+$/, '')) ?? false;
}

/** Resolves null if the app moves to the background, where presence is not probed. */
function sendAndAwaitOnline(
  device: Device,
  address: WakeAddress,
): AsyncAppThunk<NoticeCode | null> {
  return async (dispatch, getState, { services, linksByDeviceId }) => {
    const results = [await dispatch(sendFromPhone(address))];
    // On another Wi-Fi network the phone's send succeeds without reaching the computer.
    const isDelivered =
      results.includes('sent') &&
      isInSubnet(
        getState().connections.network.ipAddress,
        address.broadcastAddr,
      );
    if (device.mode === 'cloud' && !isDelivered) {
      results.push(...(await dispatch(sendThroughCompanions(device, address))));
    }
    if (!results.includes('sent')) {
      return results.includes('failed') ? 'wakeSendFailed' : 'wakeNeedsNetwork';
    }
    // The computer may have gone to sleep since it last answered.
    linksByDeviceId.get(device.id)?.monitor.restartProbes();
    const isAwake = await dispatch(
      waitForState(
        state => selectIsOnline(state, device.id) || !state.app.isForeground,
        services.timeouts.wakeTimeoutMs,
      ),
    );
    if (!getState().app.isForeground) {
      return null;
    }
    return isAwake ? 'awake' : 'wakeTimedOut';
  };
}

/** Sends the magic packet, and marks the device as waking until it is online or the timeout passes. */
export function wakeDevice(deviceId: string): AsyncAppThunk {
  return async (dispatch, getState) => {
    const isEntitled = await dispatch(requireEntitlement());
    const device = selectDevice(getState(), deviceId);
    if (!isEntitled || !device) {
      return;
    }
    const { macAddress, broadcastAddr } = device;
    if (macAddress === undefined || broadcastAddr === undefined) {
      dispatch(showDeviceNotice(deviceId, 'wakeNotConfigured'));
      return;
    }
    dispatch(connectionUpdated({ deviceId, changes: { isWaking: true } }));
    const noticeCode = await dispatch(
      sendAndAwaitOnline(device, { macAddress, broadcastAddr }),
    );
    dispatch(connectionUpdated({ deviceId, changes: { isWaking: false } }));
    if (noticeCode) {
      dispatch(showDeviceNotice(deviceId, noticeCode));
    }
  };
}
