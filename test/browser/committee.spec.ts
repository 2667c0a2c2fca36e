import { DAY_MS, MAX_UPLOAD_BYTES, MINUTE_MS } from '@menkou/contract';
import { drawCeilingStain } from '../../dev/sample/pictures';
import { getTimestamp } from '../../server/src/clock';
import {
  chooseFiles,
  confirmDialog,
  expect,
  getButton,
  getInput,
  getText,
  pressButtons,
  restartOffline,
  test,
} from './fixtures';

async function openNewVote(server, openApp, login) {
  const admin = await server.signIn('admin');
  const { id } = await admin.api.createVote({
    title: 'New lift',
    body: 'Replace the lift?',
    opensAt: getTimestamp(server.clock),
    closesAt: getTimestamp(server.clock, MINUTE_MS),
  });
  const page = await openApp(login);
  await getButton(page, /New lift/).click();
  return { page, getTally: async () => (await admin.api.getVote({ id })).tally };
}

test('a member who is not the voter sees disabled buttons and the voter’s name @check-3', async ({
  server,
  openApp,
}) => {
  const { page } = await openNewVote(server, openApp, 'housemate');
  await expect(getText(page, "Your household's voter is 林雅婷")).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await expect(getButton(page, 'Oppose')).toBeDisabled();
});

test('Approve and then Oppose leave one ballot, for oppose @check-4', async ({
  server,
  openApp,
}) => {
  const { page, getTally } = await openNewVote(server, openApp, 'resident');
  await pressButtons(page, 'Approve', 'Oppose');
  await expect(getText(page, 'Your home’s choice: Oppose')).toBeVisible();
  expect(await getTally()).toEqual({ approve: 0, oppose: 1, noBallot: 87 });
});

test('a choice that arrives after the deadline is rejected and the tallies are shown @check-5', async ({
  server,
  openApp,
}) => {
  const { page } = await openNewVote(server, openApp, 'resident');
  await page.route('**/ballot', route => {
    server.clock.advanceBy(MINUTE_MS);
    return route.continue();
  });
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'This vote has closed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'No ballot 88' })).toBeVisible();
});

test('an open vote turns to its result at the deadline by itself', async ({ server, openApp }) => {
  const { page } = await openNewVote(server, openApp, 'resident');
  await expect(getButton(page, 'Approve')).toBeEnabled();
  server.clock.advanceBy(MINUTE_MS);
  await expect(getText(page, '0 of 88 homes voted (0%)')).toBeVisible();
});

test('offline, a vote opens with its buttons disabled and the reason', async ({
  server,
  openApp,
}) => {
  const { page } = await openNewVote(server, openApp, 'resident');
  await restartOffline(page, '/votes', '/home');
  await getButton(page, /New lift/).click();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await expect(getText(page, 'Not available while offline')).toBeVisible();
});

test('a reading below the previous one asks about a replaced meter @check-9', async ({
  server,
  openApp,
}) => {
  const { api } = await server.signIn('resident');
  await api.submitGasReading({ period: (await api.getGasStatus({})).period, value: 1234.5 });
  server.clock.advanceBy(31 * DAY_MS);
  const page = await openApp('resident');
  await getButton(page, 'Gas reading').click();
  await getInput(page, 'Meter reading').fill('1200.0');
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Meter replaced?')).toBeVisible();
  await confirmDialog(page, 'Yes, it was replaced');
  await expect(getText(page, 'Submitted')).toBeVisible();
});

async function writeIssue(openApp, ...photos) {
  const page = await openApp('resident');
  await pressButtons(page, 'Issues', 'Report a problem');
  await getInput(page, /What is wrong/).fill('Ceiling leak');
  await chooseFiles(page, 'Add a photo', ...photos);
  return page;
}

test('of four photos three are accepted, with a notice @check-12', async ({ openApp }) => {
  const page = await writeIssue(openApp, ...Array(4).fill(await drawCeilingStain()));
  await expect(getText(page, /Only 3 photos can be attached/)).toBeVisible();
  await pressButtons(page, 'Send', /Ceiling leak/);
  await expect(getButton(page, 'Photo').locator('img')).toHaveCount(3);
});

test('a photo over 5 MB is left out with a notice', async ({ openApp }) => {
  const page = await writeIssue(openApp, Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  await expect(getText(page, 'A file larger than 5 MB was left out.')).toBeVisible();
});

test('retrying after a lost reply makes no duplicate', async ({ server, openApp }) => {
  const page = await writeIssue(openApp, await drawCeilingStain());
  await page.route(
    url => url.pathname === '/issues' && !url.search,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pressButtons(page, 'Send', 'Try again');
  await expect(getText(page, 'Sent')).toBeVisible();
  expect((await (await server.signIn('admin')).api.listIssueQueue({})).items).toHaveLength(1);
});

test('leaving a typed gas reading asks first', async ({ openApp }) => {
  const page = await openApp('resident');
  await getButton(page, 'Gas reading').click();
  await getInput(page, 'Meter reading').fill('12');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Discard what you typed?')).toBeVisible();
});

test('a reply goes to the issue of the notification that was tapped last', async ({
  openApp,
  server,
}) => {
  const page = await openApp('admin');
  await page.evaluate(
    'shown = []; Notification = class extends Notification { index = shown.push(this) }',
  );
  const { api } = await server.signIn('resident');
  const texts = ['Leaking pipe', 'Loud music'];
  const { id } = await api.createIssue({ category: 'water', text: texts[0] });
  await api.createIssue({ category: 'noise', text: texts[1] });
  await expect.poll(() => page.evaluate('shown.length')).toBe(2);
  for (const index of [0, 1, 0]) {
    await page.evaluate(`shown[${index}].onclick()`);
    await expect(getText(page, texts[index])).toBeVisible();
  }
  await getInput(page, 'Reply').fill('A plumber is coming');
  await getButton(page, 'Send').click();
  await expect.poll(async () => (await api.getIssue({ id })).replies).toHaveLength(1);
});
