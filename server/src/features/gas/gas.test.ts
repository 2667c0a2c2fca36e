import { parseGasTenths } from '@menkou/contract';
import { getHouseholdId } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let resident;

beforeEach(async () => {
  resident = await server.signIn('resident');
  await resident.api.submitGasReading({ period: '2027-01', value: '1,234.5' });
  // 00:30 on 1 February in Taipei, and still January in UTC.
  server.clock.advanceTo('2027-01-31T16:30:00Z');
});

const submitFebruary = (value, fields) =>
  resident.api.submitGasReading({ period: '2027-02', value, ...fields });
const getCurrentReading = async () => (await resident.api.getGasStatus({})).current;

test.each([
  ['1,234.5', 12345],
  ['１２３４．５', 12345],
  ['0012', 120],
  ['7.50', 75],
  ['1234,5', null],
  ['12.34', null],
  ['-1', null],
  ['1e3', null],
  ['12345678', null],
])('%s is read as %s tenths', (text, expected) => {
  expect(parseGasTenths(text)).toBe(expected);
});

test("the period is the month in the community's zone", async () => {
  expect(await resident.api.getGasStatus({})).toEqual({
    period: '2027-02',
    current: null,
    previous: { period: '2027-01', value: 1234.5 },
  });
});

test('a period that has ended cannot be resubmitted', async () => {
  await expectError(
    resident.api.submitGasReading({ period: '2027-01', value: 1300 }),
    'periodEnded',
  );
});

test('a lower value needs the confirmation, which is recorded', async () => {
  await expectError(submitFebruary(1200), 'readingLower');
  await submitFebruary(1200, { isMeterReplaced: true });
  expect(await getCurrentReading()).toMatchObject({ isMeterReplaced: true, usage: null });
});

test("correcting this month's typo downward needs no confirmation", async () => {
  await submitFebruary(12602);
  await submitFebruary(1260.2);
  expect(await getCurrentReading()).toMatchObject({
    value: 1260.2,
    usage: 25.7,
    isMeterReplaced: false,
  });
});

test("the next occupant gets the meter's last reading and no history", async () => {
  const { api } = await server.signIn('admin');
  const householdId = await getHouseholdId(resident);
  await api.moveOut({ id: householdId });
  const newcomer = await server.signInByPhone(
    (await api.createMember({ householdId, displayName: 'New', phone: '0911000001' })).phone,
  );
  expect((await newcomer.api.getGasStatus({})).previous.value).toBe(1234.5);
  expect((await newcomer.api.listGasReadings({})).items).toEqual([]);
});

test('missing homes are paged in address order', async () => {
  const { api } = await server.signIn('admin');
  const input = { period: '2027-02', missing: true, limit: 50 };
  const first = await api.listHomeReadings(input);
  const second = await api.listHomeReadings({ ...input, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toMatchObject((await api.getDirectory({})).homes);
});

test("a value below the last occupants' reading of this month needs the confirmation", async () => {
  const { api } = await server.signIn('admin');
  const householdId = await getHouseholdId(resident);
  await submitFebruary(1300);
  await api.moveOut({ id: householdId });
  await expectError(
    api.enterGasReading({ householdId, period: '2027-02', value: 1250 }),
    'readingLower',
  );
});
