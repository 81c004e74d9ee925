import { useCallback } from 'react';
import { dismissSheet } from '../store/thunks/sheetThunks';
import { useAppDispatch } from './redux';
import { useTimeout } from './useTimeout';

export const RESULT_DURATION_MS = 2_500;

/** While `isEnabled`, moves on from the result on the sheet once the owner has had time to read it. */
export function useAutoDismissSheet(isEnabled = true): void {
  const dispatch = useAppDispatch();
  const dismissResult = useCallback(() => dispatch(dismissSheet()), [dispatch]);
  useTimeout(dismissResult, isEnabled ? RESULT_DURATION_MS : null);
}
