import { MINUTE_MS, RECONNECT_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import fc from 'fast-check';
import { BUSY_NUMBER, LINE_ANSWER_DELAY_MS } from '../../../../dev/standIns/telephony';
import { getMemberId } from '../../../../test/support/calls';
import {
  MOBILE_CENTS_PER_MIN,
  MOBILE_NUMBER,
  setUpPhoneService,
} from '../../../../test/support/phone';
import { commitImport } from '../../../../test/support/spreadsheets';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let admin, resident, id;

beforeEach(async () => {
  [admin, resident] = await server.connectDevices('admin', 'resident');
  id = await getMemberId(resident);
  await setUpPhoneService(admin);
  await admin.api.topUpInCash({ id, amount: 6 });
});

const dialNumber = (number = MOBILE_NUMBER, device = resident) =>
  device.sendCommand('dialOutside', { number });
const getBalance = async () => (await resident.api.getPhoneAccount({})).balance;

async function startAnsweredCall() {
  const call = await dialNumber();
  server.clock.advanceBy(LINE_ANSWER_DELAY_MS);
  return call;
}

test.each([
  ['0912-345-678', 250],
  ['(02) 2345 6789', 60],
  ['＋886912345678', 250],
])('%s costs %i cents a minute', async (number, centsPerMin) => {
  expect(await resident.api.getPhoneQuote({ number })).toMatchObject({ centsPerMin });
});

test.each([
  ['0204123456', 'premiumNumber'],
  ['00281312345678', 'noRate'],
  ['87654321', 'invalidNumber'],
  ['119', 'invalidNumber'],
])('dialling %s is refused as %s', async (number, code) => {
  await expectError(dialNumber(number), code);
});

test.each([
  [1, 250],
  [60, 250],
  [61, 500],
])('a call of %i s costs %i cents', async (seconds, cost) => {
  const call = await startAnsweredCall();
  server.clock.advanceBy(seconds * SECOND_MS);
  await resident.sendCommand('endCall', call);
  expect((await resident.api.listPhoneCalls({})).items).toMatchObject([{ seconds, cost }]);
  expect(await getBalance()).toBe(600 - cost);
});

test('a busy number is free', async () => {
  await dialNumber(BUSY_NUMBER);
  server.clock.advanceBy(LINE_ANSWER_DELAY_MS);
  expect(await resident.getCall()).toMatchObject({ endReason: 'busy' });
  expect(await getBalance()).toBe(600);
});

test('a member cannot dial from a second device during a call', async () => {
  await dialNumber();
  const [tablet] = await server.connectDevices('resident');
  await expectError(dialNumber(MOBILE_NUMBER, tablet), 'alreadyOnCall');
});

test('the line of a caller who vanishes is hung up', async () => {
  await startAnsweredCall();
  await server.dropDevice(resident);
  server.clock.advanceBy(RECONNECT_TIMEOUT_MS);
  expect(server.telephony.countOpenLines()).toBe(0);
});

test("an outside call is not in the home's shared history", async () => {
  await resident.sendCommand('endCall', await startAnsweredCall());
  expect((await resident.api.listCalls({})).items).toEqual([]);
});

test("a former member's balance is listed until it is refunded", async () => {
  await admin.api.updateMember({ id, active: false });
  const [account] = (await admin.api.listPhoneBalances({})).items;
  expect(account).toMatchObject({ id, active: false, balance: 600 });
  await admin.api.refundPhoneBalance(account);
  expect((await admin.api.listPhoneBalances({})).items).toEqual([]);
});

test('any sequence of calls, top-ups and restarts leaves the expected balance', async () => {
  let expectedBalance = 600;
  const steps = {
    async topUpInCash(amount) {
      await admin.api.topUpInCash({ id, amount });
      expectedBalance += amount * 100;
    },
    async topUpAtStore(amount) {
      const { barcodes } = await resident.api.createTopUp({ amount });
      const file = `reference,amount paid,paid on\n${barcodes[1]},${amount},2027-01-15\n${barcodes[1]},${amount},2027-01-16`;
      await commitImport(admin, 'payments', file);
      await commitImport(admin, 'payments', file);
      expectedBalance += 2 * amount * 100;
    },
    async placeCall(_amount, seconds, endsByRestart) {
      const affordableMinutes = Math.floor(expectedBalance / MOBILE_CENTS_PER_MIN);
      if (affordableMinutes === 0) {
        return expectError(dialNumber(), 'balanceTooLow');
      }
      const call = await startAnsweredCall();
      server.clock.advanceBy(seconds * SECOND_MS);
      await (endsByRestart
        ? server
            .restart()
            .then(() => resident.waitForClose())
            .then(() => resident.connect())
        : resident.sendCommand('endCall', call));
      expectedBalance -=
        Math.min(Math.ceil(seconds / 60), affordableMinutes) * MOBILE_CENTS_PER_MIN;
    },
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom('topUpInCash', 'topUpAtStore', 'placeCall', 'placeCall'),
    fc.integer({ min: 1, max: 6 }),
    fc.integer({ min: 1, max: 400 }),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(stepArbitrary, async ([name, ...args]) => {
      server.clock.advanceBy(10 * MINUTE_MS);
      await steps[name](...args);
      expect(await getBalance()).toBe(expectedBalance);
      expect(
        server.getContext().db.selectCount('SELECT sum(cents) AS count FROM phone_ledger'),
      ).toBe(expectedBalance);
    }),
    { seed: 6, numRuns: 120, endOnFailure: true },
  );
});
