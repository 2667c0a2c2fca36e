import { drawParcel, uploadPicture } from '../../../../dev/sample/pictures';
import { getHouseholdId } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let guard, resident, neighbour;

beforeEach(async () => {
  [guard, resident, neighbour] = await server.connectDevices('guard', 'resident', 'neighbour');
});

const logParcelFor = async (device, fields) =>
  guard.api.logParcel({ householdId: await getHouseholdId(device), kind: 'parcel', ...fields });
const handOver = (...parcels) =>
  guard.api.handOverParcels({ parcelIds: parcels.map(({ id }) => id), collectedBy: '陳柏翰' });
const listParcelMessages = async device =>
  (await device.api.listMessages({ kind: 'parcel' })).items;

test('a new parcel takes the lowest free shelf number', async () => {
  const parcels = [
    await logParcelFor(resident),
    await logParcelFor(resident),
    await logParcelFor(resident),
  ];
  await handOver(parcels[1]);
  expect((await logParcelFor(neighbour)).shelfNumber).toBe(2);
});

test("one pickup code finds all of a home's parcels and no others", async () => {
  const [first, second] = [
    await logParcelFor(resident),
    await logParcelFor(resident),
    await logParcelFor(neighbour),
  ];
  expect((await guard.api.listWaitingParcels({ query: first.pickupCode })).items).toEqual([
    second,
    first,
  ]);
});

test('a handover that includes a collected parcel changes nothing', async () => {
  const [waiting, collected] = [await logParcelFor(resident), await logParcelFor(resident)];
  await handOver(collected);
  await expectError(handOver(waiting, collected), 'parcelCollected');
  expect((await guard.api.getParcel({ id: waiting.id })).status).toBe('waiting');
});

test('correcting the unit moves the message and the photo to the right home', async () => {
  const { id, photoId } = await logParcelFor(neighbour, {
    photoId: await uploadPicture(guard, drawParcel()),
  });
  await guard.api.correctParcelHome({ id, householdId: await getHouseholdId(resident) });
  expect(await listParcelMessages(neighbour)).toEqual([]);
  await expectError(neighbour.api.getAttachment({ id: photoId }), 'notFound');
  expect(await listParcelMessages(resident)).toHaveLength(1);
  expect((await resident.api.getAttachment({ id: photoId })).mediaType).toBe('image/jpeg');
});

test("the log's day is the community's", async () => {
  server.clock.advanceTo('2027-01-15T16:30:00Z');
  await guard.api.logVisitor({ householdId: await getHouseholdId(resident), name: 'Late guest' });
  expect((await guard.api.listVisitors({ day: '2027-01-15' })).items).toHaveLength(0);
  expect((await guard.api.listVisitors({ day: '2027-01-16' })).items).toHaveLength(1);
});
