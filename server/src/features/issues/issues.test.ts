import { drawParcel, uploadPicture } from '../../../../dev/sample/pictures';
import { expectError, setUpTestServer } from '../../../../test/support/testServer';

const server = setUpTestServer();
const REPORT = { category: 'water', text: 'A leak' };

test("an issue goes open, replied, closed, and a resident's reply opens it again", async () => {
  const [resident, admin] = await server.connectDevices('resident', 'admin');
  const { id } = await resident.api.createIssue(REPORT);
  const statuses = [];
  for (const runStep of [admin.api.replyToIssue, admin.api.closeIssue, resident.api.replyToIssue]) {
    await runStep({ id, text: 'Reply' });
    statuses.push((await resident.api.getIssue({ id })).status);
  }
  expect(statuses).toEqual(['replied', 'closed', 'open']);
});

test('the server refuses a fourth photo', async () => {
  const resident = await server.signIn('resident');
  const photoIds = await Promise.all([1, 2, 3, 4].map(() => uploadPicture(resident, drawParcel())));
  await expectError(resident.api.createIssue({ ...REPORT, photoIds }), 'invalidInput');
});

test('the queue filters by status and category', async () => {
  const [resident, admin] = await server.connectDevices('resident', 'admin');
  const expected = await resident.api.createIssue(REPORT);
  await resident.api.createIssue({ ...REPORT, category: 'noise' });
  await admin.api.closeIssue(await resident.api.createIssue(REPORT));
  expect(
    (await admin.api.listIssueQueue({ status: 'open', category: 'water' })).items,
  ).toMatchObject([expected]);
});
