import { RING_TIMEOUT_MS, TEST_RING_DELAY_MS } from '@menkou/contract';
import {
  confirmDialog,
  expect,
  getButton,
  getInput,
  getText,
  openTab,
  pressButtons,
  ringSampleHome,
  test,
} from './fixtures';
import {
  countLiveCaptureTracks,
  expectSilence,
  expectSound,
  expectVideo,
  readInboundStatistic,
} from './media';

async function startNeighbourCall(openApp) {
  const [caller, callee] = await Promise.all([openApp('neighbour'), openApp('resident')]);
  await openTab(caller, 'Intercom');
  await getInput(caller, /Search/).fill('a棟12樓之3');
  await getButton(caller, 'A 12F-3').click();
  await expect(callee.getByRole('heading', { name: 'B 5F-1' })).toBeVisible();
  await getButton(callee, 'Answer').click();
  await Promise.all([expectSound(caller), expectSound(callee)]);
  return { caller, callee };
}

test('a resident answers the door, talks and unlocks @check-6', async ({ openApp, server }) => {
  const [panel, resident, housemate] = await Promise.all(
    ['panel', 'resident', 'housemate'].map(login => openApp(login)),
  );
  await ringSampleHome(panel);
  await expect(getButton(housemate, 'Answer')).toBeVisible();
  await getButton(resident, 'Answer').click();
  await expect(getButton(housemate, 'Answer')).toHaveCount(0);
  await Promise.all([expectSound(resident), expectSound(panel)]);

  await getButton(resident, 'Unlock').click();
  expect(server.relay.requestTimesMs).toHaveLength(0);
  await confirmDialog(resident, 'Unlock');
  await expect(getText(panel, 'Door is open')).toBeVisible();
  expect(server.relay.requestTimesMs).toHaveLength(1);

  await getButton(housemate, 'Doors').click();
  await expect(getText(housemate, 'Unlocked by 林雅婷')).toBeVisible();
});

test('before Answer both phones decode video, and no sound or microphone is open', async ({
  openApp,
}) => {
  const [panel, ...phones] = await Promise.all(
    ['panel', 'resident', 'housemate'].map(login => openApp(login)),
  );
  await ringSampleHome(panel);
  for (const phone of phones) {
    await expectVideo(phone);
    expect(await countLiveCaptureTracks(phone)).toBe(0);
    expect(await readInboundStatistic(phone, 'audio', 'packetsReceived')).toBe(0);
  }
  expect(await readInboundStatistic(panel, 'audio', 'packetsReceived')).toBe(0);
});

test('a phone that connects mid-ring shows the visitor', async ({ openApp }) => {
  const [panel, housemate] = await Promise.all([openApp('panel'), openApp('housemate')]);
  await ringSampleHome(panel);
  await expectVideo(housemate);
  await expectVideo(await openApp('resident'));
});

test('an unanswered call to the guard shows "No answer" and a message @check-7', async ({
  openApp,
  server,
}) => {
  const [resident, guard] = await Promise.all([openApp('resident'), openApp('guard')]);
  await getButton(resident, 'Call the guard').click();
  await expect(getButton(guard, 'Answer')).toBeVisible();
  server.clock.advanceBy(RING_TIMEOUT_MS);
  await expect(getText(resident, 'No answer')).toBeVisible();
  await getButton(resident, 'Close').click();
  await openTab(resident, 'Inbox');
  await expect(getText(resident, 'Missed call: no answer from Guard desk')).toBeVisible();
});

test('mute silences the other end until it is turned off', async ({ openApp }) => {
  const { caller, callee } = await startNeighbourCall(openApp);
  await callee.getByRole('switch', { name: 'Mute' }).click();
  await expectSilence(caller);
  await callee.getByRole('switch', { name: 'Mute' }).click();
  await expectSound(caller);
});

test('ending a call closes both microphones', async ({ openApp }) => {
  const { caller, callee } = await startNeighbourCall(openApp);
  await getButton(caller, 'End').click();
  await expect.poll(() => countLiveCaptureTracks(caller)).toBe(0);
  await expect.poll(() => countLiveCaptureTracks(callee)).toBe(0);
});

test('a call continues after the network drops and returns', async ({ openApp }) => {
  const { caller, callee } = await startNeighbourCall(openApp);
  await callee.context().setOffline(true);
  await expect(getText(callee, 'Reconnecting…')).toBeVisible();
  await callee.context().setOffline(false);
  await callee.waitForFunction(() => window.peerConnections.length > 1);
  await Promise.all([expectSound(caller), expectSound(callee)]);
});

test('the server replaces a leg that goes silent', async ({ openApp }) => {
  const { caller, callee } = await startNeighbourCall(openApp);
  await callee.evaluate(() => window.peerConnections[0].getSenders()[0].replaceTrack(null));
  await callee.waitForFunction(() => window.peerConnections.length > 1);
  await Promise.all([expectSound(caller), expectSound(callee)]);
});

test('with the microphone denied, a resident still sees the visitor and unlocks', async ({
  openApp,
}) => {
  const [panel, resident] = await Promise.all([
    openApp('panel'),
    openApp('resident', { permissions: [] }),
  ]);
  await ringSampleHome(panel);
  await getButton(resident, 'Answer').click();
  await expect(getText(resident, /Microphone access is off/)).toBeVisible();
  await expectVideo(resident);
  await getButton(resident, 'Unlock').click();
  await confirmDialog(resident, 'Unlock');
  await expect(getText(panel, 'Door is open')).toBeVisible();
});

test('with the microphone denied, no call is placed', async ({ openApp, server }) => {
  const resident = await openApp('resident', { permissions: [] });
  await getButton(resident, 'Call the guard').click();
  await expect(getText(resident, /Microphone access is off/)).toBeVisible();
  expect((await (await server.signIn('guard')).api.listCalls({})).items).toEqual([]);
});

test('Unlock is disabled when the station goes offline', async ({ openApp }) => {
  const [panel, resident] = await Promise.all([openApp('panel'), openApp('resident')]);
  await ringSampleHome(panel);
  await expect(getButton(resident, 'Unlock')).toBeEnabled();
  await panel.close();
  await expect(getText(resident, 'Door station offline')).toBeVisible();
  await expect(getButton(resident, 'Unlock')).toBeDisabled();
});

test('a test ring rings this device and echoes its microphone', async ({ openApp, server }) => {
  const page = await openApp('resident');
  await openTab(page, 'Account');
  await pressButtons(page, 'Will my phone ring?', 'Test ring');
  await expect(getText(page, 'This device rings in 5 seconds')).toBeVisible();
  server.clock.advanceBy(TEST_RING_DELAY_MS);
  await getButton(page, 'Answer').click();
  await expectSound(page);
});

test('a resident can still unlock after the visitor hangs up', async ({ openApp, server }) => {
  const [panel, resident] = await Promise.all([openApp('panel'), openApp('resident')]);
  await ringSampleHome(panel);
  await pressButtons(resident, 'Answer');
  await pressButtons(panel, 'End');
  await expect(getText(resident, 'Call ended')).toBeVisible();
  await pressButtons(resident, 'Unlock');
  await confirmDialog(resident, 'Unlock');
  await expect.poll(() => server.relay.requestTimesMs).toHaveLength(1);
});
