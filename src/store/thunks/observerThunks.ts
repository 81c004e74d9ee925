import {
  checkSuccess,
  createDeferred,
  waitWithTimeout,
} from '../../utils/async';
import { Poller } from '../../utils/poller';
import type { RootState } from '../rootReducer';
import type { AppThunk, AsyncAppThunk } from '../thunkContext';

/** Resolves true once `predicate` holds, or false after `timeoutMs` or when the app stops. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): AsyncAppThunk<boolean> {
  return async (_dispatch, getState, { services, subscriptions, getStore }) => {
    if (predicate(getState())) {
      return true;
    }
    const result = createDeferred<boolean>();
    const stopWaiting = () => result.resolve(false);
    subscriptions.add(stopWaiting);
    const unsubscribe = getStore().subscribe(() => {
      if (predicate(getState())) {
        result.resolve(true);
      }
    });
    const isSatisfied = await waitWithTimeout(
      services.clock,
      result.promise,
      timeoutMs,
    );
    unsubscribe();
    subscriptions.delete(stopWaiting);
    return isSatisfied ?? false;
  };
}

/** Calls `listener` now and whenever the result of `selector` changes, until the app stops. */
export function observeState<Value>(
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): AppThunk {
  return (_dispatch, getState, { subscriptions, getStore }) => {
    let lastValue = selector(getState());
    subscriptions.add(
      getStore().subscribe(() => {
        const value = selector(getState());
        if (value !== lastValue) {
          lastValue = value;
          listener(value);
        }
      }),
    );
    listener(lastValue);
  };
}

/** Repeats `task` at the status interval while the result of `selector` is truthy, and at once when it changes. */
export function pollWhile(
  selector: (state: RootState) => unknown,
  task: () => Promise<unknown>,
): AppThunk {
  return (dispatch, _getState, { services, subscriptions }) => {
    const poller = new Poller(services.clock, async () => {
      await checkSuccess(task());
      return services.timeouts.lanStatusIntervalMs;
    });
    subscriptions.add(() => poller.setEnabled(false));
    dispatch(
      observeState(selector, value =>
        value ? poller.restart() : poller.setEnabled(false),
      ),
    );
  };
}
