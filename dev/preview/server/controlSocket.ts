import { getErrorMessage } from '../../../companion/src/companionError';
import type { DevCloud } from '../../cloud/startDevCloud';
import type { DevCompanion } from '../../companion/devCompanionTypes';
import {
  panelCommandSchema,
  type ServerEvent,
  type ServerState,
} from '../previewProtocol';
import { runPanelCommand } from './runPanelCommand';
import type { WebSocketHandler } from './webSocketRouter';

function getServerState(companion: DevCompanion, cloud: DevCloud): ServerState {
  return {
    companionId: companion.companionId,
    lanPort: companion.lanPort,
    cloudAddress: cloud.address,
    computer: companion.getState(),
    lastMail: cloud.inbox.mails.at(-1) ?? null,
  };
}

/** Sends the page each state change and push, and runs its commands. */
export function createControlSocket(
  companion: DevCompanion,
  cloud: DevCloud,
): WebSocketHandler {
  return webSocket => {
    const sendEvent = (event: ServerEvent) =>
      webSocket.send(JSON.stringify(event));
    const sendState = () =>
      sendEvent({ type: 'state', state: getServerState(companion, cloud) });

    const subscriptions = [
      companion.subscribe(sendState),
      cloud.inbox.onMail(sendState),
      cloud.inbox.onPush(({ token, reqId }) =>
        sendEvent({ type: 'push', token, reqId }),
      ),
    ];
    webSocket.on('close', () =>
      subscriptions.forEach(unsubscribe => unsubscribe()),
    );
    webSocket.on('message', async data => {
      try {
        const command = panelCommandSchema.parse(JSON.parse(String(data)));
        await runPanelCommand(companion, command);
      } catch (error) {
        sendEvent({ type: 'commandError', message: getErrorMessage(error) });
      }
    });
    sendState();
  };
}
