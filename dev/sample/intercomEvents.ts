import { RING_TIMEOUT_MS, SECOND_MS } from '@menkou/contract';
import { createEvent, type SampleActors, type SampleEvent } from './timeline';

export function listIntercomEvents({
  server,
  panel,
  resident,
  guard,
  householdId,
}: SampleActors): SampleEvent[] {
  const ringResident = () =>
    panel.sendCommand('ringFromDoor', { target: { kind: 'home', householdId } });
  return [
    createEvent(-3, '18:42', async () => {
      const call = await ringResident();
      await resident.sendCommand('answerCall', call);
      server.clock.advanceBy(12 * SECOND_MS);
      await resident.sendCommand(
        'unlockDoor',
        await resident.sendCommand('prepareUnlock', { stationId: server.stationId }),
      );
      await resident.sendCommand('endCall', call);
    }),
    createEvent(-2, '08:15', async () => {
      const call = await resident.sendCommand('startCall', { target: { kind: 'guard' } });
      await guard.sendCommand('answerCall', call);
      server.clock.advanceBy(48 * SECOND_MS);
      await guard.sendCommand('endCall', call);
    }),
    createEvent(-1, '14:07', async () => {
      await ringResident();
      server.clock.advanceBy(RING_TIMEOUT_MS);
    }),
  ];
}
