import { addDays, DAY_MS, HOUR_MS, toInstant, toLocalDay } from '@menkou/contract';
import { listGasEvents, listIssueEvents, listVoteEvents } from './committeeEvents';
import { SAMPLE_BUILDINGS } from './community';
import { listDeskEvents, listNoticeEvents } from './everydayEvents';
import { listIntercomEvents } from './intercomEvents';
import type { LoginName } from './logins';
import { listBillEvents, listPhoneEvents } from './moneyEvents';
import { listNearbyEvents } from './nearbyEvents';
import { startSampleServer, type SampleServer, type SampleServerOptions } from './sampleServer';
import type { SampleActors, SampleEvent } from './timeline';

const TIME_ZONE = 'Asia/Taipei';
const HISTORY_DAY_COUNT = 100;
const EVENT_SOURCES = [
  listIntercomEvents,
  listNoticeEvents,
  listDeskEvents,
  listVoteEvents,
  listGasEvents,
  listIssueEvents,
  listBillEvents,
  listPhoneEvents,
  listNearbyEvents,
];

async function signInActors(server: SampleServer): Promise<SampleActors> {
  const connectDevice = async (name: LoginName) => (await server.signIn(name)).connect();
  const resident = await connectDevice('resident');
  const householdId = (await resident.api.getIdentity({})).member?.home?.id ?? '';
  const today = toLocalDay(Date.now(), TIME_ZONE);
  return {
    server,
    resident,
    neighbour: await connectDevice('neighbour'),
    guard: await connectDevice('guard'),
    admin: await connectDevice('admin'),
    panel: await (await server.pairPanel()).connect(),
    householdId,
    otherHomes: (await resident.api.getDirectory({})).homes.filter(
      ({ id, building }) => id !== householdId && SAMPLE_BUILDINGS.includes(building),
    ),
    getDay: dayOffset => addDays(today, dayOffset),
  };
}

/** Starts the sample server in the past and plays its history up to now, through the real API. */
export async function startServerWithActivity(
  options: SampleServerOptions,
  addEarlierData?: (server: SampleServer) => void,
): Promise<SampleServer> {
  const nowMs = Date.now();
  const server = await startSampleServer({
    ...options,
    startMs: nowMs - HISTORY_DAY_COUNT * DAY_MS,
  });
  addEarlierData?.(server);
  const actors = await signInActors(server);
  const getEventMs = ({ dayOffset, time }: SampleEvent) =>
    dayOffset === 0 ? nowMs : Date.parse(toInstant(actors.getDay(dayOffset), time, TIME_ZONE));
  const events = EVENT_SOURCES.flatMap(listEvents => listEvents(actors)).sort(
    (a, b) => getEventMs(a) - getEventMs(b),
  );
  for (const event of events) {
    // Hour by hour, so that scheduled messages are sent at their own time.
    while (server.clock.now() < getEventMs(event)) {
      server.clock.advanceBy(
        Math.min(getEventMs(event) - server.clock.now(), HOUR_MS - (server.clock.now() % HOUR_MS)),
      );
    }
    await event.run();
  }
  for (const device of [actors.resident, actors.neighbour, actors.guard, actors.admin]) {
    await device.api.signOutDevice({ id: (await device.api.getIdentity({})).deviceId });
  }
  return server;
}
