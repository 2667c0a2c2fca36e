import { endpoints, MEMBERS, noOutputSchema, socketCommands } from '@menkou/contract';
import { ApiDevice, createUpload } from '../../dev/apiDevice';
import { SAMPLE_LOGINS } from '../../dev/sample/logins';
import { createRecords, MARKERS } from '../../dev/sample/records';
import { createRequestSamples } from '../../dev/sample/requestSamples';
import { createCommunity } from '../../server/src/workflows/operator';
import { getMemberId, ringHome } from '../support/calls';
import { MOBILE_NUMBER } from '../support/phone';
import { startTestServer } from '../support/testServer';

/** Every endpoint, photo and socket command of the contract, tried by each kind of outsider with real ids. */

const LEVELS = ['directory', 'community', 'staff', 'admins', 'home'];

/** `level` is the most private group whose records the outsider may read. */
const OUTSIDERS = [
  { name: 'signed out', roles: null },
  { name: 'a former member', roles: null, afterMoveOut: true },
  { name: 'a neighbour', roles: ['resident'], level: 'community' },
  { name: 'the next occupant', roles: ['resident'], level: 'community', afterMoveOut: true },
  { name: 'a guard', roles: ['guard'], level: 'staff' },
  { name: 'a door panel', roles: ['panel'], level: 'directory' },
  { name: "another community's admin", roles: ['admin', 'resident'] },
];

function listSecretsByLevel(ids) {
  const { displayName, phone } = SAMPLE_LOGINS.resident;
  return {
    directory: [ids.householdId, '晴川苑'],
    community: [
      MARKERS.community,
      ids.stationId,
      ids.noticeId,
      ids.scheduleId,
      ids.voteId,
      ids.merchantId,
      ids.adId,
      ids.adImageId,
    ],
    staff: [MARKERS.staff, displayName, ids.memberId, ids.parcelId, ids.parcelPhotoId],
    admins: [
      MARKERS.admins,
      phone,
      ids.issueId,
      ids.photoId,
      ids.gasPhotoId,
      ids.paidBillId,
      ids.unpaidBillId,
      ids.paymentId,
      ids.rateId,
    ],
    home: [
      MARKERS.home,
      ids.messageId,
      ids.deviceId,
      ids.callId,
      ids.legId,
      ids.unlockToken,
      '"choice":"oppose"',
      '+886912345678',
    ],
  };
}

async function signInOtherAdmin(server) {
  const phone = '+886911000001';
  createCommunity(server.getContext(), 'Other', { displayName: 'Other admin', phone, email: null });
  const admin = await server.signInByPhone(phone);
  const { id: householdId } = await admin.api.createHousehold({
    building: '',
    floor: 1,
    unit: '1',
  });
  await admin.api.updateMember({ id: await getMemberId(admin), householdId });
  return admin;
}

async function signInOutsider(server, name) {
  const signIns = {
    'a former member': () => server.signIn('housemate'),
    'a neighbour': () => server.signIn('neighbour'),
    'a guard': () => server.signIn('guard'),
    'a door panel': () => server.pairPanel(server.audioStationId),
    "another community's admin": () => signInOtherAdmin(server),
  };
  return signIns[name]
    ? (await signIns[name]()).connect()
    : new ApiDevice(server.url, { accessToken: '', refreshToken: '' });
}

/** Leaves the resident in a door call, holding an unused unlock token. */
async function createHomeActivity(server, admin, resident, panel) {
  const ids = await createRecords(admin, resident);
  await resident.api.castBallot({ id: ids.voteId, choice: 'oppose' });
  await resident.sendCommand(
    'endCall',
    await resident.sendCommand('dialOutside', { number: MOBILE_NUMBER }),
  );
  const call = await ringHome(panel, resident);
  await resident.sendCommand('answerCall', call);
  const unlock = await resident.sendCommand('prepareUnlock', { stationId: server.stationId });
  return { ...ids, ...call, ...unlock, legId: (await resident.getCall()).leg.id };
}

function createCommandSamples({ callId, legId, unlockToken, stationId, householdId }) {
  const target = { kind: 'home', householdId };
  return {
    answerCall: { callId },
    declineCall: { callId },
    endCall: { callId },
    answerOffer: { legId, sdp: 'v=0' },
    sendTone: { tone: '1' },
    unlockDoor: { unlockToken },
    prepareUnlock: { stationId },
    startCall: { target },
    ringFromDoor: { target },
    transferToGuard: {},
    dialOutside: { number: '0911999997' },
    testRing: {},
  };
}

