import { connect, createServer, type Socket } from 'node:net';
import {
  formatCloudAddress,
  parseCloudAddress,
} from '../../../dev/cloud/cloudAddress';
import { listenOnLoopback } from '../../../dev/cloud/ports';
import { registerCleanup } from '../cleanup';
import { getCloudAddress } from './emulators';

/** Starts a loopback TCP proxy in front of the three emulators. Clients connect to its `address`. */
export async function startFaultProxy() {
  const target = parseCloudAddress(getCloudAddress());
  const sockets = new Set<Socket>();
  let mode: 'forwarding' | 'resetting' | 'stalling' = 'forwarding';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', chunk => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'stalling') {
      source.pause();
    }
  }

  function startServer(targetPort: number) {
    const server = createServer(client => {
      if (mode === 'resetting') {
        client.resetAndDestroy();
        return;
      }
      const upstream = connect(targetPort, target.host);
      forwardData(client, upstream);
      forwardData(upstream, client);
    });
    registerCleanup(() => server.close());
    return listenOnLoopback(server);
  }

  const proxy = {
    address: formatCloudAddress({
      host: target.host,
      authPort: await startServer(target.authPort),
      firestorePort: await startServer(target.firestorePort),
      functionsPort: await startServer(target.functionsPort),
    }),
    /** Closes open and new connections. */
    resetConnections() {
      mode = 'resetting';
      sockets.forEach(socket => socket.destroy());
    },
    /** Buffers the data of open connections. New ones work, as after a NAT mapping has expired. */
    stallOpenConnections() {
      sockets.forEach(socket => socket.pause());
    },
    /** Buffers the data of open and new connections. */
    stallAllConnections() {
      mode = 'stalling';
      proxy.stallOpenConnections();
    },
    /** Ends the fault and delivers the buffered data. */
    resumeForwarding() {
      mode = 'forwarding';
      sockets.forEach(socket => socket.resume());
    },
  };
  registerCleanup(proxy.resetConnections);
  return proxy;
}
