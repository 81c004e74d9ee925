import { createSelector } from '@reduxjs/toolkit';
import type { UnlockRequest } from '../../types/unlockRequest';
import type { RootState } from '../rootReducer';
import type { QueueEntry } from '../slices/sheetSlice';

export function selectRequest(
  state: RootState,
  requestId: string,
): UnlockRequest | undefined {
  return state.history.find(({ id }) => id === requestId);
}

/** Defined while the request is pending and can be answered. */
export function selectQueueEntry(
  state: RootState,
  requestId: string,
): QueueEntry | undefined {
  return state.sheet.queue.find(entry => entry.requestId === requestId);
}

export function selectPendingRequestId(
  state: RootState,
  deviceId: string,
): string | undefined {
  return state.sheet.queue.find(entry => entry.deviceId === deviceId)
    ?.requestId;
}

export function selectShownRequest(
  state: RootState,
): UnlockRequest | undefined {
  const { content } = state.sheet;
  return content?.type === 'request'
    ? selectRequest(state, content.requestId)
    : undefined;
}

/** The number of pending requests other than the one on screen. */
export function selectWaitingCount({ sheet }: RootState): number {
  return sheet.queue.filter(
    entry => entry.requestId !== sheet.content?.requestId,
  ).length;
}

/** Newest first. A `deviceId` of null selects every device. */
export const selectActivity = createSelector(
  [
    (state: RootState) => state.history,
    (_state: RootState, deviceId: string | null) => deviceId,
  ],
  (history, deviceId) =>
    history
      .filter(request => deviceId === null || request.deviceId === deviceId)
      .sort((first, second) => second.createdAt - first.createdAt),
);
