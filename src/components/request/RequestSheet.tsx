import { useCallback } from 'react';
import { ElevatedThemeProvider } from '../../contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { dismissSheet } from '../../store/thunks/sheetThunks';
import { BottomSheet } from './BottomSheet';
import { LookupView } from './LookupView';
import { RequestView } from './RequestView';

export function RequestSheet() {
  const dispatch = useAppDispatch();
  const content = useAppSelector(state => state.sheet.content);
  const handleDismiss = useCallback(() => dispatch(dismissSheet()), [dispatch]);
  if (!content) {
    return null;
  }
  return (
    <ElevatedThemeProvider>
      <BottomSheet onDismiss={handleDismiss}>
        {content.type === 'lookup' ? (
          <LookupView status={content.status} />
        ) : (
          // The key remounts the buttons, so that a press cannot start on one request and end on the next.
          <RequestView
            key={content.requestId}
            deviceId={content.deviceId}
            details={content.details}
          />
        )}
      </BottomSheet>
    </ElevatedThemeProvider>
  );
}
