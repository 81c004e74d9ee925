import { createSlice, current } from '@reduxjs/toolkit';
import { MAX_HISTORY_LENGTH } from '../../constants/limits';
import type { UnlockRequest } from '../../types/unlockRequest';
import {
  allDataDeleted,
  deviceRemoved,
  requestReceived,
  requestStatusChanged,
} from './sharedActions';

/** The most recently received request is first. */
const initialState: UnlockRequest[] = [];

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(requestReceived, (history, { payload: { request } }) => {
        // `current` avoids an Immer proxy for each of the 200 rows.
        const otherRequests = current(history).filter(
          ({ id }) => id !== request.id,
        );
        return [request, ...otherRequests].slice(0, MAX_HISTORY_LENGTH);
      })
      .addCase(
        requestStatusChanged,
        (history, { payload: { requestId, status, changedAt } }) => {
          const request = history.find(({ id }) => id === requestId);
          if (request) {
            request.state = status.state;
            request.phase = status.phase;
            request.failure = status.failure;
            request.resolvedAt =
              status.state === 'pending' ? undefined : changedAt;
          }
        },
      )
      .addCase(deviceRemoved, (history, { payload }) =>
        history.filter(request => request.deviceId !== payload.deviceId),
      )
      .addCase(allDataDeleted, () => initialState),
});
