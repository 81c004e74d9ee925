import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../dev/cloud/ports';
import { registerCleanup } from '../cleanup';

/** Starts a loopback server that records each request and answers with `status` and `body`. */
export async function startGoogleApiServer(status: number, body: object) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    response.writeHead(status).end(JSON.stringify(body));
  });
  const port = await listenOnLoopback(server);
  registerCleanup(() => server.close().closeAllConnections());
  const api = {
    origin: `http://127.0.0.1:${port}`,
    getAccessToken: async () => 'access-token',
  };
  return { api, requests };
}
