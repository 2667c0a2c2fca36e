import { test as base, expect } from '@playwright/test';
import { findFreeUdpPort, LOOPBACK } from '../../dev/loopback';
import { startSampleServer } from '../../dev/sample/sampleServer';
import { createWebApp } from '../../server/src/http/webApp';
import {
  createWebRtcMediaServer,
  stopWebRtcThreads,
} from '../../server/src/media/webRtcMediaServer';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory';
import { createAppPage, signInAs } from './appPage';
import { collectConsoleErrors } from './pageChecks';

export { expect };

export const test = base.extend({
  webRtcThreads: [
    async ({}, provide) => {
      await provide();
      stopWebRtcThreads();
    },
    { scope: 'worker', auto: true },
  ],

  server: async ({}, provide) => {
    const dataDirectory = createTemporaryDirectory();
    const media = createWebRtcMediaServer({ host: LOOPBACK, port: await findFreeUdpPort() });
    const server = await startSampleServer({
      dataDirectory,
      media,
      webApp: createWebApp('server/dist/web'),
    });
    await provide(server);
    await server.stop();
    removeDirectory(dataDirectory);
  },

  /** Opens the app as a sample login, `panel` or `signedOut`, and waits for its socket. */
  openApp: async ({ browser, server }, provide) => {
    const pages = [];
    const consoleErrors = [];
    await provide(async (login, options) => {
      const device = await signInAs(server, login);
      const page = await createAppPage(browser, server.url, device?.initialTokens, options);
      pages.push(page);
      collectConsoleErrors(page, consoleErrors);
      await page.goto('/app/');
      if (device) {
        const { deviceId } = await device.api.getIdentity({});
        await expect
          .poll(() => server.getContext().connections.isDeviceConnected(deviceId))
          .toBe(true);
      }
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(consoleErrors).toEqual([]);
  },
});

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const getText = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export const getInput = (page, name) =>
  page.getByRole('textbox', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const confirmDialog = (page, name) => getButton(page.getByRole('dialog'), name).click();

export async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Presses the button that opens a file chooser, and chooses one file for each of `contents`. */
export async function chooseFiles(page, buttonName, ...contents) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(
    contents.map((content, index) => ({
      name: `file-${index + 1}`,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export async function fillInputs(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getInput(page, label).fill(value);
  }
}

export async function pickHome(page, address) {
  await getInput(page, /Search, such as/).fill(address);
  await page.getByRole('radio', { name: address, exact: true }).click();
}

/** Restarts the app with the server unreachable. Its own files load, as they do on a phone. */
export async function restartOffline(page, ...cacheKeyParts) {
  await page.waitForFunction(
    parts => parts.every(part => Object.keys(localStorage).join().includes(part)),
    cacheKeyParts,
  );
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
}

export const ringSampleHome = panel => pressButtons(panel, /^A\b/, '12F', '12F-3');
