import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_PENDING_UNPAIR_COUNT } from '../../constants/limits';
import type { Device, PendingUnpair } from '../../types/device';
import { allDataDeleted, devicePaired, deviceRemoved } from './sharedActions';

/** Exchanges with a companion that resume after the app restarts. */
interface OutboxState {
  /** A device whose keys are stored and whose `pairComplete` has no `ack` yet. */
  unconfirmedDevice: Device | null;
  pendingUnpairs: PendingUnpair[];
}

const initialState: OutboxState = {
  unconfirmedDevice: null,
  pendingUnpairs: [],
};

function enqueueUnpair(
  outbox: OutboxState,
  pendingUnpair: PendingUnpair | undefined,
): void {
  if (pendingUnpair) {
    outbox.pendingUnpairs = [...outbox.pendingUnpairs, pendingUnpair].slice(
      -MAX_PENDING_UNPAIR_COUNT,
    );
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    unconfirmedDeviceStored(
      outbox,
      { payload: device }: PayloadAction<Device>,
    ) {
      outbox.unconfirmedDevice = device;
    },
    unconfirmedDeviceDiscarded(
      outbox,
      {
        payload,
      }: PayloadAction<{
        channelKeyRef: string;
        pendingUnpair?: PendingUnpair;
      }>,
    ) {
      if (outbox.unconfirmedDevice?.channelKeyRef === payload.channelKeyRef) {
        outbox.unconfirmedDevice = null;
      }
      enqueueUnpair(outbox, payload.pendingUnpair);
    },
    unpairDelivered(outbox, { payload: reqId }: PayloadAction<string>) {
      outbox.pendingUnpairs = outbox.pendingUnpairs.filter(
        ({ envelope }) => envelope.reqId !== reqId,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(devicePaired, (outbox, { payload: device }) => {
        if (outbox.unconfirmedDevice?.channelKeyRef === device.channelKeyRef) {
          outbox.unconfirmedDevice = null;
        }
        // The new pairing has replaced the one that these messages would end.
        outbox.pendingUnpairs = outbox.pendingUnpairs.filter(
          ({ envelope }) => envelope.to !== device.companionId,
        );
      })
      .addCase(deviceRemoved, (outbox, { payload }) =>
        enqueueUnpair(outbox, payload.pendingUnpair),
      )
      .addCase(allDataDeleted, () => initialState),
});

export const {
  unconfirmedDeviceStored,
  unconfirmedDeviceDiscarded,
  unpairDelivered,
} = outboxSlice.actions;
