import { portSchema } from '@unlatch/protocol';
import * as z from 'zod';
import type { TcpService } from '../../../src/services/tcpService';
import type { UdpService } from '../../../src/services/udpService';
import { BRIDGE_CLOSE_CODES } from '../previewProtocol';
import type { WebSocketHandler } from './webSocketRouter';

const endpointSchema = z.object({
  host: z.string(),
  port: z.coerce.number().pipe(portSchema),
});

const tcpQuerySchema = endpointSchema.extend({
  connectTimeoutMs: z.coerce.number().positive(),
});

/** One WebSocket carries one TCP connection. A text message reports that it is established. */
export function createTcpBridge(tcp: TcpService): WebSocketHandler {
  return (webSocket, query) => {
    const { data } = tcpQuerySchema.safeParse(query);
    if (!data) {
      webSocket.close(BRIDGE_CLOSE_CODES.failure, 'unreachable');
      return;
    }
    const socket = tcp.connect(data, data.connectTimeoutMs, {
      onConnect: () => webSocket.send('connected'),
      onData: chunk => webSocket.send(chunk),
      onClose: failure =>
        failure
          ? webSocket.close(BRIDGE_CLOSE_CODES.failure, failure)
          : webSocket.close(BRIDGE_CLOSE_CODES.success),
    });
    webSocket.on('message', (chunk: Buffer) => socket.write(chunk));
    webSocket.on('close', () => socket.close());
  };
}

/** One WebSocket carries one datagram. */
export function createUdpBridge(udp: UdpService): WebSocketHandler {
  return (webSocket, query) => {
    webSocket.once('message', async (payload: Buffer) => {
      try {
        const { host, port } = endpointSchema.parse(query);
        await udp.sendBroadcast(payload, host, port);
        webSocket.close(BRIDGE_CLOSE_CODES.success);
      } catch {
        webSocket.close(BRIDGE_CLOSE_CODES.failure, 'unreachable');
      }
    });
  };
}
