import { once } from 'node:events';
import { UNLOCK_WINDOW_MS } from '@menkou/contract';
import { ringHome, unlockDoor } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';
import { RELAY_TIMEOUT_MS } from '../../gateways/lockRelay';
import { MAX_DOOR_CALL_MS } from '../calls/callManager';
import { DOUBLE_TAP_WINDOW_MS } from './doorLocks';
import { UNLOCK_TOKEN_LIFETIME_MS } from './unlock.service';

const server = setUpTestServer();
let panel, resident, neighbour, guard;

beforeEach(async () => {
  [panel, resident, neighbour, guard] = await server.connectDevices(
    'panel',
    'resident',
    'neighbour',
    'guard',
  );
});

const unlockMainDoor = device => unlockDoor(device, server.stationId);
const prepareUnlock = device =>
  device.sendCommand('prepareUnlock', { stationId: server.stationId });
const listEvents = async device => (await device.api.listDoorEvents({})).items;

describe('who may unlock', () => {
  test('a home that was not rung may not', async () => {
    await ringHome(panel, resident);
    await expectError(unlockMainDoor(neighbour), 'unlockNotAllowed');
  });

  test('a home may for 60 s after its call', async () => {
    await panel.sendCommand('endCall', await ringHome(panel, resident));
    server.clock.advanceBy(UNLOCK_WINDOW_MS);
    await unlockMainDoor(resident);
    server.clock.advanceBy(1);
    await expectError(unlockMainDoor(resident), 'unlockNotAllowed');
  });

  test('a home may not once the station has rung someone else', async () => {
    await panel.sendCommand('endCall', await ringHome(panel, resident));
    await ringHome(panel, neighbour);
    await expectError(unlockMainDoor(resident), 'unlockNotAllowed');
  });

  test('a guard needs no call', async () => {
    await unlockMainDoor(guard);
    expect(server.relay.requestTimesMs).toHaveLength(1);
  });

  test('nobody may while the station is offline', async () => {
    await expectError(unlockDoor(guard, server.audioStationId), 'stationOffline');
  });
});

describe('the relay fires once', () => {
  test('for a double tap', async () => {
    await unlockMainDoor(guard);
    await unlockMainDoor(guard);
    expect(server.relay.requestTimesMs).toHaveLength(1);
  });

  test('for a replayed command', async () => {
    const token = await prepareUnlock(guard);
    await guard.sendCommand('unlockDoor', token);
    server.clock.advanceBy(DOUBLE_TAP_WINDOW_MS);
    await expectError(guard.sendCommand('unlockDoor', token), 'unlockExpired');
  });
});

test('a command that arrives late opens nothing', async () => {
  const token = await prepareUnlock(guard);
  server.clock.advanceBy(UNLOCK_TOKEN_LIFETIME_MS + 1);
  await expectError(guard.sendCommand('unlockDoor', token), 'unlockExpired');
});

test.each([500, 401, 302])(
  'a relay that replies %i is a failure and is not called again',
  async status => {
    server.relay.handleRequest = (_request, response) =>
      response.writeHead(status, { Location: server.relay.url }).end();
    await expectError(unlockMainDoor(guard), 'relayFailed');
    expect(server.relay.requestTimesMs).toHaveLength(1);
    expect(await panel.listEvents('doorOpened')).toEqual([]);
  },
);

test('the attempt is recorded before a hanging relay times out', async () => {
  server.relay.handleRequest = () => {};
  const result = expectError(unlockMainDoor(guard), 'relayFailed');
  await once(server.relay.server, 'request');
  expect(await listEvents(guard)).toMatchObject([{ outcome: 'unconfirmed' }]);
  server.clock.advanceBy(RELAY_TIMEOUT_MS);
  await result;
  expect(await listEvents(guard)).toMatchObject([{ outcome: 'failed' }]);
});

test('unlocking without answering stops the ring', async () => {
  await ringHome(panel, resident);
  await unlockMainDoor(resident);
  expect(await resident.getCall()).toMatchObject({ state: 'ended', endReason: 'doorOpened' });
});

test('door events are visible to their home and to staff only', async () => {
  await resident.sendCommand('answerCall', await ringHome(panel, resident));
  await unlockMainDoor(resident);
  const expected = [
    { type: 'unlock', actorName: '林雅婷', outcome: 'opened' },
    { type: 'answer', actorName: '林雅婷' },
    { type: 'ring', actorName: null },
  ];
  expect(await listEvents(resident)).toMatchObject(expected);
  expect(await listEvents(guard)).toMatchObject(expected);
  expect(await listEvents(neighbour)).toEqual([]);
});

test('an answered door call that nobody hangs up ends by itself', async () => {
  await resident.sendCommand('answerCall', await ringHome(panel, resident));
  server.clock.advanceBy(MAX_DOOR_CALL_MS);
  expect(await panel.getCall()).toMatchObject({ state: 'ended' });
});