const captureOutcome = promise =>
  promise.then(
    reply => ({ reply }),
    error => ({ error: error.toBody() }),
  );

describe.each(OUTSIDERS)('as $name', ({ name, roles, level, afterMoveOut }) => {
  let server, outsider, resident, ids, secrets;

  beforeAll(async () => {
    server = await startTestServer();
    const devices = await server.connectDevices('admin', 'resident', 'panel');
    const { api } = devices[0];
    resident = devices[1];
    outsider = await signInOutsider(server, name);
    ids = await createHomeActivity(server, ...devices);
    secrets = LEVELS.slice(LEVELS.indexOf(level) + 1).flatMap(
      hiddenLevel => listSecretsByLevel(ids)[hiddenLevel],
    );
    if (afterMoveOut) {
      await api.moveOut({ id: ids.householdId });
      await outsider.waitForClose();
      outsider.receivedEvents.length = 0;
      const { phone } = await api.createMember({
        householdId: ids.householdId,
        displayName: 'Next',
        phone: '0911000002',
      });
      outsider = roles ? await (await server.signInByPhone(phone)).connect() : outsider;
      secrets = secrets.filter(secret => secret !== ids.unpaidBillId);
    }
  });

  afterAll(() => server.stop());

  const findSecrets = value =>
    secrets.filter(secret =>
      JSON.stringify(value, (_key, item) =>
        item instanceof Uint8Array ? Buffer.from(item).toString() : item,
      ).includes(secret),
    );

  function getExpectedRefusal(access, input) {
    if (access === 'public') {
      return null;
    }
    if (!roles) {
      return 'signInRequired';
    }
    if (!roles.some(role => access.includes(role))) {
      return 'forbidden';
    }
    return findSecrets(input).length > 0 ? 'notFound' : null;
  }

  test.each(['photoId', 'gasPhotoId', 'parcelPhotoId', 'adImageId'])(
    'the photo %s',
    async photoName => {
      const input = { id: ids[photoName] };
      const { error } = await captureOutcome(outsider.api.getAttachment(input));
      expect(error?.code ?? null).toBe(getExpectedRefusal(MEMBERS, input));
    },
  );

  test.each(Object.entries(endpoints))(
    '%s',
    async (endpointName, { access, output, maxUploadBytes }) => {
      const input = createRequestSamples(ids)[endpointName];
      const file = maxUploadBytes && createUpload('unit,name,phone\nA-12F-3,Someone,0911999996');
      const { reply, error } = await captureOutcome(outsider.api[endpointName](input, { file }));
      const refusal = getExpectedRefusal(access, input);
      expect(refusal ? error?.code : null).toBe(refusal);
      expect(error?.code).not.toBe('internal');
      expect(findSecrets({ reply, error })).toEqual([]);
      // Parsing drops unknown fields, so a reply that holds more than the contract says differs.
      expect(reply).toEqual(reply && (output === noOutputSchema ? {} : output.parse(reply)));
    },
  );

  test.each(Object.entries(socketCommands))('the command %s', async (commandName, { access }) => {
    const input = createCommandSamples(ids)[commandName];
    const outcome = await captureOutcome(
      roles ? outsider.sendCommand(commandName, input) : outsider.connect(),
    );
    const refusal = getExpectedRefusal(access, input);
    // Ending a call that the device is not in succeeds and does nothing.
    const expectedCodes =
      refusal === 'notFound'
        ? [refusal, 'callOver', 'unlockExpired', ...(commandName === 'endCall' ? [undefined] : [])]
        : [refusal];
    expect(expectedCodes).toContain(refusal && outcome.error?.code);
    expect(findSecrets(outcome)).toEqual([]);
  });

  test("nothing opened the door or touched the home's call", async () => {
    expect(server.relay.requestTimesMs).toEqual([]);
    expect(afterMoveOut || (await resident.getCall()).state === 'active').toBe(true);
  });

  test('no event held a secret', () => {
    expect(findSecrets(outsider.receivedEvents)).toEqual([]);
  });
});
