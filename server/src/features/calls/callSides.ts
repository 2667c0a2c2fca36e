import { ApiError, MINUTE_MS, type CallTarget } from '@menkou/contract';
import type { Actor, MemberActor } from '../../actor';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { createRateLimiter } from '../../rateLimiter';
import { getHousehold } from '../households/households.repository';
import type { CallSide } from './call';

const RINGS_PER_HOME = { maxCount: 10, windowMs: 10 * MINUTE_MS };

function getSide(db: Database, communityId: string, target: CallTarget): CallSide {
  if (target.kind === 'guard') {
    return { party: { kind: 'guard' }, audience: { type: 'guards', id: communityId } };
  }
  const { home, occupancyId } = getHousehold(db, communityId, target.householdId);
  return { party: { kind: 'home', home }, audience: { type: 'occupancy', id: occupancyId } };
}

export function getMemberSide(
  db: Database,
  { role, communityId, householdId, memberId }: MemberActor,
): CallSide {
  if (householdId) {
    return getSide(db, communityId, { kind: 'home', householdId });
  }
  return role === 'guard'
    ? getSide(db, communityId, { kind: 'guard' })
    : { party: { kind: 'committee' }, audience: { type: 'member', id: memberId } };
}

/** Resolves whom a call rings, and limits how often one caller may ring the same home. */
export function createTargetResolver({ db, clock }: Context) {
  const ringLimiter = createRateLimiter(clock, RINGS_PER_HOME);

  return function resolveTarget(caller: Actor, target: CallTarget): CallSide {
    const side = getSide(db, caller.communityId, target);
    if (side.audience.id === caller.occupancyId) {
      throw new ApiError('ownHome');
    }
    if (target.kind === 'home') {
      ringLimiter.consume(`${caller.occupancyId ?? caller.deviceId}:${target.householdId}`);
    }
    return side;
  };
}
