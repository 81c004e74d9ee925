import { useCallback, useState, type PropsWithChildren } from 'react';
import {
  ConfirmationContext,
  type Confirmation,
} from '../../contexts/ConfirmationContext';
import { ElevatedThemeProvider } from '../../contexts/ThemeContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Layer } from './Layer';

/** Draws the dialog above `children`. A native Modal would also cover the request sheet. */
export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeDialog = useCallback(() => setConfirmation(null), []);
  return (
    <ConfirmationContext value={setConfirmation}>
      <Layer isCovered={confirmation !== null}>{children}</Layer>
      {confirmation && (
        <ElevatedThemeProvider>
          <ConfirmationDialog
            confirmation={confirmation}
            onClose={closeDialog}
          />
        </ElevatedThemeProvider>
      )}
    </ConfirmationContext>
  );
}
