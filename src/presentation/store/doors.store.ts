import type { Session } from '../../runtime/session';

export function createDoorsStore({
  services: { doors, stations },
  resources,
  connection,
}: Session) {
  return {
    ...stations,
    station: resources.defineResource(stations.getStation),
    stations: resources.defineResource(doors.listStations, { isOffline: true }),
    events: resources.defineResource(doors.listDoorEvents),
    async unlockDoor(stationId: string): Promise<void> {
      const token = await connection.sendCommand('prepareUnlock', { stationId });
      await connection.sendCommand('unlockDoor', token);
    },
  };
}
