import { readFileSync } from 'node:fs';
import { DAY_MS, MINUTE_MS, toLocalDay } from '@menkou/contract';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { SAMPLE_BILLING_SETTINGS } from '../../dev/sample/moneyEvents';
import { LINE_ANSWER_DELAY_MS } from '../../dev/standIns/telephony';
import { getHouseholdId, getMemberId } from '../support/calls';
import { MOBILE_NUMBER, setUpPhoneService } from '../support/phone';
import { WIDE_VIEWPORT } from './appPage';
import {
  chooseFiles,
  expect,
  getButton,
  getInput,
  getText,
  openTab,
  pressButtons,
  restartOffline,
  test,
} from './fixtures';
import { expectSound } from './media';

// Without this, the reader downloads its WebAssembly module.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

async function scanScreen(page) {
  const results = await readBarcodes(await page.screenshot(), { formats: ['Code39'] });
  return results
    .sort((a, b) => a.position.topLeft.y - b.position.topLeft.y)
    .map(result => result.text);
}

async function issueSampleBill(server) {
  const [admin, resident] = [await server.signIn('admin'), await server.signIn('resident')];
  const dueDate = toLocalDay(server.clock.now() - 3 * DAY_MS, 'Asia/Taipei');
  await admin.api.updateBillingSettings(SAMPLE_BILLING_SETTINGS);
  const bill = await admin.api.createBill({
    householdId: await getHouseholdId(resident),
    period: dueDate.slice(0, 7),
    item: 'Management fee',
    amount: 2400,
    dueDate,
    reference: '7001A00000000011',
  });
  return resident.api.getBill(bill);
}

for (const colorScheme of ['light', 'dark']) {
  test(`a bill's three barcodes scan in ${colorScheme} mode, and disappear once it is paid @check-11`, async ({
    server,
    openApp,
  }) => {
    const bill = await issueSampleBill(server);
    const page = await openApp('resident', { colorScheme });
    await pressButtons(page, 'Fees', /Management fee/);
    await expect.poll(() => scanScreen(page)).toEqual(bill.barcodes);

    await (await server.signIn('admin')).api.payBillInCash(bill);
    await expect(getText(page, 'Paid')).toBeVisible();
    expect(await scanScreen(page)).toEqual([]);
  });
}

test('offline, an overdue bill opens with its barcodes', async ({ server, openApp }) => {
  await issueSampleBill(server);
  const page = await openApp('resident');
  await restartOffline(page, '/bills');
  await pressButtons(page, 'Fees', /Management fee.*Overdue/);
  await expect(page.getByRole('img', { name: /^Barcode/ })).toHaveCount(3);
});

test('a treasurer uploads payments and settles a short one', async ({ server, openApp }) => {
  const { reference } = await issueSampleBill(server);
  const page = await openApp('admin', { viewport: WIDE_VIEWPORT });
  await openTab(page, 'Office');
  await pressButtons(page, 'Fees', 'Upload payments');
  await chooseFiles(
    page,
    'Choose a file',
    `銷帳編號,入帳,繳費日期\n${reference},"2,000",116/01/04`,
  );
  await pressButtons(page, 'Amount paid: Choose', '2. 入帳');
  await expect(getText(page, 'Rows: 1 · Total NT$2,000')).toBeVisible();
  await pressButtons(page, 'Import', 'Payments', /Short/);
  await getInput(page, 'How was it settled?').fill('Rest paid in cash');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'No payments here')).toBeVisible();
});

async function openDialer(server, openApp, amount) {
  const admin = await server.signIn('admin');
  await setUpPhoneService(admin);
  await admin.api.topUpInCash({ id: await getMemberId(await server.signIn('resident')), amount });
  const page = await openApp('resident');
  await pressButtons(page, 'Phone', ...MOBILE_NUMBER);
  await expect(getText(page, 'Taiwan mobile · NT$2.50 a minute')).toBeVisible();
  return page;
}

test('a balance below the rate blocks the call with a top-up prompt @check-8', async ({
  server,
  openApp,
}) => {
  const page = await openDialer(server, openApp, 2);
  await expect(getText(page, 'Your balance is too low — top up first')).toBeVisible();
  await expect(getButton(page, 'Call')).toHaveCount(0);
  await getButton(page, 'Top up').last().click();
  await getButton(page, 'Get a store barcode').click();
  await expect.poll(() => scanScreen(page)).toHaveLength(3);
});

test('a caller hears their echo, is warned, and is cut off when the balance ends', async ({
  server,
  openApp,
}) => {
  const page = await openDialer(server, openApp, 5);
  await getButton(page, 'Call').click();
  await expect(getText(page, 'Ringing…')).toBeVisible();
  server.clock.advanceBy(LINE_ANSWER_DELAY_MS);
  await expectSound(page);
  await getButton(page, '#').click();
  await expect.poll(() => server.telephony.receivedTones).toEqual(['#']);
  server.clock.advanceBy(MINUTE_MS + 1);
  await expect(getText(page, /balance runs out at the end of this minute/)).toBeVisible();
  server.clock.advanceBy(MINUTE_MS);
  await expect(getText(page, 'Your balance ran out')).toBeVisible();
  expect(server.telephony.countOpenLines()).toBe(0);
});

test('with no gateway the dialer says so and offers no top-up', async ({ server, openApp }) => {
  server.parts.gateways.telephony = undefined;
  const page = await openApp('resident');
  await getButton(page, 'Phone').click();
  await expect(getText(page, 'This community has no outside line')).toBeVisible();
  await expect(getButton(page, 'Top up')).toHaveCount(0);
});

test("a new bill's due date follows its period", async ({ openApp }) => {
  const page = await openApp('admin');
  await page.clock.setFixedTime('2027-01-15T00:00:00Z');
  await openTab(page, 'Office');
  await pressButtons(page, 'Fees', 'Add a bill', 'Next month');
  await expect(page.getByLabel('Due date')).toHaveValue('2027-02-28');
});
