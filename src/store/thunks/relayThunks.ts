import { MAX_DEVICE_COUNT } from '@unlatch/protocol';
import { selectRelayCompanionIds } from '../selectors/cloudSelectors';
import { accountUpdated } from '../slices/accountSlice';
import type { AsyncAppThunk } from '../thunkContext';

/** Writes the phone's companions and push token to the relay. Rejects with CloudError. */
export function registerPhone(): AsyncAppThunk {
  return async (_dispatch, getState, context) => {
    if (!getState().account) {
      return;
    }
    const [cloud, { phoneId }] = await Promise.all([
      context.relay.getCloud(),
      context.vault.getIdentity(),
    ]);
    const pairingCompanionId = context.pairingAttempt?.relayCompanionId;
    const companionIds = new Set([
      ...(pairingCompanionId ? [pairingCompanionId] : []),
      ...selectRelayCompanionIds(getState()),
    ]);
    const pushToken = getState().account?.pushToken;
    await cloud.registerPhone(phoneId, {
      companionIds: [...companionIds].slice(0, MAX_DEVICE_COUNT),
      push:
        pushToken === undefined
          ? null
          : { token: pushToken, platform: context.services.push.platform },
    });
  };
}

/** Resolves whether the server accepts the store receipt. Rejects with CloudError. */
export function syncServerEntitlement(): AsyncAppThunk<boolean> {
  return async (dispatch, _getState, { services, relay }) => {
    // Without a receipt the server reports the entitlement that it already has.
    const [cloud, receipt] = await Promise.all([
      relay.getCloud(),
      services.billing.getReceipt().catch(() => null),
    ]);
    const { isActive, serverTime } = await cloud.syncEntitlement(receipt);
    // Measured at the response, the offset can only understate an envelope's age. The
    // companion's staleness check relies on a countdown that is never shorter than its own.
    dispatch(
      accountUpdated({
        serverTimeOffsetMs: serverTime - services.clock.getEpochMs(),
      }),
    );
    return isActive;
  };
}

/** Refreshes what the relay's rules check. The next launch or refused write repeats a failed refresh. */
export function syncCloudAccess(): AsyncAppThunk {
  return async (dispatch, getState) => {
    if (getState().account) {
      await Promise.allSettled([
        dispatch(syncServerEntitlement()),
        dispatch(registerPhone()),
      ]);
    }
  };
}
