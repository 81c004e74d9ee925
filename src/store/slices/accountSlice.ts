import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../types/account';
import { allDataDeleted } from './sharedActions';

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {
    signedIn: (_account, { payload }: PayloadAction<Account>) => payload,
    signedOut: () => null,
    accountUpdated: (account, { payload }: PayloadAction<Partial<Account>>) =>
      account && { ...account, ...payload },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => null),
});

export const { signedIn, signedOut, accountUpdated } = accountSlice.actions;
