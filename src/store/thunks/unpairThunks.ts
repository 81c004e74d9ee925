import type { Envelope } from '@unlatch/protocol';
import { LanTransport } from '../../services/transport/lanTransport';
import type { Device, PendingUnpair } from '../../types/device';
import { checkSuccess, waitWithTimeout } from '../../utils/async';
import type { RootState } from '../rootReducer';
import { selectUsesRelay } from '../selectors/cloudSelectors';
import { getLanTarget, selectDevice } from '../selectors/deviceSelectors';
import { unpairDelivered } from '../slices/outboxSlice';
import { deviceRemoved } from '../slices/sharedActions';
import type { AppThunk, AsyncAppThunk, ThunkContext } from '../thunkContext';
import { recordError } from './crashThunks';
import { pollWhile } from './observerThunks';
import { saveState } from './saveThunks';

const UNPAIR_ATTEMPT_COUNT = 3;

export function createPendingUnpair(
  state: RootState,
  device: Device,
  envelope: Envelope,
): PendingUnpair {
  const { hosts, lanPort } = getLanTarget(device);
  // The companion reads the relay only once it has received the switch to Cloud.
  return {
    envelope,
    hosts,
    lanPort,
    usesRelay: selectUsesRelay(state, device) && device.synced.mode === 'cloud',
  };
}

export function closeCompanionLink(deviceId: string): AppThunk {
  return (_dispatch, _getState, { linksByDeviceId }) => {
    const link = linksByDeviceId.get(deviceId);
    linksByDeviceId.delete(deviceId);
    link?.monitor.stop();
    link?.client.close();
  };
}

/** Deletes the device with its SSH hosts, history and keys. */
export function removeDevice(
  device: Device,
  pendingUnpair?: PendingUnpair,
): AsyncAppThunk {
  return async (dispatch, _getState, { vault }) => {
    dispatch(closeCompanionLink(device.id));
    dispatch(deviceRemoved({ deviceId: device.id, pendingUnpair }));
    await dispatch(saveState());
    // The next launch deletes keys that no device refers to.
    await vault
      .deleteDeviceKeys(device)
      .catch(error => dispatch(recordError(error)));
  };
}

/** Removes the device at once. The companion is told when it is reachable. */
export function unpairDevice(deviceId: string): AsyncAppThunk {
  return async (dispatch, getState, { linksByDeviceId }) => {
    const device = selectDevice(getState(), deviceId);
    if (device) {
      const envelope = linksByDeviceId
        .get(deviceId)
        ?.client.createEnvelope({ type: 'unpair' });
      await dispatch(
        removeDevice(
          device,
          envelope && createPendingUnpair(getState(), device, envelope),
        ),
      );
    }
  };
}

async function sendUnpairOverLan(
  { services, subscriptions }: ThunkContext,
  { envelope, hosts, lanPort }: PendingUnpair,
): Promise<boolean> {
  const transport = new LanTransport(services, {
    getTarget: () => ({ companionId: envelope.to, hosts, lanPort }),
  });
  const disconnect = () => transport.disconnect();
  subscriptions.add(disconnect);
  try {
    // `unpair` has no response. A companion that has applied it closes the connection at once;
    // one that stays silent on every attempt does not know this phone.
    let isClosedByPeer = false;
    for (
      let attemptCount = 0;
      attemptCount < UNPAIR_ATTEMPT_COUNT && !isClosedByPeer;
      attemptCount += 1
    ) {
      const { connection } = await transport.connect();
      await connection.sendEnvelope(envelope);
      isClosedByPeer =
        (await waitWithTimeout(
          services.clock,
          connection.waitForClose(),
          services.timeouts.attemptTimeoutMs,
        )) !== null;
      disconnect();
    }
    // `stopApp` also closes the connection, and removes the subscription.
    if (!subscriptions.has(disconnect)) {
      return false;
    }
    // A crash closes it too. This send then fails, or reaches the restarted companion.
    await transport.sendEnvelope(envelope);
    return true;
  } catch {
    return false;
  } finally {
    subscriptions.delete(disconnect);
    disconnect();
  }
}

function deliverUnpair(pendingUnpair: PendingUnpair): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const { envelope, usesRelay } = pendingUnpair;
    const deliveries = [sendUnpairOverLan(context, pendingUnpair)];
    if (usesRelay && getState().account) {
      deliveries.push(checkSuccess(context.relay.sendEnvelope(envelope)));
    }
    await Promise.all(
      deliveries.map(async delivery => {
        if (await delivery) {
          dispatch(unpairDelivered(envelope.reqId));
        }
      }),
    );
  };
}

/** Retries the pending `unpair` messages while the app is in the foreground. */
export function startUnpairDelivery(): AppThunk {
  return (dispatch, getState) => {
    const activeEnvelopeIds = new Set<string>();

    async function deliverIfIdle(pendingUnpair: PendingUnpair): Promise<void> {
      const { reqId } = pendingUnpair.envelope;
      if (!activeEnvelopeIds.has(reqId)) {
        activeEnvelopeIds.add(reqId);
        await dispatch(deliverUnpair(pendingUnpair));
        activeEnvelopeIds.delete(reqId);
      }
    }

    dispatch(
      pollWhile(
        ({ app, outbox }) => app.isForeground && outbox.pendingUnpairs.at(-1),
        () => Promise.all(getState().outbox.pendingUnpairs.map(deliverIfIdle)),
      ),
    );
  };
}
