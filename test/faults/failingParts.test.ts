import { HOUR_MS, SECOND_MS } from '@menkou/contract';
import { SAMPLE_LOGINS } from '../../dev/sample/logins';
import { GATEWAY_TIMEOUT_MS } from '../../server/src/gateways/timeout';
import { getHouseholdId, getMemberId, ringHome, unlockDoor } from '../support/calls';
import { MOBILE_NUMBER, setUpPhoneService } from '../support/phone';
import { expectError, setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const { phone } = SAMPLE_LOGINS.neighbour;

const FAILURES = {
  fails: async (...args) => Promise.reject(new Error(`Refused: ${JSON.stringify(args)}`)),
  hangs: () => new Promise(() => {}),
};

describe.each(Object.entries(FAILURES))('a gateway that %s', (_description, failCall) => {
  test.each(['sms', 'mail'])(
    '%s: the code is reported as not sent, and the log holds neither number nor code',
    async gatewayName => {
      const send = jest.fn(failCall);
      Object.assign(server.parts.gateways, { sms: undefined, [gatewayName]: { send } });
      const result = expectError(server.publicApi.requestCode({ phone }), 'codeNotSent');
      await waitUntil(() => send.mock.calls.length > 0);
      expect((await fetch(`${server.url}/health`)).status).toBe(200);
      server.clock.advanceBy(GATEWAY_TIMEOUT_MS);
      await result;
      expect(JSON.parse(server.logLines.at(-1)).err.stack).not.toMatch(/\d{6}|example\.com/);
    },
  );

  test.each(['balance', 'dial'])(
    'telephony %s: the call ends with a reason and costs nothing',
    async method => {
      const [admin, resident] = await server.connectDevices('admin', 'resident');
      await setUpPhoneService(admin);
      await admin.api.topUpInCash({ id: await getMemberId(resident), amount: 10 });
      server.parts.gateways.telephony = { ...server.telephony, [method]: failCall };
      await resident.sendCommand('dialOutside', { number: MOBILE_NUMBER });
      server.clock.advanceBy(GATEWAY_TIMEOUT_MS);
      expect(await resident.getCall()).toMatchObject({ endReason: 'lineFailed' });
      expect((await resident.api.getPhoneAccount({})).balance).toBe(1000);
    },
  );

  test('fallback mail: later messages are still sent', async () => {
    const guard = await server.signIn('guard');
    const parcel = {
      householdId: await getHouseholdId(await server.signIn('neighbour')),
      kind: 'parcel',
    };
    const send = jest.fn(failCall);
    server.parts.gateways.mail = { send };
    for (let count = 0; count < 2; count++) {
      await guard.api.logParcel(parcel);
      server.clock.advanceBy(SECOND_MS);
      server.clock.advanceBy(GATEWAY_TIMEOUT_MS);
    }
    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe('with a full disk', () => {
  let panel, resident;

  /** Caps the database's size, and makes every write need more room, so SQLite reports SQLITE_FULL. */
  function fillDisk({ connection }) {
    const tableNames = connection
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
      .pluck()
      .all();
    connection.exec('CREATE TABLE filler (bytes BLOB)');
    for (const [table, operation] of tableNames.flatMap(name => [
      [name, 'INSERT'],
      [name, 'UPDATE'],
    ])) {
      connection.exec(
        `CREATE TEMP TRIGGER fill_${table}_${operation} AFTER ${operation} ON ${table} BEGIN INSERT INTO filler VALUES (zeroblob(1000000)); END`,
      );
    }
    connection.pragma('max_page_count = 1');
  }

  beforeEach(async () => {
    [panel, resident] = await server.connectDevices('panel', 'resident');
    fillDisk(server.getContext().db);
  });

  test('a write is refused with a clear message', async () => {
    await expectError(resident.api.createIssue({ category: 'other', text: 'Leak' }), 'storageFull');
  });

  test('reading goes on after the access token expires', async () => {
    server.clock.advanceBy(HOUR_MS);
    expect((await resident.api.listNotices({})).items).toEqual([]);
  });

  test('a visitor can still ring and be answered', async () => {
    await resident.sendCommand('answerCall', await ringHome(panel, resident));
    expect(await panel.getCall()).toMatchObject({ state: 'active' });
  });

  test('an unlock that cannot be recorded does not fire the relay', async () => {
    await ringHome(panel, resident);
    await expectError(unlockDoor(resident, server.stationId), 'storageFull');
    expect(server.relay.requestTimesMs).toEqual([]);
  });
});
