import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';

const MAX_MESSAGE_BYTES = 1024 * 1024;

export type WebSocketHandler = (
  webSocket: WebSocket,
  query: Record<string, string>,
) => void;

/**
 * Accepts WebSocket connections for the paths in `handlers`. Any web page may open a WebSocket to
 * loopback, so the `Origin` header must equal `allowedOrigin`. Returns the function that closes them.
 */
export function routeWebSockets(
  httpServer: Server,
  allowedOrigin: string,
  handlers: Record<string, WebSocketHandler>,
): () => void {
  const server = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  httpServer.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const url = URL.parse(request.url ?? '/', allowedOrigin);
    const handler = url && handlers[url.pathname];
    if (!handler || request.headers.origin !== allowedOrigin) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    server.handleUpgrade(request, socket, head, webSocket => {
      webSocket.on('error', () => webSocket.terminate());
      handler(webSocket, Object.fromEntries(url.searchParams));
    });
  });

  return () => server.clients.forEach(webSocket => webSocket.terminate());
}
