import { SAMPLE_LOGINS } from '../../dev/sample/logins';
import { findSignInCode } from '../../dev/standIns/outbox';
import {
  confirmDialog,
  expect,
  getButton,
  getInput,
  getText,
  openTab,
  pressButtons,
  test,
} from './fixtures';

async function requestCode(page, phone) {
  await getInput(page, 'Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
}

test('an unregistered number is refused @check-1', async ({ openApp, server }) => {
  const page = await openApp('signedOut');
  await requestCode(page, '0987 654 321');
  await expect(getText(page, 'Not registered — contact your community office')).toBeVisible();
  await expect(getInput(page, 'Sign-in code')).toHaveCount(0);
  expect(server.outbox.sentTexts).toEqual([]);
});

test('a resident signs in after mistyping the code once', async ({ openApp, server }) => {
  const page = await openApp('signedOut');
  await requestCode(page, '０９００-000-001');
  await expect(getButton(page, /Send a new code in \d+ s/)).toBeDisabled();
  const code = findSignInCode(server.outbox.sentTexts, SAMPLE_LOGINS.resident.phone);
  await getInput(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code is not right')).toBeVisible();
  await getInput(page, 'Sign-in code').fill(code);
  await expect(page.getByRole('heading', { name: '林雅婷' })).toBeVisible();
});

test('a slow request times out after 15 s and can be retried', async ({ openApp }) => {
  const page = await openApp('signedOut');
  await page.clock.install();
  await page.route('**/auth/code', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/auth/code'), requestCode(page, '0900000001')]);
  await page.clock.fastForward(15_000);
  await expect(getText(page, 'The server took too long to answer')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getInput(page, 'Sign-in code')).toBeVisible();
});

test('signing out leaves only device preferences in storage', async ({ openApp }) => {
  const page = await openApp('resident');
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['menkou:preferences']);
});

test('a device that is signed out from another returns to Sign-in', async ({ openApp }) => {
  const lostPhone = await openApp('resident');
  const page = await openApp('resident');
  await openTab(page, 'Account');
  await pressButtons(page, 'My devices', 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(getButton(lostPhone, 'Send code')).toBeVisible();
});

test('the language choice survives a restart', async ({ openApp }) => {
  const page = await openApp('resident');
  await openTab(page, 'Account');
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await page.reload();
  await expect(page.getByRole('tab', { name: '對講機' })).toBeVisible();
});
