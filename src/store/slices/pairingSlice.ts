import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OperatingSystem } from '@unlatch/protocol';
import type { PairingFailure } from '../../types/pairing';

export type PairingState =
  | { step: 'idle' }
  | { step: 'connecting' }
  | {
      step: 'comparing';
      computerName: string;
      os: OperatingSystem;
      confirmationCode: string;
      /** On the scale of `Clock.getMonotonicMs`. */
      deadlineMs: number;
      /** True while the phone waits for the confirmation on the computer. */
      isConfirmed: boolean;
    }
  /** `hasDuplicateName`: the computer's name was in use, so the device's name has a number appended. */
  | { step: 'paired'; deviceId: string; hasDuplicateName: boolean }
  | { step: 'failed'; failure: PairingFailure; computerAddress?: string };

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState: { step: 'idle' } as PairingState,
  reducers: {
    pairingStepChanged: (_pairing, { payload }: PayloadAction<PairingState>) =>
      payload,
    codeConfirmed(pairing) {
      if (pairing.step === 'comparing') {
        pairing.isConfirmed = true;
      }
    },
  },
});

export const { pairingStepChanged, codeConfirmed } = pairingSlice.actions;
