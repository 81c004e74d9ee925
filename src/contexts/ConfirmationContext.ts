import { createContext, useContext } from 'react';
import type { IconName } from '../constants/icons';

export interface Confirmation {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog shows progress until a returned promise settles. */
  onConfirm(): unknown;
}

type RequestConfirmation = (confirmation: Confirmation) => void;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);

/** Returns the function that opens the dialog for a destructive action. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider.');
  }
  return requestConfirmation;
}
