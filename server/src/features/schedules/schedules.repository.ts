import type { Schedule } from '@menkou/contract';
import type { Database } from '../../db/database';

export interface ScheduleRow extends Schedule {
  communityId: string;
  timezone: string;
}

const COLUMNS = 's.id, s.title, s.body, s.rule AS "rule:json", s.next_at AS nextAt';

export function listSchedules(db: Database, communityId: string): Schedule[] {
  return db.selectAll(
    `SELECT ${COLUMNS} FROM schedules s WHERE s.community_id = @communityId ORDER BY s.next_at`,
    { communityId },
  );
}

export function getSchedule(db: Database, communityId: string, id: string): Schedule {
  return db.selectOne(
    `SELECT ${COLUMNS} FROM schedules s WHERE s.id = @id AND s.community_id = @communityId`,
    { communityId, id },
  );
}

/** Schedules that are due, or whose community has changed its time zone. */
export function listOutdatedSchedules(db: Database, now: string): ScheduleRow[] {
  return db.selectAll(
    `SELECT ${COLUMNS}, c.id AS communityId, c.timezone
     FROM schedules s JOIN communities c ON c.id = s.community_id
     WHERE s.next_at <= @now OR s.timezone <> c.timezone`,
    { now },
  );
}

export function upsertSchedule(db: Database, schedule: ScheduleRow): void {
  db.run(
    `REPLACE INTO schedules (id, community_id, title, body, rule, next_at, timezone)
     VALUES (@id, @communityId, @title, @body, @rule, @nextAt, @timezone)`,
    schedule,
  );
}

export function deleteSchedule(db: Database, id: string): void {
  db.run('DELETE FROM schedules WHERE id = @id', { id });
}
