import NativeSurfaces from '../../modules/NativeSurfaces';
import type { SurfaceAction, SurfaceService } from '../surfaceService';
import { createEventSource } from './nativeEvents';

const ACTION_URL_PATTERN = /^unlatch:\/\/(unlock|wake)\/?(\?[^#]{0,512})?$/;

/** Parses `unlatch://<unlock or wake>[?device=<id>]`. Returns null for any other URL. */
function parseActionUrl(url: string, isTrusted: boolean): SurfaceAction | null {
  const match = ACTION_URL_PATTERN.exec(url.toLowerCase());
  if (!match) {
    return null;
  }
  const [, action, query] = match;
  return {
    action: action === 'wake' ? 'wake' : 'unlock',
    deviceId: new URLSearchParams(query).get('device'),
    isTrusted,
  };
}

export function createNativeSurfaceService(): SurfaceService {
  const onTrustedUrl = createEventSource('trustedUrl');
  const onUntrustedUrl = createEventSource('untrustedUrl');

  return {
    publishSnapshot: ({ devices, defaultDeviceId }) =>
      NativeSurfaces.publishSnapshot(
        JSON.stringify({
          // A whole Device also satisfies the type, so copy only the fields that surfaces may read.
          devices: devices.map(({ id, name, os }) => ({ id, name, os })),
          defaultDeviceId,
        }),
      ),

    onAction(listener) {
      function handleUrl(url: string, isTrusted: boolean): void {
        const action = parseActionUrl(url, isTrusted);
        if (action) {
          listener(action);
        }
      }
      const unsubscribeTrusted = onTrustedUrl(url => handleUrl(url, true));
      const unsubscribeUntrusted = onUntrustedUrl(url => handleUrl(url, false));
      return () => {
        unsubscribeTrusted();
        unsubscribeUntrusted();
      };
    },
  };
}
