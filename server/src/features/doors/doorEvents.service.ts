import { toLocalDay, type DoorEvent } from '@menkou/contract';
import type { Actor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { CallSide } from '../calls/call';
import { insertDoorEvent } from './doorEvents.repository';

/** The station and the home, if any, that a door event concerns. */
export interface DoorEventScope {
  communityId: string;
  stationId: string;
  householdId: string | null;
  occupancyId: string | null;
}

export function getDoorEventScope(
  communityId: string,
  stationId: string,
  rungSide?: CallSide,
): DoorEventScope {
  return rungSide?.party.kind === 'home'
    ? {
        communityId,
        stationId,
        householdId: rungSide.party.home.id,
        occupancyId: rungSide.audience.id,
      }
    : { communityId, stationId, householdId: null, occupancyId: null };
}

export function recordDoorEvent(
  { db, clock, connections }: Context,
  scope: DoorEventScope,
  type: DoorEvent['type'],
  actor: Actor,
): string {
  const at = getTimestamp(clock);
  const id = insertDoorEvent(db, {
    ...scope,
    type,
    actorMemberId: actor.memberId,
    actorName: actor.role === 'panel' ? null : actor.displayName,
    at,
    localDay: toLocalDay(at, actor.timezone),
  });
  connections.publishToHomeAndStaff('doorEvents', scope);
  return id;
}
