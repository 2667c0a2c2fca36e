import { HOUR_MS, RECONNECT_TIMEOUT_MS } from '@menkou/contract';
import { createMemoryPlatform } from '../../test/support/memoryPlatform';
import { createCallEvent, createScriptedSocket } from '../../test/support/scriptedSocket';
import { expectError, setUpTestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { MenkouApp } from './menkouApp';

/** The app with no screen mounted, against the real server and the scripted socket. */

const server = setUpTestServer();
let socket, platform, app, resident;

async function startApp(changes = {}) {
  socket = createScriptedSocket();
  resident = await server.signIn('resident');
  platform = { ...createMemoryPlatform(server.url, resident.initialTokens, socket), ...changes };
  app = new MenkouApp(platform);
  await app.start();
  return app.store.getState().session;
}

afterEach(() => app.store.getState().session?.dispose());

const listSystemPhases = () =>
  platform.systemCalls.setCall.mock.calls.map(([call]) => call?.phase ?? null);
const pressSystemButton = (action, callId) =>
  platform.systemCalls.subscribeToActions.mock.calls[0][0](action, callId);

describe('calls', () => {
  beforeEach(() => startApp());

  test('a ring reaches the system, and a cancel stops it', () => {
    socket.playEvents(
      createCallEvent(),
      createCallEvent({ state: 'missed', endReason: 'cancelled' }),
    );
    expect(listSystemPhases()).toEqual(['ringing', null]);
    expect(platform.callAudio.setMode.mock.calls).toEqual([['ringtone'], ['idle']]);
  });

  test('a ring that began while disconnected rings after the reconnect', async () => {
    socket.dropConnection(createCallEvent());
    await waitUntil(() => listSystemPhases().length > 0);
    expect(listSystemPhases()).toEqual(['ringing']);
  });

  test('a ring stops when the connection drops, since its end could not be heard of', () => {
    socket.playEvents(createCallEvent());
    socket.dropConnection();
    expect(listSystemPhases()).toEqual(['ringing', null]);
  });

  test('the audio offer and the microphone wait for Answer', async () => {
    socket.playEvents(createCallEvent());
    await waitUntil(() => socket.sentCommands.length > 0);
    expect(platform.appliedOffers).toEqual(['video offer']);
    expect(platform.webRtc.openMicrophone).not.toHaveBeenCalled();
    pressSystemButton('answer', 'call-1');
    await waitUntil(() => platform.appliedOffers.includes('audio offer'));
    expect(platform.webRtc.openMicrophone).toHaveBeenCalledTimes(1);
  });

  test('a tap meant for End does not decline the next caller', () => {
    const { call } = app.store.getState().session;
    const frozenTime = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    socket.playEvents(createCallEvent({ state: 'active' }), createCallEvent({ id: 'call-2' }));
    call.declineCall();
    frozenTime.mockRestore();
    expect(call.store.getState().call.id).toBe('call-2');
  });

  test('a failed Call again keeps the ended call, whose screen shows the error', async () => {
    const { call } = app.store.getState().session;
    socket.playEvents(
      createCallEvent({ direction: 'outgoing', state: 'missed', endReason: 'noAnswer' }),
    );
    platform.webRtc.openMicrophone.mockRejectedValue(new Error('denied'));
    await expectError(call.startCall({ kind: 'guard' }), 'microphoneDenied');
    expect(call.store.getState().call.id).toBe('call-1');
  });

  test('a door call is answered on the speaker', () => {
    socket.playEvents(createCallEvent());
    pressSystemButton('answer', 'call-1');
    expect(platform.callAudio.setSpeakerOn.mock.calls).toEqual([[true]]);
  });

  test("an earlier ring's Answer button does not answer the next call", () => {
    socket.playEvents(createCallEvent({ id: 'call-2' }));
    pressSystemButton('answer', 'call-1');
    expect(listSystemPhases()).toEqual(['ringing']);
  });

  test('a call that was ended while disconnected is ended on the server after the reconnect', async () => {
    const activeCall = createCallEvent({ state: 'active', leg: null });
    socket.playEvents(activeCall);
    socket.dropConnection(activeCall);
    app.store.getState().session.call.endCall();
    await waitUntil(() => socket.sentCommands.length > 0);
    expect(socket.sentCommands).toEqual([['endCall', { callId: 'call-1' }]]);
  });

  test('an active call ends on the device when the connection does not return', () => {
    jest.useFakeTimers();
    socket.playEvents(createCallEvent({ state: 'active', leg: null }));
    socket.dropConnection();
    platform.openSocket = () => ({ close() {} });
    jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS);
    jest.useRealTimers();
    expect(listSystemPhases()).toEqual(['inProgress', null]);
  });
});

test('a command sent while disconnected is refused, and not sent later', async () => {
  const { connection } = await startApp();
  socket.dropConnection();
  await expectError(connection.sendCommand('prepareUnlock', { stationId: 'station-1' }), 'offline');
  await waitUntil(() => connection.store.getState().status === 'online');
  expect(socket.sentCommands).toEqual([]);
});

test('a notification that comes by socket and by push is shown once', async () => {
  const push = { register: async () => {}, onMessage: jest.fn() };
  await startApp({ push });
  const notification = {
    id: 'message-1',
    target: 'message',
    content: { type: 'text', title: 'Hello', body: '' },
  };
  socket.playEvents(['notification', notification]);
  push.onMessage.mock.calls[0][0]({ type: 'notification', notification });
  expect(platform.notifier.showNotification).toHaveBeenCalledTimes(1);
});

test('requests in parallel with an expired access token all succeed', async () => {
  const { services } = await startApp();
  server.clock.advanceBy(HOUR_MS);
  expect(await Promise.all([1, 2, 3].map(() => services.account.listDevices({})))).toHaveLength(3);
});

test('signing out stops the standby service', async () => {
  await startApp();
  await app.signOut();
  expect(platform.systemCalls.setStandby.mock.calls).toEqual([['Ready to ring'], [null]]);
});
