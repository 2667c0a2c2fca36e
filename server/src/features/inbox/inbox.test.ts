import { getHouseholdId, getMemberId } from '../../../../test/support/calls';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
let guard, resident, housemate;

beforeEach(async () => {
  [guard, resident, housemate] = await server.connectDevices('guard', 'resident', 'housemate');
});

const writeToHome = async fields =>
  guard.api.sendMessage({ householdId: await getHouseholdId(resident), title: 'Hello', ...fields });
const countUnread = async device => (await device.api.getUnreadCounts({})).personal;

test('each member has their own read state', async () => {
  await resident.api.markMessageRead(await writeToHome());
  expect([await countUnread(resident), await countUnread(housemate)]).toEqual([0, 1]);
});

test('reading one message leaves older and newer ones unread', async () => {
  const messages = [await writeToHome(), await writeToHome(), await writeToHome()];
  await resident.api.markMessageRead(messages[1]);
  expect((await resident.api.listMessages({})).items.map(({ read }) => read)).toEqual([
    false,
    true,
    false,
  ]);
});

test('a message to one member is hidden from their housemates', async () => {
  const message = await writeToHome({ memberId: await getMemberId(resident) });
  await expectError(housemate.api.getMessage(message), 'notFound');
  expect(await housemate.listEvents('notification')).toEqual([]);
});

test('push goes only to devices that have a token and no socket', async () => {
  const send = jest.fn();
  server.parts.gateways.push = { send };
  await resident.api.enablePush({});
  const { pushToken } = await housemate.api.enablePush({});
  await server.dropDevice(housemate);
  await writeToHome();
  expect(send.mock.calls).toMatchObject([[pushToken, { type: 'notification' }]]);
});
