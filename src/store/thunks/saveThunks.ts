import type { AsyncAppThunk } from '../thunkContext';

/** Writes the stored slices now, and resolves whether the write succeeded. */
export function saveState(): AsyncAppThunk<boolean> {
  return (_dispatch, _getState, { persistence }) => persistence.flushState();
}
