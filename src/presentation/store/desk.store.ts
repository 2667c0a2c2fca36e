import type { Session } from '../../runtime/session';

export function createDeskStore({ services: { desk }, resources }: Session) {
  return {
    ...desk,
    parcels: resources.defineResource(desk.listParcels),
    waitingParcels: resources.defineResource(desk.listWaitingParcels),
    parcel: resources.defineResource(desk.getParcel),
    visitors: resources.defineResource(desk.listVisitors),
  };
}
