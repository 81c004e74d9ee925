import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { HapticKind } from '../services/phoneService';

/** Triggers haptic feedback on mount and whenever `kind` changes. */
export function useHaptic(kind: HapticKind): void {
  const { phone } = useServices();
  useEffect(() => {
    phone.triggerHaptic(kind);
  }, [kind, phone]);
}
