import { ApiError, listOccurrences, type Schedule } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { sendMessage } from '../inbox/inbox.service';
import { listOutdatedSchedules, upsertSchedule, type ScheduleRow } from './schedules.repository';

/** Saves the schedule with its first occurrence after now. */
export function saveSchedule(
  { db, clock, connections }: Context,
  { communityId, timezone }: Pick<ScheduleRow, 'communityId' | 'timezone'>,
  fields: Omit<Schedule, 'nextAt'>,
): Schedule {
  const [nextAt] = listOccurrences(fields.rule, timezone, clock.now(), 1);
  if (!nextAt) {
    throw ApiError.forField('rule', 'invalid');
  }
  upsertSchedule(db, { ...fields, nextAt, communityId, timezone });
  connections.publish('schedules', { type: 'community', id: communityId });
  return { ...fields, nextAt };
}

/**
 * The message and the new `nextAt` commit together, so an occurrence is sent once. After
 * downtime `nextAt` skips past every missed occurrence, so only one message is sent.
 */
export function sendDueSchedules(context: Context): void {
  const now = getTimestamp(context.clock);
  for (const schedule of listOutdatedSchedules(context.db, now)) {
    context.db.runTransaction(() => {
      const { communityId, title, body, nextAt } = schedule;
      if (nextAt <= now) {
        sendMessage(context, { type: 'residents', id: communityId }, 'scheduled', {
          type: 'text',
          title,
          body,
        });
      }
      saveSchedule(context, schedule, schedule);
    });
  }
}
