import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_CRASH_REPORT_COUNT } from '../../constants/limits';
import type { CrashReport } from '../../types/settings';
import { settingsChanged } from './settingsSlice';
import { allDataDeleted } from './sharedActions';

/** Newest first. */
const initialState: CrashReport[] = [];

export const crashReportsSlice = createSlice({
  name: 'crashReports',
  initialState,
  reducers: {
    crashRecorded: (reports, { payload: report }: PayloadAction<CrashReport>) =>
      [report, ...reports].slice(0, MAX_CRASH_REPORT_COUNT),
  },
  extraReducers: builder =>
    builder
      .addCase(settingsChanged, (reports, { payload }) =>
        payload.crashReports === false ? initialState : reports,
      )
      .addCase(allDataDeleted, () => initialState),
});

export const { crashRecorded } = crashReportsSlice.actions;
