import { DAY_MS, SECOND_MS } from '@menkou/contract';
import { SAMPLE_BILLING_SETTINGS } from '../../../../dev/sample/moneyEvents';
import { getHouseholdId } from '../../../../test/support/calls';
import { commitImport, listFaults, previewImport } from '../../../../test/support/spreadsheets';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
const HEADER = 'unit,period,item,amount,due date,reference,status';
const FEE_ROW = 'A-12F-3,2027-01,管理費,2400,2027-01-31,0070010000000011,';
const BILLS = `${HEADER}\n${FEE_ROW}`;
let admin, resident;

beforeEach(async () => {
  [admin, resident] = await server.connectDevices('admin', 'resident');
  await admin.api.updateBillingSettings(SAMPLE_BILLING_SETTINGS);
  await commitImport(admin, 'bills', BILLS);
});

const listBills = async (device = resident) => (await device.api.listOwnBills({})).items;
const getBill = async () => (await listBills())[0];
const uploadPayments = (rows, input) =>
  commitImport(admin, 'payments', `銷帳編號,實繳金額,繳費日期,交易序號\n${rows}`, input);
const listProblems = async () =>
  (await admin.api.listPayments({ unsettled: true })).items.map(({ problem }) => problem).reverse();
const countPayments = async () => (await admin.api.listPayments({})).items.length;

describe('barcodes', () => {
  test('are collectable through the 60th day after the due date', async () => {
    server.clock.advanceTo('2027-04-01T15:59:59Z');
    expect((await getBill()).barcodes[0]).toBe('160401TST');
    server.clock.advanceBy(SECOND_MS);
    expect((await getBill()).barcodes).toBeNull();
  });

  test.each([{ collectionCode: '' }, { maxAmount: 2399 }])(
    'are not made with the settings %j',
    async settings => {
      await admin.api.updateBillingSettings({ ...SAMPLE_BILLING_SETTINGS, ...settings });
      expect((await getBill()).barcodes).toBeNull();
    },
  );

  describe('from the bank', () => {
    const BANK_BARCODES = ['9999996AB', '0070010000000011', '013100000002415'];
    beforeEach(() =>
      commitImport(admin, 'bills', `${HEADER},條碼一,條碼二,條碼三\n${FEE_ROW},${BANK_BARCODES}`),
    );

    test('are used as they are', async () => {
      expect((await getBill()).barcodes).toEqual(BANK_BARCODES);
    });

    test('are dropped when the amount is corrected', async () => {
      await admin.api.correctBill({ ...(await getBill()), amount: 2000 });
      expect((await getBill()).barcodes[2]).toMatch(/000002000$/);
    });

    test('may add a handling fee, which is not an overpayment', async () => {
      await uploadPayments('0070010000000011,2415,116/01/20,');
      expect(await listProblems()).toEqual([]);
    });
  });
});

describe('a bill upload', () => {
  test('in another spelling changes nothing', async () => {
    const preview = await commitImport(
      admin,
      'bills',
      '戶別;期別;金額;繳費期限;銷帳編號\nＡ棟 12樓之3;116年1月;NT$2,400;1160131;70010000000011',
    );
    expect(preview.counts).toMatchObject({ add: 0, change: 0, unchanged: 1 });
  });

  test('never makes a paid bill unpaid', async () => {
    await admin.api.payBillInCash(await getBill());
    await commitImport(admin, 'bills', `${BILLS}未繳`);
    expect(await getBill()).toMatchObject({ status: 'paid', barcodes: null });
  });

  test('does not undo a correction made by hand', async () => {
    await admin.api.correctBill({ ...(await getBill()), amount: 240 });
    await commitImport(admin, 'bills', BILLS);
    expect((await getBill()).amount).toBe(240);
  });

  test('does not overwrite a bill that has another reference', async () => {
    await commitImport(admin, 'bills', `${HEADER}\nA-12F-3,2027-01,,500,2027-01-31,2001,`);
    expect((await getBill()).amount).toBe(2400);
  });

  test('does not bring back a voided bill', async () => {
    await admin.api.voidBill({ id: (await getBill()).id, reason: 'Mistake' });
    await commitImport(admin, 'bills', BILLS);
    expect(await listBills()).toEqual([]);
  });

  test.each([
    ['Z-9F-9,2027-02,,100,2027-02-28,,', 'unknownHome'],
    ['12F-3,2027-02,,100,2027-02-28,,', 'ambiguousHome'],
    ['A3-2,2027-02,,100,2027-02-28,,', 'ambiguousHome'],
    ['A-2F-1,2027-02,,,2027-02-28,,', 'required'],
    ['A-2F-1,2027-02,,2.400,2027-02-28,,', 'invalidAmount'],
    ['A-2F-1,2027-02,,100,2027-02-28,7.001E+15,', 'shortenedNumber'],
    ['A-2F-1,2027-02,,100,2027-02-28,,繳一半', 'unknownStatus'],
    ['A-2F-1,2027-01,,100,2027-01-31,70010000000011,', 'referenceOfOtherHome'],
    [FEE_ROW, 'repeatedBill'],
  ])('reports the row %s as %s', async (row, reason) => {
    expect(listFaults(await previewImport(admin, 'bills', `${BILLS}\n${row}`))).toEqual({
      3: reason,
    });
  });
});

