import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { noticeDismissed } from '../store/slices/appSlice';
import { useAppDispatch } from './redux';

/**
 * Returns a navigation state listener that dismisses the notice when a screen is pushed. A pop keeps
 * the notice, which may explain why the screen closed.
 */
export function useNoticeDismissalOnPush(): (state?: NavigationState) => void {
  const dispatch = useAppDispatch();
  const previousIndex = useRef(0);
  return state => {
    const index = state?.index ?? 0;
    if (index > previousIndex.current) {
      dispatch(noticeDismissed());
    }
    previousIndex.current = index;
  };
}
