import { once } from 'node:events';
import { MINUTE_MS } from '@menkou/contract';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';
import { insertCommunity } from '../households/communities.repository';
import { allowRelayOrigin, removeRelayOrigin } from './relayOrigins';

const server = setUpTestServer();
let admin, id;

beforeEach(async () => {
  admin = await server.signIn('admin');
  id = server.stationId;
});

const setRelay = fields =>
  admin.api.setRelay({
    id,
    method: 'GET',
    url: server.relay.url,
    authentication: 'basic',
    username: 'door',
    ...fields,
  });

test('a pairing code works once', async () => {
  const { code } = await admin.api.createPairingCode({ id });
  await server.publicApi.pairPanel({ code });
  await expectError(server.publicApi.pairPanel({ code }), 'wrongCode');
});

test('a pairing code expires after 10 minutes', async () => {
  const { code } = await admin.api.createPairingCode({ id });
  server.clock.advanceBy(10 * MINUTE_MS);
  await expectError(server.publicApi.pairPanel({ code }), 'wrongCode');
});

test('a revoked panel is disconnected and signed out', async () => {
  const [panel] = await server.connectDevices('panel');
  await admin.api.revokePanel({ id });
  await panel.waitForClose();
  await expectError(panel.api.getDirectory({}), 'signInRequired');
});

test('the relay password is never sent back', async () => {
  await setRelay({ password: 'open-sesame' });
  expect(
    JSON.stringify([await admin.api.getStation({ id }), await admin.api.listAuditEntries({})]),
  ).not.toContain('open-sesame');
});

test('saving a relay with an empty password keeps the stored one', async () => {
  await setRelay({ password: 'open-sesame' });
  await setRelay({ password: '' });
  const [[request]] = await Promise.all([
    once(server.relay.server, 'request'),
    admin.api.testRelay({ id }),
  ]);
  expect(request.headers.authorization).toBe(`Basic ${btoa('door:open-sesame')}`);
});

test('an address that the operator has not allowed cannot be saved', async () => {
  await expectError(setRelay({ url: `${server.url}/health` }), 'relayNotAllowed');
});

test('an address that the operator has withdrawn is not called', async () => {
  removeRelayOrigin(server.getContext().db, server.relay.origin);
  await expectError(admin.api.testRelay({ id }), 'relayNotAllowed');
});

test('an address is given to one community only', () => {
  const { db } = server.getContext();
  expect(allowRelayOrigin(db, insertCommunity(db, 'Other'), server.relay.origin)).toBe(false);
});
