import { SAMPLE_LOGINS } from '../../../dev/sample/logins';
import { findSignInCode } from '../../../dev/standIns/outbox';
import { getHouseholdId, getMemberId, ringHome } from '../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../test/support/testServer';
import { createCommunity } from './operator';

const server = setUpTestServer();
let admin, resident, householdId, residentId;

beforeEach(async () => {
  [admin, resident] = await server.connectDevices('admin', 'resident');
  [householdId, residentId] = [await getHouseholdId(resident), await getMemberId(resident)];
});

const addResident = index =>
  admin.api.createMember({
    householdId,
    displayName: `Resident ${index}`,
    phone: `091100010${index}`,
  });
const addResidents = count =>
  Promise.all(Array.from({ length: count }, (_value, index) => addResident(index)));

describe('a full household refuses', () => {
  test('a reactivated member', async () => {
    await admin.api.updateMember({ id: residentId, active: false });
    await addResidents(7);
    await expectError(admin.api.updateMember({ id: residentId, active: true }), 'householdFull');
  });

  test('a member moved from another home', async () => {
    await addResidents(6);
    await expectError(
      admin.api.updateMember({ id: await getMemberId(admin), householdId }),
      'householdFull',
    );
  });

  test('one of two simultaneous additions for its last vacancy', async () => {
    await addResidents(5);
    const results = await Promise.allSettled([addResident(8), addResident(9)]);
    expect(results.map(result => result.reason?.message).sort()).toEqual([
      'Household full (8)',
      undefined,
    ]);
  });
});

test('the voter must belong to the home', async () => {
  await expectError(
    admin.api.updateHousehold({ id: householdId, voterMemberId: await getMemberId(admin) }),
    'voterNotMember',
  );
});

test('the voter is cleared when they leave', async () => {
  await admin.api.updateMember({ id: residentId, active: false });
  expect((await admin.api.getHousehold({ id: householdId })).voterMemberId).toBeNull();
});

test.each([{ active: false }, { role: 'resident' }])(
  'the last admin cannot be changed with %j',
  async changes => {
    await expectError(
      admin.api.updateMember({ id: await getMemberId(admin), ...changes }),
      'lastAdmin',
    );
  },
);

test.each([
  ['deactivating', async () => ({ active: false })],
  ['changing the number of', async () => ({ phone: '0911222333' })],
  ['changing the role of', async () => ({ role: 'admin' })],
  ['moving', async () => ({ householdId: await getHouseholdId(admin) })],
])('%s a member ends their live call', async (_description, getChanges) => {
  const [panel] = await server.connectDevices('panel');
  await resident.sendCommand('answerCall', await ringHome(panel, resident));
  await admin.api.updateMember({ id: residentId, ...(await getChanges()) });
  await resident.waitForClose();
  expect(await panel.getCall()).toMatchObject({ state: 'ended' });
});

describe('history of a home', () => {
  beforeEach(async () => {
    const [panel] = await server.connectDevices('panel');
    await panel.sendCommand('endCall', await ringHome(panel, resident));
  });

  async function countHistory(device) {
    const pages = await Promise.all([
      device.api.listMessages({}),
      device.api.listCalls({}),
      device.api.listDoorEvents({}),
    ]);
    return pages.map(page => page.items.length);
  }

  async function deactivateEveryone() {
    for (const { id } of (await admin.api.getHousehold({ id: householdId })).members) {
      await admin.api.updateMember({ id, active: false });
    }
  }

  test.each([
    ['a move-out', () => admin.api.moveOut({ id: householdId })],
    ['its members were deactivated one by one', deactivateEveryone],
  ])('is hidden from a newcomer after %s', async (_description, emptyHome) => {
    await emptyHome();
    expect(await countHistory(await server.signInByPhone((await addResident(0)).phone))).toEqual([
      0, 0, 0,
    ]);
  });

  test('returns to a member who was deactivated by mistake', async () => {
    await deactivateEveryone();
    await admin.api.updateMember({ id: residentId, active: true });
    expect(await countHistory(await server.signIn('resident'))).toEqual([1, 1, 1]);
  });
});

test('an admin who moves out stays an admin', async () => {
  await admin.api.moveOut({ id: await getHouseholdId(admin) });
  expect((await admin.api.getIdentity({})).member).toMatchObject({ role: 'admin', home: null });
});

test('a number belongs to one community', () => {
  const createSecondCommunity = () =>
    createCommunity(server.getContext(), 'Other', { ...SAMPLE_LOGINS.guard, email: null });
  expect(createSecondCommunity).toThrow('phoneInOtherCommunity');
});

test('the change log names who changed what', async () => {
  await admin.api.updateMember({ id: residentId, displayName: '林小婷' });
  expect((await admin.api.listAuditEntries({})).items).toMatchObject([
    {
      actorName: '王淑芬',
      action: 'memberChanged',
      changes: [{ field: 'displayName', from: '林雅婷', to: '林小婷' }],
    },
  ]);
});

test('the database refuses to edit the change log', async () => {
  await addResident(0);
  expect(() => server.getContext().db.run('DELETE FROM audit_entries')).toThrow('forbidden');
});

test('a retry with the same Idempotency-Key returns the first reply', async () => {
  const createHome = () =>
    admin.api.createHousehold({ building: 'C', floor: 1, unit: '1' }, { retryKey: 'key' });
  expect(await createHome()).toEqual(await createHome());
});

test("a guard's number cannot be added under another name and e-mail address", async () => {
  const member = {
    householdId,
    phone: SAMPLE_LOGINS.guard.phone,
    displayName: 'Other',
    email: 'other@example.com',
  };
  await expectError(admin.api.createMember(member), 'phoneOfOtherPerson');
});

test('someone who moved out cannot be reactivated among the next occupants', async () => {
  await admin.api.moveOut({ id: householdId });
  await addResident(0);
  await expectError(
    admin.api.updateMember({ id: residentId, active: true }),
    'homeHasNewOccupants',
  );
});

test('a new number replaces the old one in every home of that person', async () => {
  await admin.api.createMember({
    ...SAMPLE_LOGINS.resident,
    householdId: await getHouseholdId(admin),
  });
  await admin.api.updateMember({ id: residentId, phone: '0911222333' });
  await expectError(server.publicApi.requestCode(SAMPLE_LOGINS.resident), 'notRegistered');
});

test('a code sent to a replaced e-mail address no longer works', async () => {
  const { phone, email } = SAMPLE_LOGINS.neighbour;
  const id = await getMemberId(await server.signIn('neighbour'));
  server.parts.gateways.sms = undefined;
  await server.publicApi.requestCode({ phone });
  await admin.api.updateMember({ id, email: 'new@example.com' });
  await expectError(
    server.publicApi.verifyCode({ phone, code: findSignInCode(server.outbox.sentTexts, email) }),
    'codeExpired',
  );
});

test('a sole resident who is moved by mistake and moved back keeps their inbox', async () => {
  const neighbour = await server.signIn('neighbour');
  const [id, ownHouseholdId] = [await getMemberId(neighbour), await getHouseholdId(neighbour)];
  await admin.api.sendMessage({ householdId: ownHouseholdId, title: 'Hello' });
  await admin.api.updateMember({ id, householdId });
  await admin.api.updateMember({ id, householdId: ownHouseholdId });
  expect((await neighbour.api.listMessages({})).items).toHaveLength(1);
});
