import type { Session } from '../../runtime/session';

export function createSchedulesStore({ services: { schedules }, resources }: Session) {
  return {
    ...schedules,
    list: resources.defineResource(schedules.listSchedules, { isOffline: true }),
  };
}
