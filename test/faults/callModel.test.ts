import { RECONNECT_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import fc from 'fast-check';
import { DOUBLE_TAP_WINDOW_MS } from '../../server/src/features/doors/doorLocks';
import { unlockDoor } from '../support/calls';
import { startTestServer } from '../support/testServer';

const LOGINS = ['panel', 'resident', 'resident', 'housemate', 'neighbour', 'guard', 'nightGuard'];
const ACTION_WEIGHTS = {
  ringFromDoor: 4,
  startCall: 2,
  answer: 3,
  decline: 2,
  hangUp: 1,
  drop: 1,
  reconnect: 3,
  unlock: 5,
  remove: 1,
  passTime: 3,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  deviceIndex: fc.nat(LOGINS.length - 1),
  targetIndex: fc.integer({ min: 1, max: LOGINS.length - 1 }),
  seconds: fc.constantFrom(1, 14, 16, 44, 46, 61),
});

/** Drives real devices against the real server, and predicts each unlock from the written rule. */
async function startScenario() {
  const server = await startTestServer();
  const { db } = server.getContext();
  const admin = await server.signIn('admin');
  const devices = [];
  for (const client of await server.connectDevices(...LOGINS)) {
    devices.push({
      client,
      member: (await client.api.getIdentity({})).member,
      isConnected: true,
      isRemoved: false,
    });
  }
  const [panel] = devices;
  const scenario = { server, devices, expectedPulseCount: 0 };
  const getTarget = ({ member }) =>
    member.home ? { kind: 'home', householdId: member.home.id } : { kind: 'guard' };

  /** Resolves true when the command is accepted. A refusal is fine; a server fault is not. */
  const tryCommand = (device, name, input) =>
    device.client.sendCommand(name, input).then(
      () => true,
      error => {
        expect(error.code).not.toBe('internal');
        return false;
      },
    );

  const findCallId = async device =>
    device.isConnected ? (await device.client.getCall())?.id : undefined;

  function isUnlockPermitted({ member, isConnected }) {
    const latest = db.selectFirst(
      'SELECT to_party AS "to:json", ended_at AS endedAt FROM calls WHERE from_scope_id = @id ORDER BY seq DESC',
      { id: server.stationId },
    );
    const isRecent =
      latest && (!latest.endedAt || server.clock.now() - Date.parse(latest.endedAt) <= 60_000);
    const wasHomeRung = isRecent && member?.home && latest.to.home?.id === member.home.id;
    return Boolean(isConnected && panel.isConnected && (member?.role === 'guard' || wasHomeRung));
  }

  scenario.actions = {
    ringFromDoor: (_device, target) =>
      tryCommand(panel, 'ringFromDoor', { target: getTarget(target) }),
    startCall: (device, target) => tryCommand(device, 'startCall', { target: getTarget(target) }),
    async answer(device) {
      const callId = await findCallId(device);
      const results = await Promise.all(
        devices.map(other => tryCommand(other, 'answerCall', { callId })),
      );
      expect(results.filter(Boolean).length).toBeLessThanOrEqual(1);
    },
    decline: async device =>
      tryCommand(device, 'declineCall', { callId: await findCallId(device) }),
    hangUp: async device => tryCommand(device, 'endCall', { callId: await findCallId(device) }),
    async drop(device) {
      await (device.isConnected && server.dropDevice(device.client));
      device.isConnected = false;
    },
    async reconnect() {
      for (const device of devices.filter(
        ({ isConnected, isRemoved }) => !isConnected && !isRemoved,
      )) {
        await device.client.connect();
        device.isConnected = true;
      }
    },
    async unlock(device) {
      server.clock.advanceBy(DOUBLE_TAP_WINDOW_MS);
      const isPermitted = isUnlockPermitted(device);
      const didOpen = await unlockDoor(device.client, server.stationId).then(
        () => true,
        () => false,
      );
      expect(didOpen).toBe(isPermitted);
      scenario.expectedPulseCount += Number(isPermitted);
    },
    async remove(_device, { member }) {
      await admin.api.updateMember({ id: member.id, active: false });
      for (const device of devices.filter(other => other.member?.id === member.id)) {
        await device.client.waitForClose();
        Object.assign(device, { isConnected: false, isRemoved: true });
      }
    },
    passTime: (_device, _target, seconds) => server.clock.advanceBy(seconds * SECOND_MS),
  };
  return scenario;
}

function listAnsweredCallIds({ client }) {
  const calls = client.receivedEvents.map(event => event.payload.call);
  return [
    ...new Set(
      calls
        .filter(call => call?.state === 'active' && call.direction === 'incoming')
        .map(call => call.id),
    ),
  ];
}

async function checkSteps(steps) {
  const scenario = await startScenario();
  const { server, devices, actions } = scenario;
  const idleTimerCount = server.clock.countTimers();
  try {
    for (const { action, deviceIndex, targetIndex, seconds } of steps) {
      await actions[action](devices[deviceIndex], devices[targetIndex], seconds);
    }
    await Promise.all(devices.map(device => actions.drop(device)));
    server.clock.advanceBy(RECONNECT_TIMEOUT_MS);

    const answeredCallIds = devices.flatMap(listAnsweredCallIds);
    expect(answeredCallIds).toEqual([...new Set(answeredCallIds)]);
    expect(server.getContext().db.selectAll('SELECT id FROM calls WHERE ended_at IS NULL')).toEqual(
      [],
    );
    expect(server.parts.media.openLegs.size).toBe(0);
    expect(server.clock.countTimers()).toBe(idleTimerCount);
    expect(server.relay.requestTimesMs).toHaveLength(scenario.expectedPulseCount);
  } finally {
    await server.stop();
  }
}

test('calls and doors keep their invariants under any sequence of events', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }), checkSteps),
    { seed: 9, numRuns: 30 },
  );
}, 180_000);
