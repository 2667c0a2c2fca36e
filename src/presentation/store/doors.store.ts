import type { Session } from '../../runtime/session';

export function createDoorsStore({ services: { doors }, resources, connection }: Session) {
  return {
    stations: resources.defineResource(doors.listStations, { isOffline: true }),
    events: resources.defineResource(doors.listDoorEvents),
    async unlockDoor(stationId: string): Promise<void> {
      const token = await connection.sendCommand('prepareUnlock', { stationId });
      await connection.sendCommand('unlockDoor', token);
    },
  };
}
