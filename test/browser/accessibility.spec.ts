import { startServerWithActivity } from '../../dev/sample/activity';
import { createWebApp } from '../../server/src/http/webApp';
import { listTourStops } from '../support/screenTour';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './appPage';
import {
  chooseFiles,
  expect,
  getButton,
  getInput,
  getText,
  openTab,
  pressButtons,
  ringSampleHome,
  test,
} from './fixtures';
import { collectConsoleErrors, listAxeViolations } from './pageChecks';
import { runTour } from './tourDriver';

const MAX_TAB_PRESS_COUNT = 80;
const TOURS = [
  { logins: ['signedOut', 'panel', 'resident'], viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { logins: ['guard', 'admin'], viewport: WIDE_VIEWPORT, colorScheme: 'light' },
];

for (const { logins, ...contextOptions } of TOURS) {
  test(`no screen of ${logins.join(', ')} has an axe violation or a console error`, async ({
    browser,
  }) => {
    test.slow();
    const dataDirectory = createTemporaryDirectory();
    const server = await startServerWithActivity({
      dataDirectory,
      webApp: createWebApp('server/dist/web'),
    });
    const faults = [];
    await runTour(
      browser,
      server,
      listTourStops('en').filter(stop => logins.includes(stop.login)),
      {
        contextOptions,
        preparePage: page => collectConsoleErrors(page, faults),
        async visitStop(page, { name }) {
          faults.push(...(await listAxeViolations(page)).map(violation => `${name}: ${violation}`));
        },
      },
    ).finally(server.stop);
    removeDirectory(dataDirectory);
    expect(faults).toEqual([]);
  });
}

test('a door call has no axe violation, from the ring to the unlock question', async ({
  openApp,
}) => {
  const [resident, panel] = [await openApp('resident'), await openApp('panel')];
  await ringSampleHome(panel);
  await getButton(resident, 'Answer').waitFor();
  expect(await listAxeViolations(panel)).toEqual([]);
  expect(await listAxeViolations(resident)).toEqual([]);
  await pressButtons(resident, 'Answer');
  await resident.getByRole('switch', { name: 'Mute' }).click();
  expect(await listAxeViolations(resident)).toEqual([]);
  await pressButtons(resident, 'Unlock');
  expect(await listAxeViolations(resident)).toEqual([]);
});

test('the sign-in code form has no axe violation', async ({ openApp }) => {
  const page = await openApp('signedOut');
  await getInput(page, 'Mobile number').fill('0900000001');
  await pressButtons(page, 'Send code');
  await getText(page, 'Enter your code').waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('an import preview has no axe violation', async ({ openApp }) => {
  const page = await openApp('admin');
  await openTab(page, 'Office');
  await pressButtons(page, 'Import roster');
  await chooseFiles(
    page,
    'Choose a file',
    'unit,name,phone\nA-2F-1,New,0911000001\nA-2F-2,Faulty,12',
  );
  await getText(page, /Row 3/).waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
});

async function focusByTabKey(page, control) {
  await control.waitFor();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count++) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} not reached in ${MAX_TAB_PRESS_COUNT} presses of Tab`);
}

async function pressByKeyboard(page, control, key = 'Enter') {
  await focusByTabKey(page, control);
  await page.keyboard.press(key);
}

async function typeByKeyboard(page, label, text) {
  await focusByTabKey(page, getInput(page, label));
  await page.keyboard.type(text);
}

test('an admin adds and deactivates a guard by keyboard alone', async ({ openApp }) => {
  const page = await openApp('admin', { viewport: WIDE_VIEWPORT });
  await pressByKeyboard(page, page.getByRole('tab', { name: 'Office' }));
  await pressByKeyboard(page, getButton(page, 'Members'));
  await pressByKeyboard(page, getButton(page, 'Add a member'));
  await typeByKeyboard(page, 'Name', 'New guard');
  await typeByKeyboard(page, 'Mobile number', '0911000109');
  await pressByKeyboard(page, page.getByRole('radio', { name: 'Guard' }), 'Space');
  await pressByKeyboard(page, getButton(page, 'Save'));
  await typeByKeyboard(page, 'Search by name or number', 'New guard');
  await expect(getButton(page, /Never signed in$/)).toHaveCount(1);
  await pressByKeyboard(page, getButton(page, /^New guard/));
  await pressByKeyboard(page, getButton(page, 'Deactivate'));
  await pressByKeyboard(page, getButton(page.getByRole('dialog'), 'Deactivate'));
  await expect(getButton(page, 'Reactivate')).toBeVisible();
});
