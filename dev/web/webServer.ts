import express from 'express';
import { createConnectMiddleware } from 'metro';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createWebMetroConfig, PROJECT_ROOT } from './metroConfig';

const HOST = '127.0.0.1';
const BASE_STYLESHEET_FILE = 'dev/web/base.css';
const ICON_FONT_DIRECTORY = path.dirname(
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
);

export interface WebPage {
  urlPath: string;
  /** Relative to the project root, without the extension. It renders into `#root`. */
  entryModule: string;
  /** Relative to the project root. */
  stylesheetFiles?: string[];
}

export interface WebServer {
  /** For example `http://127.0.0.1:8090`. */
  origin: string;
  httpServer: Server;
  /** Bundles every page ahead of its first request. Rejects with Metro's error. */
  buildPages(signal?: AbortSignal): Promise<void>;
  stop(): Promise<void>;
}

function getBundlePath(page: WebPage): string {
  return `/${page.entryModule}.bundle?platform=web`;
}

function renderPageHtml(page: WebPage): string {
  const stylesheets = [
    BASE_STYLESHEET_FILE,
    ...(page.stylesheetFiles ?? []),
  ].map(file => readFileSync(path.join(PROJECT_ROOT, file), 'utf8'));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Unlatch</title>
<link rel="icon" href="data:,">
<style>${stylesheets.join('\n')}</style>
<div id="root"></div>
<script src="${getBundlePath(page)}"></script>
</html>`;
}

/** Serves `pages` on loopback. A reload rebundles changed files. `port` 0 selects a free port. */
export async function startWebServer(
  port: number,
  pages: WebPage[],
): Promise<WebServer> {
  const app = express();
  const httpServer = createServer(app).listen(port, HOST);
  await once(httpServer, 'listening');
  const authority = `${HOST}:${(httpServer.address() as AddressInfo).port}`;
  const origin = `http://${authority}`;
  const metro = await createConnectMiddleware(createWebMetroConfig());

  // Metro serves source files, so a hostname that was rebound to loopback must not reach it.
  app.use((request, response, next) =>
    request.headers.host === authority ? next() : response.redirect(origin),
  );
  for (const page of pages) {
    app.get(page.urlPath, (_request, response) => {
      response.send(renderPageHtml(page));
    });
  }
  app.use('/fonts', express.static(ICON_FONT_DIRECTORY));
  app.use(metro.middleware);

  return {
    origin,
    httpServer,
    async buildPages(signal) {
      for (const page of pages) {
        const response = await fetch(origin + getBundlePath(page), { signal });
        const body = await response.text();
        if (!response.ok) {
          const { message } = JSON.parse(body) as { message: string };
          throw new Error(`Cannot bundle ${page.entryModule}: ${message}`);
        }
      }
    },
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await metro.end();
    },
  };
}
