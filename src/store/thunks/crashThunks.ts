import { describeError } from '../../utils/errorDescription';
import { crashRecorded } from '../slices/crashReportsSlice';
import type { AsyncAppThunk } from '../thunkContext';
import { saveState } from './saveThunks';

/** Keeps a report on the phone if the owner has turned crash reports on. */
export function recordError(error: unknown): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().settings.crashReports) {
      dispatch(
        crashRecorded({
          occurredAt: services.clock.getEpochMs(),
          appVersion: services.phone.appVersion,
          description: describeError(error),
        }),
      );
      await dispatch(saveState());
    }
  };
}

export function shareCrashReports(): AsyncAppThunk {
  return (_dispatch, getState, { services: { phone } }) => {
    const sections = getState().crashReports.map(
      ({ occurredAt, appVersion, description }) =>
        `${new Date(occurredAt).toISOString()} Unlatch ${appVersion} (${phone.platform})\n${description}`,
    );
    return phone.shareText(sections.join('\n\n'));
  };
}
