import { DAY_MS, listOccurrences, MINUTE_MS, SECOND_MS } from '@menkou/contract';
import { setUpTestServer, TEST_START } from '../../../../test/support/testServer';

const server = setUpTestServer();

const MONTH_END = { frequency: 'monthly', weekdays: [], monthDay: 31, time: '09:00' };
const SATURDAYS = { frequency: 'weekly', weekdays: [6], monthDay: 1, time: '00:30' };

async function createSchedule(rule) {
  return (await server.signIn('admin')).api.createSchedule({ title: 'Recycling', rule });
}

async function countSentMessages() {
  return (await (await server.signIn('resident')).api.listMessages({ kind: 'scheduled' })).items
    .length;
}

test('day 31 falls on the last day of short months, leap years included', () => {
  const days = listOccurrences(MONTH_END, 'Asia/Taipei', Date.parse('2028-01-31T01:00Z'), 3).map(
    instant => instant.slice(0, 10),
  );
  expect(days).toEqual(['2028-02-29', '2028-03-31', '2028-04-30']);
});

test("the weekday and time are the community's, on a server in another zone", async () => {
  expect(new Date(TEST_START).getTimezoneOffset()).not.toBe(-480);
  expect((await createSchedule(SATURDAYS)).nextAt).toBe('2027-01-15T16:30:00.000Z');
});

test('nothing is sent before the time', async () => {
  server.clock.advanceTo(
    new Date(Date.parse((await createSchedule(SATURDAYS)).nextAt) - 1).toISOString(),
  );
  expect(await countSentMessages()).toBe(0);
});

test('restarts at the moment of sending send the occurrence once', async () => {
  const { nextAt } = await createSchedule(SATURDAYS);
  await server.restart(Date.parse(nextAt) - server.clock.now());
  await server.restart();
  server.clock.advanceBy(MINUTE_MS);
  expect(await countSentMessages()).toBe(1);
});

test('after three weeks of downtime one occurrence is sent', async () => {
  await createSchedule(SATURDAYS);
  await server.restart(21 * DAY_MS);
  server.clock.advanceBy(MINUTE_MS);
  expect(await countSentMessages()).toBe(1);
});

test("changing the community's zone moves the next occurrence", async () => {
  await createSchedule(SATURDAYS);
  const { api } = await server.signIn('admin');
  await api.updateCommunity({
    name: 'Moved',
    timezone: 'Asia/Tokyo',
    coordinates: '',
    buildings: [],
  });
  server.clock.advanceBy(SECOND_MS);
  expect((await api.listSchedules({})).items[0].nextAt).toBe('2027-01-15T15:30:00.000Z');
});
