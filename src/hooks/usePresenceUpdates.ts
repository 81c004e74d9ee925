import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  presenceViewerAdded,
  presenceViewerRemoved,
} from '../store/slices/connectionsSlice';
import { useAppDispatch } from './redux';

/** Keeps the presence of Cloud devices current while the calling screen is focused. */
export function usePresenceUpdates(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(presenceViewerAdded());
      return () => {
        dispatch(presenceViewerRemoved());
      };
    }, [dispatch]),
  );
}
