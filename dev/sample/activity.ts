import { DAY_MS, HOUR_MS, RING_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import { startSampleServer, type SampleServer, type SampleServerOptions } from './sampleServer';

/** Starts the sample server in the past and plays its history up to now, through the real API. */
export async function startServerWithActivity(options: SampleServerOptions): Promise<SampleServer> {
  const server = await startSampleServer({ ...options, startMs: Date.now() - DAY_MS });
  const resident = await (await server.signIn('resident')).connect();
  const panel = await (await server.pairPanel()).connect();
  const householdId = (await resident.api.getIdentity({})).member?.home?.id ?? '';
  const call = await panel.sendCommand('ringFromDoor', { target: { kind: 'home', householdId } });
  await resident.sendCommand('answerCall', call);
  server.clock.advanceBy(12 * SECOND_MS);
  await resident.sendCommand(
    'unlockDoor',
    await resident.sendCommand('prepareUnlock', { stationId: server.stationId }),
  );
  await resident.sendCommand('endCall', call);
  server.clock.advanceBy(5 * HOUR_MS);
  await panel.sendCommand('ringFromDoor', { target: { kind: 'home', householdId } });
  server.clock.advanceBy(RING_TIMEOUT_MS);
  return server;
}
