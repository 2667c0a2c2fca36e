import { getHouseholdId, ringHome } from '../support/calls';
import { WIDE_VIEWPORT } from './appPage';
import {
  expect,
  fillInputs,
  getButton,
  getInput,
  getText,
  pickHome,
  pressButtons,
  restartOffline,
  test,
} from './fixtures';

const publishWaterNotice = async server =>
  (await server.signIn('admin')).api.publishNotice({
    kind: 'announcement',
    title: 'Water off',
    body: 'From nine to three.',
  });

test("a parcel goes from the guard's tablet to two phones and on to collected", async ({
  openApp,
}) => {
  const [guard, ...phones] = await Promise.all([
    openApp('guard', { viewport: WIDE_VIEWPORT }),
    openApp('resident'),
    openApp('housemate'),
  ]);
  await pickHome(guard, 'A 12F-3');
  await getButton(guard, 'Log and notify').click();
  await expect(getText(guard, 'A 12F-3: write shelf number 1 on it')).toBeVisible();
  await expect(getInput(guard, /Search, such as/)).toBeFocused();
  for (const phone of phones) {
    await pressButtons(phone, 'Parcels: 1 Unread', /A parcel has arrived/);
  }

  await getInput(guard, 'Code, unit or recipient').fill(
    await getText(phones[0], /^\d{6}$/).innerText(),
  );
  await pressButtons(guard, 'Select all', 'Hand over (1)');
  await guard.getByRole('radio', { name: '陳柏翰' }).click();
  await getButton(guard, 'Confirm handover').click();
  for (const phone of phones) {
    await expect(getText(phone, 'Collected')).toBeVisible();
    await expect(getText(phone, '陳柏翰')).toBeVisible();
  }
});

test("a report goes from the editor to a resident's chart", async ({ openApp }) => {
  const [admin, resident] = await Promise.all([openApp('admin'), openApp('resident')]);
  await pressButtons(admin, 'Notices', 'Write a notice');
  await admin.getByRole('radio', { name: 'Financial reports' }).click();
  await fillInputs(admin, {
    Title: 'December accounts',
    Income: 'Fees\t200,000\nParking\t18,000',
    Expenses: 'Security\t120,000',
  });
  await getButton(admin, 'Publish').click();
  await getButton(resident, /December accounts/).click();
  await expect(resident.getByRole('img', { name: 'Income NT$218,000' })).toBeVisible();
  await expect(
    resident.getByRole('img', { name: 'Security NT$120,000' }).locator('rect').last(),
  ).toHaveAttribute('width', '55.05%');
  await expect(getText(resident, 'NT$98,000')).toBeVisible();
});

test('after a cold start offline, notices open from the cache and Unlock is disabled @check-10', async ({
  openApp,
  server,
}) => {
  await publishWaterNotice(server);
  const panel = await (await server.pairPanel()).connect();
  await panel.sendCommand('endCall', await ringHome(panel, await server.signIn('resident')));
  const page = await openApp('resident');
  await getButton(page, 'Doors').click();
  await expect(getButton(page, /Unlock .*Main gate/)).toBeEnabled();

  await restartOffline(page, 'announcement', '/door-stations');
  await getButton(page, 'Notices').click();
  await expect(getText(page, 'Offline')).toBeVisible();
  await getButton(page, /Water off/).click();
  await expect(getText(page, 'From nine to three.')).toBeVisible();
  await pressButtons(page, 'Back', 'Back', 'Doors');
  await expect(getButton(page, /Unlock .*Main gate/)).toBeDisabled();
});

test('reconnecting catches up with no pull', async ({ openApp, server }) => {
  const page = await openApp('resident');
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await publishWaterNotice(server);
  await page.context().setOffline(false);
  await expect(getButton(page, /Water off/)).toBeVisible();
});

test('tapping a notification opens its item', async ({ openApp, server }) => {
  const page = await openApp('resident');
  await page.evaluate(() => {
    window.Notification = new Proxy(window.Notification, {
      construct: (target, args) => (window.lastNotification = Reflect.construct(target, args)),
    });
  });
  await publishWaterNotice(server);
  await page.waitForFunction(() => window.lastNotification?.title === 'Water off');
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(getText(page, 'From nine to three.')).toBeVisible();
});

test('Home warns when notifications are denied', async ({ openApp }) => {
  await expect(
    getText(
      await openApp('resident', { permissions: [] }),
      'Notifications are off, so you may miss calls.',
    ),
  ).toBeVisible();
});

test("a call does not lose the guard's half-filled form", async ({ openApp, server }) => {
  const guard = await openApp('guard', { viewport: WIDE_VIEWPORT });
  await guard.getByRole('tab', { name: 'Visitors', exact: true }).click();
  await getInput(guard, 'Visitor’s name').fill('Mr Chou');
  await (
    await (await server.signIn('resident')).connect()
  ).sendCommand('startCall', { target: { kind: 'guard' } });
  await pressButtons(guard, 'Answer', 'End');
  await expect(getInput(guard, 'Visitor’s name')).toHaveValue('Mr Chou');
});

test('parcels selected in two searches are handed over together', async ({ openApp, server }) => {
  const householdId = await getHouseholdId(await server.signIn('resident'));
  const { api } = await server.signIn('admin');
  const guard = await openApp('guard', { viewport: WIDE_VIEWPORT });
  for (const recipient of ['Amy', 'Ben']) {
    await api.logParcel({ householdId, kind: 'parcel', recipient });
    await getInput(guard, 'Code, unit or recipient').fill(recipient);
    await guard.getByRole('checkbox', { name: recipient }).click();
  }
  await expect(getButton(guard, 'Hand over (2)')).toBeVisible();
});
