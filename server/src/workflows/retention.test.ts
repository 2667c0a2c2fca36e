import { DAY_MS, HOUR_MS } from '@menkou/contract';
import { drawParcel, uploadPicture } from '../../../dev/sample/pictures';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

const countRows = table =>
  server.getContext().db.selectCount(`SELECT count(*) AS count FROM ${table}`);

test.each([
  ['sign_in_codes', 1],
  ['attachment_contents', 1],
  ['idempotency_keys', 7],
  ['devices', 180],
])('%s is cleared after %i days', async (table, dayCount) => {
  const resident = await server.signIn('resident');
  await uploadPicture(resident, drawParcel());
  await resident.api.createIssue({ category: 'other', text: 'No photo' }, { retryKey: 'key' });
  server.clock.advanceBy(dayCount * DAY_MS - HOUR_MS);
  expect(countRows(table)).toBe(1);
  server.clock.advanceBy(2 * HOUR_MS);
  expect(countRows(table)).toBe(0);
});

test('a photo that a record uses is kept', async () => {
  const resident = await server.signIn('resident');
  await resident.api.createIssue({
    category: 'other',
    text: 'Leak',
    photoIds: [await uploadPicture(resident, drawParcel())],
  });
  server.clock.advanceBy(400 * DAY_MS);
  expect(countRows('attachment_contents')).toBe(1);
});

test('a panel that stays connected keeps its session', async () => {
  await server.connectDevices('panel');
  server.clock.advanceBy(400 * DAY_MS);
  expect(countRows('devices')).toBe(1);
});
