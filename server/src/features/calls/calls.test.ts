import { RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@menkou/contract';
import { getHomeTarget } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();

const callHome = async (caller, callee) =>
  caller.sendCommand('startCall', { target: await getHomeTarget(callee) });
const callGuard = caller => caller.sendCommand('startCall', { target: { kind: 'guard' } });
const listMessageTypes = async device =>
  (await device.api.listMessages({})).items.map(({ content }) => content.type);

test('of two simultaneous answers exactly one wins', async () => {
  const [caller, ...phones] = await server.connectDevices('neighbour', 'resident', 'housemate');
  const call = await callHome(caller, phones[0]);
  await Promise.allSettled(phones.map(phone => phone.sendCommand('answerCall', call)));
  const snapshots = await Promise.all(phones.map(phone => phone.getCall()));
  expect(snapshots.map(snapshot => snapshot?.state).sort()).toEqual(['active', undefined]);
});

test.each(['guard', 'neighbour'])('a %s device that was not rung cannot answer', async login => {
  const [caller, callee, other] = await server.connectDevices('neighbour', 'resident', login);
  await expectError(other.sendCommand('answerCall', await callHome(caller, callee)), 'callOver');
});

test("a decline silences that member's devices and no others", async () => {
  const [caller, phone, tablet, housemate] = await server.connectDevices(
    'neighbour',
    'resident',
    'resident',
    'housemate',
  );
  await phone.sendCommand('declineCall', await callHome(caller, phone));
  expect(await tablet.getCall()).toBeNull();
  expect(await housemate.getCall()).toMatchObject({ state: 'ringing' });
});

test('the call is declined once every member has declined', async () => {
  const [caller, ...phones] = await server.connectDevices('neighbour', 'resident', 'housemate');
  const call = await callHome(caller, phones[0]);
  await Promise.all(phones.map(phone => phone.sendCommand('declineCall', call)));
  expect(await caller.getCall()).toMatchObject({ state: 'declined' });
});

test('a call is missed at exactly 45 s', async () => {
  const [caller] = await server.connectDevices('neighbour');
  await callGuard(caller);
  server.clock.advanceBy(RING_TIMEOUT_MS - 1);
  expect(await caller.getCall()).toMatchObject({ state: 'ringing' });
  server.clock.advanceBy(1);
  expect(await caller.getCall()).toMatchObject({ state: 'missed', endReason: 'noAnswer' });
});

test('a missed call leaves a message on both sides', async () => {
  const [caller, callee] = await server.connectDevices('neighbour', 'resident');
  await callHome(caller, callee);
  server.clock.advanceBy(RING_TIMEOUT_MS);
  expect(await listMessageTypes(caller)).toEqual(['unansweredCall']);
  expect(await listMessageTypes(callee)).toEqual(['missedCall']);
});

test('a call to the desk rings every guard', async () => {
  const [caller, ...guards] = await server.connectDevices('resident', 'guard', 'nightGuard');
  const { callId } = await callGuard(caller);
  expect(await Promise.all(guards.map(guard => guard.getCall()))).toMatchObject([
    { id: callId },
    { id: callId },
  ]);
});

test('a call to a busy desk waits, then rings when the guard is free', async () => {
  const [first, second, guard] = await server.connectDevices('resident', 'neighbour', 'guard');
  const firstCall = await callGuard(first);
  await guard.sendCommand('answerCall', firstCall);
  const { callId } = await callGuard(second);
  expect(await second.getCall()).toMatchObject({ reachability: 'waiting' });
  expect((await guard.listEvents('callState')).at(-1).waitingCalls).toMatchObject([{ id: callId }]);
  await guard.sendCommand('endCall', firstCall);
  expect(await guard.getCall()).toMatchObject({ id: callId, state: 'ringing' });
});

test('two homes dialling each other get one call', async () => {
  const [first, second] = await server.connectDevices('resident', 'neighbour');
  const results = await Promise.allSettled([callHome(first, second), callHome(second, first)]);
  expect(results.map(result => result.reason?.code).sort()).toEqual(['deviceBusy', undefined]);
});

test('a home whose devices are all talking is busy', async () => {
  const [resident, neighbour] = await server.connectDevices('resident', 'neighbour');
  await callGuard(resident);
  await expectError(callHome(neighbour, resident), 'targetBusy');
});

describe('when a talking device drops', () => {
  let resident, guard;

  beforeEach(async () => {
    [resident, guard] = await server.connectDevices('resident', 'guard');
    await guard.sendCommand('answerCall', await callGuard(resident));
    await server.dropDevice(resident);
  });

  test('the call continues if it reconnects in time', async () => {
    server.clock.advanceBy(RECONNECT_TIMEOUT_MS - 1);
    await resident.connect();
    server.clock.advanceBy(RECONNECT_TIMEOUT_MS);
    expect(await resident.getCall()).toMatchObject({ state: 'active' });
  });

  test('the call ends if it does not', async () => {
    server.clock.advanceBy(RECONNECT_TIMEOUT_MS);
    expect(await guard.getCall()).toMatchObject({ state: 'ended', endReason: 'connectionLost' });
  });
});

test('nobody is busy after a server restart', async () => {
  const [resident, guard] = await server.connectDevices('resident', 'guard');
  await guard.sendCommand('answerCall', await callGuard(resident));
  await server.restart();
  await Promise.all(
    [resident, guard].map(device => device.waitForClose().then(() => device.connect())),
  );
  const { callId } = await callGuard(resident);
  expect(await guard.getCall()).toMatchObject({ id: callId });
});

test('a neighbour cannot ring one home more than 10 times in 10 minutes', async () => {
  const [caller, callee] = await server.connectDevices('neighbour', 'resident');
  for (let count = 0; count < 10; count++) {
    await caller.sendCommand('endCall', await callHome(caller, callee));
  }
  await expectError(callHome(caller, callee), 'rateLimited');
});

test('recent calls are paged newest first', async () => {
  const [caller] = await server.connectDevices('resident');
  const callIds = [];
  for (let count = 0; count < 3; count++) {
    const call = await callGuard(caller);
    await caller.sendCommand('endCall', call);
    callIds.unshift(call.callId);
  }
  const firstPage = await caller.api.listCalls({ limit: 2 });
  const lastPage = await caller.api.listCalls({ limit: 2, cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(callIds);
  expect(lastPage.nextCursor).toBeNull();
});

test('a decline leaves the call ringing for a housemate who was woken by push', async () => {
  const [caller, resident] = await server.connectDevices('neighbour', 'resident');
  server.parts.gateways.push = { send: async () => {} };
  await (await server.signIn('housemate')).api.enablePush({});
  await resident.sendCommand('declineCall', await callHome(caller, resident));
  expect(await caller.getCall()).toMatchObject({ state: 'ringing' });
});
