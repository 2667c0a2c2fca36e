import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory';
import { test as base, confirmDialog, expect, pressButtons, ringSampleHome } from './fixtures';

async function readPrintedUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error('dev/main.ts exited without printing its URL');
}

const test = base.extend({
  devUrl: async ({}, provide) => {
    const directory = createTemporaryDirectory();
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      env: { ...process.env, PORT: '0', DATA_DIR: path.join(directory, 'data') },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    await provide(await readPrintedUrl(child));
    child.kill();
    await exit;
    removeDirectory(directory);
  },
});

test('the three steps on the dev page open its lock', async ({ page, devUrl }) => {
  test.slow();
  page.setDefaultTimeout(0);
  const getFrame = login => page.frameLocator(`iframe[title=${login}]`);
  await page.goto(devUrl);
  await ringSampleHome(getFrame('panel'));
  await pressButtons(getFrame('resident'), 'Answer', 'Unlock');
  await confirmDialog(getFrame('resident'), 'Unlock');
  await expect(page.locator('#lock-count')).toContainText('1');
});
