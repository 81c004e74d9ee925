import {
  CompanionClient,
  type ProbeResult,
} from '../../services/companion/companionClient';
import { PresenceMonitor } from '../../services/companion/presenceMonitor';
import type { IncomingMessage } from '../../services/companion/secureChannel';
import { diagnoseLanFailure } from '../../services/transport/lanDialer';
import type { Device } from '../../types/device';
import { selectUsesRelay } from '../selectors/cloudSelectors';
import { getLanTarget, selectDevice } from '../selectors/deviceSelectors';
import { selectPresenceConfig } from '../selectors/presenceSelectors';
import { connectionUpdated } from '../slices/connectionsSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { applyStatus } from './configurationThunks';
import { receiveUnlockRequest } from './incomingRequestThunks';
import { showDeviceNotice } from './noticeThunks';
import { closeCompanionLink, removeDevice } from './unpairThunks';

function routeMessage(
  device: Device,
  { message, envelope, channel }: IncomingMessage,
): AppThunk {
  return dispatch => {
    if (message.type === 'unlockRequest') {
      dispatch(receiveUnlockRequest(device.id, { message, envelope, channel }));
    } else if (message.type === 'unpair') {
      dispatch(showDeviceNotice(device.id, 'unpairedByComputer'));
      void dispatch(removeDevice(device));
    }
  };
}

/** Creates the device's client and presence monitor, replacing those of an earlier pairing. */
export function openCompanionLink(
  device: Device,
  phoneId: string,
  channelKey: Uint8Array,
): AppThunk {
  return (dispatch, getState, { services, relay, linksByDeviceId }) => {
    const deviceId = device.id;
    const getDevice = () => selectDevice(getState(), deviceId) ?? device;
    dispatch(closeCompanionLink(deviceId));
    const client: CompanionClient = new CompanionClient(services, {
      credentials: {
        phoneId,
        companionId: device.companionId,
        key: channelKey,
      },
      relay,
      getLanTarget: () => getLanTarget(getDevice()),
      usesRelay: () => selectUsesRelay(getState(), getDevice()),
      onMessage: incoming => dispatch(routeMessage(getDevice(), incoming)),
      onStatus: (status, lanEndpoint) =>
        dispatch(applyStatus(deviceId, status, lanEndpoint)),
      onLanConnectionChange: isConnected =>
        monitor.handleLanConnectionChange(isConnected),
    });
    const monitor = new PresenceMonitor(services, client, presence =>
      dispatch(connectionUpdated({ deviceId, changes: { presence } })),
    );
    linksByDeviceId.set(deviceId, { client, monitor });
    monitor.applyConfig(selectPresenceConfig(getState(), device));
  };
}

/** Opens a link for each stored device, and keeps the monitors' configuration in step with the state. */
export function startCompanionLinks(): AsyncAppThunk {
  return async (
    dispatch,
    getState,
    { vault, linksByDeviceId, subscriptions, getStore },
  ) => {
    const unsubscribe = getStore().subscribe(() => {
      for (const device of getState().devices) {
        linksByDeviceId
          .get(device.id)
          ?.monitor.applyConfig(selectPresenceConfig(getState(), device));
      }
    });
    subscriptions.add(unsubscribe);
    await Promise.all(
      getState().devices.map(async device => {
        const [{ phoneId }, channelKey] = await Promise.all([
          vault.getIdentity(),
          // One undecryptable item must not block the other devices.
          vault.readChannelKey(device).catch(() => null),
        ]);
        if (channelKey === null) {
          dispatch(
            connectionUpdated({
              deviceId: device.id,
              changes: { isChannelKeyLost: true, presence: 'offline' },
            }),
          );
        } else if (subscriptions.has(unsubscribe)) {
          dispatch(openCompanionLink(device, phoneId, channelKey));
        }
      }),
    );
  };
}

/** Probes every transport of the device, and resolves the first answer or the step that failed. */
export function testConnection(deviceId: string): AsyncAppThunk<ProbeResult> {
  return async (_dispatch, getState, { services, linksByDeviceId }) => {
    const device = selectDevice(getState(), deviceId);
    const link = linksByDeviceId.get(deviceId);
    if (!device || !link) {
      return { status: 'failed', failure: 'notPaired' };
    }
    const relayProbe = selectUsesRelay(getState(), device)
      ? link.client.probeRelay()
      : null;
    const lanProbe = link.client.probeLan();
    void relayProbe?.then(({ status }) =>
      link.monitor.recordProbe('cloud', status === 'reachable'),
    );
    void lanProbe.then(({ status }) =>
      link.monitor.recordProbe('wifi', status === 'reachable'),
    );

    const firstResult = await Promise.race([lanProbe, relayProbe ?? lanProbe]);
    if (firstResult.status === 'reachable') {
      return firstResult;
    }
    const [lanResult, relayResult] = await Promise.all([lanProbe, relayProbe]);
    if (lanResult.status === 'reachable' || lanResult.failure === 'notPaired') {
      return lanResult;
    }
    if (relayResult) {
      return getState().connections.relayStatus === 'connected'
        ? relayResult
        : { status: 'failed', failure: 'relayUnreachable' };
    }
    return {
      status: 'failed',
      failure: await diagnoseLanFailure(services, lanResult.failure),
    };
  };
}
