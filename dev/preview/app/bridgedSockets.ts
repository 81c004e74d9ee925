import type { TcpFailure, TcpService } from '../../../src/services/tcpService';
import type { UdpService } from '../../../src/services/udpService';
import {
  BRIDGE_CLOSE_CODES,
  TCP_BRIDGE_PATH,
  UDP_BRIDGE_PATH,
} from '../previewProtocol';

function openBridge(path: string, query: Record<string, string>): WebSocket {
  const webSocket = new WebSocket(
    `ws://${location.host}${path}?${new URLSearchParams(query)}`,
  );
  webSocket.binaryType = 'arraybuffer';
  return webSocket;
}

function getTcpFailure({ code, reason }: CloseEvent): TcpFailure {
  return code === BRIDGE_CLOSE_CODES.failure
    ? (reason as TcpFailure)
    : 'unreachable';
}

export const bridgedTcpService: TcpService = {
  connect({ host, port }, connectTimeoutMs, listener) {
    let isConnected = false;
    const webSocket = openBridge(TCP_BRIDGE_PATH, {
      host,
      port: String(port),
      connectTimeoutMs: String(connectTimeoutMs),
    });
    webSocket.onmessage = ({ data }) => {
      if (data instanceof ArrayBuffer) {
        listener.onData(new Uint8Array(data));
      } else {
        isConnected = true;
        listener.onConnect();
      }
    };
    webSocket.onclose = event =>
      listener.onClose(isConnected ? undefined : getTcpFailure(event));

    return {
      write(bytes) {
        if (webSocket.readyState === WebSocket.OPEN) {
          webSocket.send(new Uint8Array(bytes));
        }
      },
      close() {
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};

export const bridgedUdpService: UdpService = {
  sendBroadcast: (payload, address, port) =>
    new Promise((resolve, reject) => {
      const webSocket = openBridge(UDP_BRIDGE_PATH, {
        host: address,
        port: String(port),
      });
      webSocket.onopen = () => webSocket.send(new Uint8Array(payload));
      webSocket.onclose = ({ code }) =>
        code === BRIDGE_CLOSE_CODES.success
          ? resolve()
          : reject(new Error(`The bridge cannot send to ${address}:${port}`));
    }),
};
