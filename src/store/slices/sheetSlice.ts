import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestDetails, UnlockRequest } from '../../types/unlockRequest';
import {
  allDataDeleted,
  deviceRemoved,
  requestReceived,
  requestStatusChanged,
} from './sharedActions';

export interface QueueEntry {
  requestId: string;
  deviceId: string;
  details: RequestDetails;
}

/** Progress of fetching the request that a notification names. */
export type LookupStatus = 'loading' | 'expired' | 'unreachable';

export type SheetContent =
  /** `details` is absent if the request was already resolved when the sheet opened. */
  | {
      type: 'request';
      requestId: string;
      deviceId: string;
      details?: RequestDetails;
    }
  | { type: 'lookup'; requestId: string; status: LookupStatus };

interface SheetState {
  /** Pending requests, oldest first, including the one on screen. */
  queue: QueueEntry[];
  /** Null while the sheet is closed. */
  content: SheetContent | null;
}

const initialState: SheetState = { queue: [], content: null };

export const sheetSlice = createSlice({
  name: 'sheet',
  initialState,
  reducers: {
    requestShown(
      sheet,
      {
        payload: request,
      }: PayloadAction<Pick<UnlockRequest, 'id' | 'deviceId'>>,
    ) {
      const details = sheet.queue.find(
        entry => entry.requestId === request.id,
      )?.details;
      sheet.content = {
        type: 'request',
        requestId: request.id,
        deviceId: request.deviceId,
        details,
      };
    },
    lookupStarted(sheet, { payload: requestId }: PayloadAction<string>) {
      sheet.content = { type: 'lookup', requestId, status: 'loading' };
    },
    lookupFailed(
      { content },
      { payload }: PayloadAction<{ requestId: string; status: LookupStatus }>,
    ) {
      if (
        content?.type === 'lookup' &&
        content.requestId === payload.requestId
      ) {
        content.status = payload.status;
      }
    },
    deadlineCorrected(
      sheet,
      { payload }: PayloadAction<{ requestId: string; deadlineMs: number }>,
    ) {
      const entry = sheet.queue.find(
        ({ requestId }) => requestId === payload.requestId,
      );
      if (entry) {
        entry.details.deadlineMs = payload.deadlineMs;
        if (sheet.content?.requestId === payload.requestId) {
          sheet.content = { type: 'request', ...entry };
        }
      }
    },
    requestsDequeued(sheet, { payload: requestIds }: PayloadAction<string[]>) {
      sheet.queue = sheet.queue.filter(
        entry => !requestIds.includes(entry.requestId),
      );
      if (sheet.content && requestIds.includes(sheet.content.requestId)) {
        sheet.content = null;
      }
    },
    sheetClosed(sheet) {
      sheet.content = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(requestReceived, (sheet, { payload: { request, details } }) => {
        sheet.queue.push({
          requestId: request.id,
          deviceId: request.deviceId,
          details,
        });
      })
      .addCase(requestStatusChanged, (sheet, { payload }) => {
        if (payload.status.state !== 'pending') {
          sheet.queue = sheet.queue.filter(
            entry => entry.requestId !== payload.requestId,
          );
        }
      })
      .addCase(deviceRemoved, (sheet, { payload: { deviceId } }) => {
        sheet.queue = sheet.queue.filter(entry => entry.deviceId !== deviceId);
        if (
          sheet.content?.type === 'request' &&
          sheet.content.deviceId === deviceId
        ) {
          sheet.content = null;
        }
      })
      .addCase(allDataDeleted, () => initialState),
});

export const {
  requestShown,
  lookupStarted,
  lookupFailed,
  deadlineCorrected,
  requestsDequeued,
  sheetClosed,
} = sheetSlice.actions;
