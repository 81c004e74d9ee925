import type { Unsubscribe } from '../../types/subscription';
import { checkSuccess } from '../../utils/async';
import type { RootState } from '../rootReducer';
import { selectRelayCompanionIds } from '../selectors/cloudSelectors';
import { selectNeedsConnections } from '../selectors/presenceSelectors';
import { selectRequest } from '../selectors/requestSelectors';
import { accountUpdated } from '../slices/accountSlice';
import { noticeShown } from '../slices/appSlice';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';
import { removeAccount } from './accountThunks';
import { observeState, waitForState } from './observerThunks';
import { registerPhone, syncServerEntitlement } from './relayThunks';

function selectNeedsRelayListener(state: RootState): boolean {
  return state.account !== null && selectNeedsConnections(state);
}

/** Changes when the `phones` document needs a write, and after an outage in which one may have failed. */
function selectRegistrationKey(state: RootState): string | null {
  if (state.account === null || state.connections.relayStatus === 'offline') {
    return null;
  }
  return [
    state.account.userId,
    state.account.pushToken,
    ...selectRelayCompanionIds(state),
  ].join();
}

/** The devices stay in Cloud mode, so that signing in again restores them from any network. */
function handleSessionLoss(): AsyncAppThunk {
  return async (dispatch, getState, { isDeletingAccount }) => {
    if (getState().account && !isDeletingAccount) {
      await dispatch(removeAccount());
      dispatch(noticeShown({ code: 'signedOut' }));
    }
  };
}

/** A push whose envelope does not follow reveals a stalled listener. */
function verifyListener(requestId: string): AsyncAppThunk {
  return async (dispatch, _getState, { services, relay }) => {
    const hasArrived = (state: RootState) =>
      selectRequest(state, requestId) !== undefined;
    if (
      !(await dispatch(
        waitForState(hasArrived, services.timeouts.pushLeadTimeMs),
      ))
    ) {
      await checkSuccess(relay.reconnect());
    }
  };
}

/** Keeps the relay listener, the server's entitlement and the push token current while the owner is signed in. */
export function startCloudSession(): AppThunk {
  return (
    dispatch,
    getState,
    { services: { push }, relay, vault, subscriptions },
  ) => {
    let isStopped = false;
    let stopWatchingUser: Unsubscribe | undefined;
    const storePushToken = (pushToken: string) =>
      dispatch(accountUpdated({ pushToken }));

    async function watchUser(): Promise<void> {
      const cloud = await relay.getCloud();
      if (!isStopped) {
        stopWatchingUser ??= cloud.onUserChange(
          userId => userId === null && dispatch(handleSessionLoss()),
        );
      }
    }

    async function startListener(): Promise<void> {
      const { phoneId } = await vault.getIdentity();
      if (!isStopped && selectNeedsRelayListener(getState())) {
        await relay.startListening(phoneId);
      }
    }

    function handleActivityChange(isActive: boolean): void {
      if (!isActive) {
        relay.stopListening();
        return;
      }
      // Each step is repeated at the next activation, and requests arrive without the last two.
      void Promise.allSettled([
        startListener(),
        watchUser(),
        dispatch(syncServerEntitlement()),
        push.register().then(storePushToken),
      ]);
    }

    subscriptions.add(() => {
      isStopped = true;
      stopWatchingUser?.();
      relay.stopListening();
    });
    subscriptions.add(push.onTokenRefresh(storePushToken));
    subscriptions.add(
      push.onMessage(requestId => dispatch(verifyListener(requestId))),
    );
    dispatch(observeState(selectNeedsRelayListener, handleActivityChange));
    dispatch(
      observeState(
        selectRegistrationKey,
        key => key !== null && checkSuccess(dispatch(registerPhone())),
      ),
    );
  };
}