describe('a payment upload', () => {
  const MIXED_ROWS =
    '70010000000011,2000,116/01/18,\n70010000000011,2400,116/01/19,\n70010000000011,2400,116/01/20,\n999,100,116/01/20,';

  test('lists short, repeated and unmatched payments without blocking the exact one', async () => {
    await uploadPayments(MIXED_ROWS);
    expect(await getBill()).toMatchObject({ status: 'paid', paidOn: '2027-01-19' });
    expect(await listProblems()).toEqual(['short', 'repeated', 'unmatched']);
  });

  test.each([
    ['the same file', MIXED_ROWS, MIXED_ROWS, 4],
    ['two payers with no reference', ',100,116/01/20,', ',100,116/01/20,\n,100,116/01/20,', 2],
    [
      'one transaction without and then with its reference',
      ',100,116/01/20,T1',
      '999,100,116/01/20,T1',
      1,
    ],
    [
      'two transactions that are otherwise alike',
      '999,100,116/01/20,T1',
      '999,100,116/01/20,T2',
      2,
    ],
    [
      'one payment without and then with its transaction',
      '999,100,116/01/20,',
      '999,100,116/01/20,T1',
      1,
    ],
    ['one transaction under two dates', '999,100,116/01/20,T1', '999,100,116/01/22,T1', 1],
  ])(
    'records each payment once, given %s',
    async (_description, firstRows, secondRows, expectedCount) => {
      await uploadPayments(firstRows);
      await uploadPayments(secondRows);
      expect(await countPayments()).toBe(expectedCount);
    },
  );

  test('pays the oldest bill when a reference recurs', async () => {
    await admin.api.copyPreviousPeriod({
      period: '2027-02',
      dueDate: '2027-02-28',
      keepsReferences: true,
    });
    await uploadPayments('70010000000011,2400,116/02/02,');
    expect(await listBills()).toMatchObject([
      { period: '2027-02', status: 'unpaid' },
      { period: '2027-01', status: 'paid' },
    ]);
  });
});

test('settling a short payment can pay its bill', async () => {
  await uploadPayments('70010000000011,2000,116/01/18,');
  const [{ id }] = (await admin.api.listPayments({})).items;
  await admin.api.settlePayment({ id, note: 'Rest paid in cash', billId: (await getBill()).id });
  expect(await admin.api.getPeriodTotals({ period: '2027-01' })).toEqual({
    collected: 2400,
    outstanding: 0,
  });
});

test("undoing a bank payment puts its money on the treasurer's list", async () => {
  await uploadPayments('70010000000011,2400,116/01/19,');
  await admin.api.reopenBill({ id: (await getBill()).id, reason: 'Wrong reference' });
  expect(await listProblems()).toEqual(['reversed']);
});

test('the next occupant sees unpaid bills and no paid ones', async () => {
  const paidRow = 'A-12F-3,2026-12,管理費,2400,2026-12-31,,已繳';
  const householdId = await getHouseholdId(resident);
  await admin.api.moveOut({ id: householdId });
  const { phone } = await admin.api.createMember({
    householdId,
    displayName: 'New',
    phone: '0911000001',
  });
  await commitImport(admin, 'bills', `${HEADER}\n${paidRow}`);
  expect(await listBills(await server.signInByPhone(phone))).toMatchObject([{ status: 'unpaid' }]);
});

test('a payment that a bill upload already reported does not also pay the next bill', async () => {
  await commitImport(
    admin,
    'bills',
    `${HEADER}\nA-12F-3,2026-12,管理費,2400,2026-12-31,0070010000000011,超商繳款`,
  );
  await uploadPayments('70010000000011,2400,116/01/05,');
  expect(await getBill()).toMatchObject({ period: '2027-01', status: 'unpaid' });
});

test('an overpayment cannot also pay a second bill', async () => {
  const other = await admin.api.createBill({
    ...(await getBill()),
    item: 'Parking',
    reference: '',
  });
  await uploadPayments('70010000000011,2410,116/01/19,');
  const [{ id }] = (await admin.api.listPayments({})).items;
  await expectError(
    admin.api.settlePayment({ id, note: 'Rest', billId: other.id }),
    'paymentAlreadyApplied',
  );
});

test('undoing a payment leaves a refunded repeat settled', async () => {
  await uploadPayments('70010000000011,2400,116/01/19,\n70010000000011,2400,116/01/20,');
  await admin.api.settlePayment({
    id: (await admin.api.listPayments({})).items[0].id,
    note: 'Refunded',
  });
  await admin.api.reopenBill({ id: (await getBill()).id, reason: 'Mistake' });
  expect(await listProblems()).toEqual(['reversed']);
});

test('a bill paid before a move-out and reported after it is hidden from the next occupant', async () => {
  const householdId = await getHouseholdId(resident);
  server.clock.advanceBy(3 * DAY_MS);
  await admin.api.moveOut({ id: householdId });
  const { phone } = await admin.api.createMember({
    householdId,
    displayName: 'New',
    phone: '0911000001',
  });
  await uploadPayments('70010000000011,2400,116/01/16,');
  expect(await listBills(await server.signInByPhone(phone))).toEqual([]);
});
