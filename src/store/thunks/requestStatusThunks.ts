import { selectRequest } from '../selectors/requestSelectors';
import {
  getNextStatus,
  type RequestEvent,
} from '../slices/requestStateMachine';
import { requestStatusChanged } from '../slices/sharedActions';
import type { AppThunk, ThunkContext } from '../thunkContext';

function cancelExpiryTimer(
  { expiryTimersByRequestId }: ThunkContext,
  requestId: string,
): void {
  expiryTimersByRequestId.get(requestId)?.();
  expiryTimersByRequestId.delete(requestId);
}

/** Applies `event` through the state machine, and returns whether the request's status allowed it. */
export function applyRequestEvent(
  requestId: string,
  event: RequestEvent,
): AppThunk<boolean> {
  return (dispatch, getState, context) => {
    const request = selectRequest(getState(), requestId);
    const status = request && getNextStatus(request, event);
    if (!request || !status) {
      return false;
    }
    if (status.state !== 'pending') {
      cancelExpiryTimer(context, requestId);
    }
    dispatch(
      requestStatusChanged({
        requestId,
        deviceId: request.deviceId,
        status,
        changedAt: context.services.clock.getEpochMs(),
      }),
    );
    return true;
  };
}

/** Replaces the request's expiry timer. */
export function scheduleExpiry(
  requestId: string,
  remainingMs: number,
): AppThunk {
  return (dispatch, _getState, context) => {
    function expireRequest(): void {
      context.expiryTimersByRequestId.delete(requestId);
      dispatch(applyRequestEvent(requestId, { type: 'deadlinePassed' }));
    }

    cancelExpiryTimer(context, requestId);
    if (remainingMs <= 0) {
      expireRequest();
    } else {
      context.expiryTimersByRequestId.set(
        requestId,
        context.services.clock.startTimer(remainingMs, expireRequest),
      );
    }
  };
}

/** Sets the timers from the deadlines again: timers do not run while the app is suspended. */
export function rescheduleExpiries(): AppThunk {
  return (dispatch, getState, { services }) => {
    for (const { requestId, details } of getState().sheet.queue) {
      dispatch(
        scheduleExpiry(
          requestId,
          details.deadlineMs - services.clock.getMonotonicMs(),
        ),
      );
    }
  };
}

/** Stored pending requests can be answered once the companion resends them, and expire otherwise. */
export function resumeStoredRequests(): AppThunk {
  return (dispatch, getState, { services: { clock, timeouts } }) => {
    for (const request of getState().history.filter(
      ({ state }) => state === 'pending',
    )) {
      dispatch(applyRequestEvent(request.id, { type: 'approvalInterrupted' }));
      dispatch(
        scheduleExpiry(
          request.id,
          Math.min(
            request.expiresAt - clock.getEpochMs(),
            timeouts.requestLifetimeMs,
          ),
        ),
      );
    }
  };
}
