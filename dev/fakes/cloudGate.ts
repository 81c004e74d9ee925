import { CloudError, type CloudService } from '../../src/services/cloudService';
import type { Unsubscribe } from '../../src/types/subscription';
import type { FakeNetwork } from './fakeNetwork';

/** Makes `cloud` unreachable while the type of `network` is `none`. */
export function gateCloudService(
  cloud: CloudService,
  network: FakeNetwork,
): CloudService {
  function callIfOnline<Result>(call: () => Promise<Result>): Promise<Result> {
    return network.type === 'none'
      ? Promise.reject(new CloudError('unreachable', 'network.type is none'))
      : call();
  }

  return {
    requestSignInCode: (...args) =>
      callIfOnline(() => cloud.requestSignInCode(...args)),
    signIn: (...args) => callIfOnline(() => cloud.signIn(...args)),
    deleteAccount: () => callIfOnline(() => cloud.deleteAccount()),
    syncEntitlement: (...args) =>
      callIfOnline(() => cloud.syncEntitlement(...args)),
    registerPhone: (...args) =>
      callIfOnline(() => cloud.registerPhone(...args)),
    findPairingOffer: (...args) =>
      callIfOnline(() => cloud.findPairingOffer(...args)),
    sendEnvelope: (...args) => callIfOnline(() => cloud.sendEnvelope(...args)),
    signOut: phoneId => cloud.signOut(phoneId),
    onUserChange: listener => cloud.onUserChange(listener),
    reconnect: () => cloud.reconnect(),

    subscribeToEnvelopes(phoneId, listener) {
      let unsubscribeFromCloud: Unsubscribe | null = null;
      const unsubscribeFromNetwork = network.onChange(({ type }) => {
        if (type === 'none') {
          unsubscribeFromCloud?.();
          unsubscribeFromCloud = null;
          listener.onConnectionChange(false);
        } else {
          unsubscribeFromCloud ??= cloud.subscribeToEnvelopes(
            phoneId,
            listener,
          );
        }
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromCloud?.();
      };
    },
  };
}
