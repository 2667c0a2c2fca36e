import type { DoorEvent, LogFilter, Page, UnlockOutcome } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import { createId } from '../../ids';
import { selectAttachmentId } from '../attachments/attachments.repository';
import { buildLogCondition } from '../households/logCondition';

interface NewDoorEvent {
  communityId: string;
  stationId: string;
  householdId: string | null;
  occupancyId: string | null;
  type: DoorEvent['type'];
  actorMemberId: string | null;
  actorName: string | null;
  at: string;
  localDay: string;
}

export function insertDoorEvent(db: Database, event: NewDoorEvent): string {
  const id = createId();
  db.run(
    `INSERT INTO door_events (id, community_id, station_id, household_id, occupancy_id, type,
                              actor_member_id, actor_name, outcome, at, local_day)
     VALUES (@id, @communityId, @stationId, @householdId, @occupancyId, @type,
             @actorMemberId, @actorName, iif(@type = 'unlock', 'unconfirmed', NULL), @at, @localDay)`,
    { ...event, id },
  );
  return id;
}

export function setUnlockOutcome(db: Database, id: string, outcome: UnlockOutcome): void {
  db.run('UPDATE door_events SET outcome = @outcome WHERE id = @id', { id, outcome });
}

export function listDoorEvents(
  db: Database,
  actor: MemberActor,
  filter: LogFilter,
): Page<DoorEvent> {
  const { condition, parameters } = buildLogCondition('e', actor, filter);
  return db.selectPage(
    `SELECT e.seq, e.id, e.station_id AS doorStationId, s.label AS stationLabel,
            h.home_json AS "home:json", e.type, e.actor_member_id AS actorMemberId,
            e.actor_name AS actorName, e.outcome, e.at,
            ${selectAttachmentId('e.id')} AS pictureId
     FROM door_events e JOIN door_stations s ON s.id = e.station_id
     LEFT JOIN households h ON h.id = e.household_id
     WHERE ${condition} AND e.seq < @cursor ORDER BY e.seq DESC LIMIT @limit`,
    filter,
    parameters,
  );
}
