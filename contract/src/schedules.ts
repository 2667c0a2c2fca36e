import { z } from 'zod';
import {
  byIdSchema,
  createListSchema,
  createOptionalTextSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
} from './common';
import { ADMINS, MEMBERS, type EndpointGroup } from './endpoint';
import { addDays, parseDay, toInstant, toLocalDay } from './time';

const scheduleRuleSchema = z
  .object({
    frequency: z.enum(['weekly', 'monthly']),
    /** 0 is Sunday. Used when weekly. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    /** Used when monthly. In a shorter month it falls on the last day. */
    monthDay: z.int().min(1).max(31),
    /** `HH:mm` in the community's time zone. */
    time: z.iso.time({ precision: -1 }),
  })
  .refine(rule => rule.frequency === 'monthly' || rule.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'required',
  });

export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;

function occursOn({ frequency, weekdays, monthDay }: ScheduleRule, day: string): boolean {
  const date = parseDay(day);
  return frequency === 'weekly'
    ? weekdays.includes(date.day())
    : date.date() === Math.min(monthDay, date.daysInMonth());
}

/** The next `count` instants after `afterMs`. Empty for a weekly rule with no days. */
export function listOccurrences(
  rule: ScheduleRule,
  timeZone: string,
  afterMs: number,
  count: number,
): string[] {
  const firstDay = toLocalDay(afterMs, timeZone);
  const occurrences: string[] = [];
  for (let dayOffset = 0; occurrences.length < count && dayOffset <= 32 * count; dayOffset++) {
    const day = addDays(firstDay, dayOffset);
    const instant = occursOn(rule, day) && toInstant(day, rule.time, timeZone);
    if (instant && Date.parse(instant) > afterMs) {
      occurrences.push(instant);
    }
  }
  return occurrences;
}

const scheduleFieldsSchema = z.object({
  title: createTextSchema(100),
  body: createOptionalTextSchema(2000),
  rule: scheduleRuleSchema,
});
const scheduleSchema = scheduleFieldsSchema.extend({ id: idSchema, nextAt: z.string() });
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleEndpoints = {
  /** Soonest first. */
  listSchedules: {
    method: 'GET',
    path: '/schedules',
    access: MEMBERS,
    input: emptySchema,
    output: createListSchema(scheduleSchema),
    topics: ['schedules'],
  },
  createSchedule: {
    method: 'POST',
    path: '/schedules',
    access: ADMINS,
    input: scheduleFieldsSchema,
    output: scheduleSchema,
  },
  updateSchedule: {
    method: 'PUT',
    path: '/schedules/:id',
    access: ADMINS,
    input: scheduleFieldsSchema.extend({ id: idSchema }),
    output: scheduleSchema,
  },
  deleteSchedule: {
    method: 'DELETE',
    path: '/schedules/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
