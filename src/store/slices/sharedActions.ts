import { createAction } from '@reduxjs/toolkit';
import type { Device, PendingUnpair } from '../../types/device';
import type {
  RequestDetails,
  RequestStatus,
  UnlockRequest,
} from '../../types/unlockRequest';

/** Adds the device, or replaces the one with the same `id` after it was paired again. */
export const devicePaired = createAction<Device>('devicePaired');

export const deviceRemoved = createAction<{
  deviceId: string;
  pendingUnpair?: PendingUnpair;
}>('deviceRemoved');

export const requestReceived = createAction<{
  request: UnlockRequest;
  details: RequestDetails;
}>('requestReceived');

export const requestStatusChanged = createAction<{
  requestId: string;
  deviceId: string;
  status: RequestStatus;
  changedAt: number;
}>('requestStatusChanged');

export const allDataDeleted = createAction('allDataDeleted');
