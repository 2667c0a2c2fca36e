import { toLocalDay, type deskEndpoints } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { getHousehold } from '../households/households.repository';
import { sendMessage } from '../inbox/inbox.service';
import { getParcel, listParcels, listWaitingParcels } from './parcels.repository';
import { correctParcelHome, handOverParcel, logParcel, removeParcel } from './parcels.service';
import { insertVisitor, listVisitors } from './visitors.repository';

export function createDeskRoutes(context: Context): Routes<typeof deskEndpoints> {
  const { db, clock, connections } = context;
  return {
    listParcels: (filter, actor) => listParcels(db, actor, filter),
    listWaitingParcels: (search, actor) => listWaitingParcels(db, actor.communityId, search),
    getParcel: ({ id }, actor) => getParcel(db, actor.communityId, id),
    logParcel: (input, actor) => logParcel(context, actor, input),
    correctParcelHome: ({ id, householdId }, actor) =>
      correctParcelHome(context, actor, id, householdId),
    deleteParcel: ({ id }, actor) => removeParcel(context, actor, id),
    handOverParcels({ parcelIds, collectedBy }, actor) {
      new Set(parcelIds).forEach(id => handOverParcel(context, actor, id, collectedBy));
    },
    listVisitors: (filter, actor) => listVisitors(db, actor, filter),
    logVisitor({ householdId, name, purpose }, { communityId, timezone }) {
      const { occupancyId } = getHousehold(db, communityId, householdId);
      const id = createId();
      const loggedAt = getTimestamp(clock);
      insertVisitor(db, {
        id,
        communityId,
        householdId,
        name,
        purpose,
        loggedAt,
        localDay: toLocalDay(loggedAt, timezone),
      });
      sendMessage(context, { type: 'occupancy', id: occupancyId }, 'visitor', {
        type: 'visitor',
        name,
        purpose,
      });
      connections.publish('visitors', { type: 'staff', id: communityId });
      return { id };
    },
  };
}
