import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContext, type BrowserContextOptions, type Page } from 'playwright-core';
import { getLaunchOptions } from '../chromium';
import { getPackageDirectory } from './paths';

interface ServeOptions {
  /** Either name of the loopback interface; the extension treats them as two sites. */
  host?: '127.0.0.1' | 'localhost';
  headers?: Record<string, string>;
}

/** Chromium with a built extension loaded, and a loopback server for its pages. */
export interface ExtensionBrowser {
  context: BrowserContext;
  extensionOrigin: string;
  /** Serves `body` at a new URL, as HTML unless `headers` say otherwise. */
  serveResource(body: string, options?: ServeOptions): string;
  /** Opens the toolbar popup in a background tab, with `activePage` as the active tab. */
  openPopup(activePage: Page): Promise<Page>;
  close(): Promise<void>;
}

export async function launchExtensionBrowser(
  packageDirectory = getPackageDirectory('chrome'),
  contextOptions: BrowserContextOptions = {},
): Promise<ExtensionBrowser> {
  const context = await chromium.launchPersistentContext('', {
    ...getLaunchOptions([
      `--disable-extensions-except=${packageDirectory}`,
      `--load-extension=${packageDirectory}`,
    ]),
    ...contextOptions,
  });
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  const extensionOrigin = `chrome-extension://${new URL(worker.url()).host}`;

  const resources = new Map<string | undefined, { body: string } & ServeOptions>();
  const server = createServer((request, response) => {
    const resource = resources.get(request.url);
    response.writeHead(resource ? 200 : 404, {
      'content-type': 'text/html; charset=utf-8',
      ...resource?.headers,
    });
    response.end(resource?.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    context,
    extensionOrigin,
    serveResource(body, { host = '127.0.0.1', headers } = {}) {
      const path = `/${resources.size}`;
      resources.set(path, { body, headers });
      return `http://${host}:${port}${path}`;
    },
    async openPopup(activePage) {
      const popup = await context.newPage();
      await activePage.bringToFront();
      await popup.goto(`${extensionOrigin}/popup.html`);
      await popup.getByRole('main').waitFor();
      return popup;
    },
    async close() {
      await context.close();
      server.close();
    },
  };
}
