import NativeSurfaces from '../../modules/NativeSurfaces';
import type { SurfaceAction, SurfaceService } from '../surfaceService';
import { createEventSource } from './nativeEvents';

const ACTION_URL_PATTERN = /^unlatch:\/\/(unlock|wake)\/?(\?[^#]{0,512})?$/;

/**
 * Parses `unlatch://<unlock or wake>[?device=<id>]`. Any other URL is reported as `open`: it has
 * brought the app to the foreground, where a pending request would otherwise start direct unlock.
 */
function parseActionUrl(url: string, isTrusted: boolean): SurfaceAction {
  const match = ACTION_URL_PATTERN.exec(url.toLowerCase());
  if (!match) {
    return { action: 'open', deviceId: null, isTrusted };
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
      const unsubscribeTrusted = onTrustedUrl(url =>
        listener(parseActionUrl(url, true)),
      );
      const unsubscribeUntrusted = onUntrustedUrl(url =>
        listener(parseActionUrl(url, false)),
      );
      return () => {
        unsubscribeTrusted();
        unsubscribeUntrusted();
      };
    },
  };
}
