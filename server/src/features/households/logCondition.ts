import type { LogFilter } from '@menkou/contract';
import { isStaff, type MemberActor } from '../../actor';

/**
 * The WHERE condition for a log table aliased `alias`: staff see their community's rows,
 * and a resident sees their own occupancy's.
 */
export function buildLogCondition(
  alias: string,
  actor: MemberActor,
  { householdId, day }: LogFilter,
) {
  // The unary + keeps SQLite off the community's index when the household's is narrower.
  const staffScope = `${householdId ? '+' : ''}${alias}.community_id = @communityId`;
  const conditions = [
    isStaff(actor) ? staffScope : `${alias}.occupancy_id = @occupancyId`,
    householdId && `${alias}.household_id = @householdId`,
    day && `${alias}.local_day = @day`,
  ];
  return {
    condition: conditions.filter(Boolean).join(' AND '),
    parameters: {
      communityId: actor.communityId,
      occupancyId: actor.occupancyId,
      householdId,
      day,
    },
  };
}
