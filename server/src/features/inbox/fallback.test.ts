import { MINUTE_MS, SECOND_MS } from '@menkou/contract';
import { SAMPLE_LOGINS } from '../../../../dev/sample/logins';
import { getHouseholdId } from '../../../../test/support/calls';
import { setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let guard;

beforeEach(async () => {
  guard = await server.signIn('guard');
});

/** Logs parcels for the device's home and returns what went out by e-mail and SMS. */
async function deliverParcels(device, count = 1) {
  for (let index = 0; index < count; index++) {
    await guard.api.logParcel({ householdId: await getHouseholdId(device), kind: 'parcel' });
  }
  server.clock.advanceBy(SECOND_MS);
  return listParcelTexts();
}

const listParcelTexts = () => server.outbox.sentTexts.filter(({ text }) => text.includes('parcel'));

test('a home with no connected device is told by e-mail, once across restarts', async () => {
  await deliverParcels(await server.signIn('neighbour'));
  await server.restart(MINUTE_MS);
  expect(listParcelTexts()).toMatchObject([{ channel: 'mail', to: SAMPLE_LOGINS.neighbour.email }]);
});

test('a home with a connected device is not', async () => {
  const [neighbour] = await server.connectDevices('neighbour');
  expect(await deliverParcels(neighbour)).toEqual([]);
});

test('SMS is used only once the committee turns it on', async () => {
  const resident = await server.signIn('resident');
  expect(await deliverParcels(resident)).toEqual([]);
  await (await server.signIn('admin')).api.setSmsFallback({ isOn: true });
  expect(await deliverParcels(resident)).toMatchObject([{ channel: 'sms' }, { channel: 'sms' }]);
});

test('a member gets at most 5 a day', async () => {
  expect(await deliverParcels(await server.signIn('neighbour'), 7)).toHaveLength(5);
});

test('a member who switched it off gets none', async () => {
  const neighbour = await server.signIn('neighbour');
  await neighbour.api.setOwnFallback({ isOn: false });
  expect(await deliverParcels(neighbour)).toEqual([]);
});
