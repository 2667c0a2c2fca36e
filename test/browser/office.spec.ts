import { SAMPLE_LOGINS } from '../../dev/sample/logins';
import { getHouseholdId } from '../support/calls';
import { WIDE_VIEWPORT } from './appPage';
import {
  confirmDialog,
  expect,
  fillInputs,
  getButton,
  getInput,
  getText,
  openTab,
  test,
} from './fixtures';

async function openSampleHome(openApp) {
  const page = await openApp('admin', { viewport: WIDE_VIEWPORT });
  await openTab(page, 'Office');
  await getButton(page, 'Homes').click();
  await getInput(page, /Search/).fill('A12F-3');
  await getButton(page, /^A 12F-3/).click();
  return page;
}

test('a ninth member is refused @check-2', async ({ openApp, server }) => {
  const householdId = await getHouseholdId(await server.signIn('resident'));
  const { api } = await server.signIn('admin');
  for (let index = 0; index < 6; index++) {
    await api.createMember({
      householdId,
      displayName: `Member ${index}`,
      phone: `091100010${index}`,
    });
  }
  const page = await openSampleHome(openApp);
  await getButton(page, 'Add a member').click();
  await fillInputs(page, { Name: 'Ninth', 'Mobile number': '0911000109' });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Household full (8)')).toBeVisible();
  await expect(getInput(page, 'Name')).toHaveValue('Ninth');
});

test('moving a home out returns its open phones to Sign-in', async ({ openApp }) => {
  const resident = await openApp('resident');
  const page = await openSampleHome(openApp);
  await getButton(page, 'Move out').click();
  await confirmDialog(page, 'Move out');
  await expect(getButton(resident, 'Send code')).toBeVisible();
});

test('leaving a half-filled form asks first', async ({ openApp }) => {
  const page = await openSampleHome(openApp);
  await getButton(page, 'Add a member').click();
  await getInput(page, 'Name').fill('Half');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await expect(getInput(page, 'Name')).toHaveValue('Half');
});

test('an owner of two homes switches between them in Account', async ({ openApp, server }) => {
  const page = await openApp('resident');
  const householdId = await getHouseholdId(await server.signIn('neighbour'));
  await (await server.signIn('admin')).api.createMember({ ...SAMPLE_LOGINS.resident, householdId });
  await openTab(page, 'Account');
  await getButton(page, /^B 5F-1/).click();
  await expect(getText(page, '晴川苑 · B 5F-1')).toBeVisible();
});

test('a covered list keeps its row heights, which its virtualisation depends on', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await openTab(page, 'Office');
  await getButton(page, 'Homes').click();
  await getButton(page, /^A 2F-1/).click();
  await expect(getButton(page, 'Move out')).toBeVisible();
  expect(await page.getByText('A 2F-2').evaluate(row => row.offsetHeight)).toBeGreaterThan(0);
});
