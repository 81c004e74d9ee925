import type { PresenceConfig } from '../../services/companion/presenceMonitor';
import type { Device } from '../../types/device';
import type { RootState } from '../rootReducer';
import { selectUsesRelay } from './cloudSelectors';
import { selectConnection } from './deviceSelectors';
import { selectRequest } from './requestSelectors';

/** Connections stay open in the foreground, and in the background until an approval has finished. */
export function selectNeedsConnections(state: RootState): boolean {
  return (
    state.app.isForeground ||
    state.sheet.queue.some(
      ({ requestId }) => selectRequest(state, requestId)?.phase !== 'waiting',
    )
  );
}

export function selectPresenceConfig(
  state: RootState,
  device: Device,
): PresenceConfig {
  const { network, relayStatus, presenceViewerCount } = state.connections;
  const isActive =
    state.app.launchStatus === 'ready' && selectNeedsConnections(state);
  if (
    !selectUsesRelay(state, device) ||
    relayStatus === 'offline' ||
    network.type === 'none'
  ) {
    return { isActive, relay: 'unavailable' };
  }
  const isObserved =
    presenceViewerCount > 0 || selectConnection(state, device.id).isWaking;
  return {
    isActive,
    relay: relayStatus === 'connected' && isObserved ? 'polling' : 'idle',
  };
}
