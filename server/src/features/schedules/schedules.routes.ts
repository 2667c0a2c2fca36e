import type { scheduleEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { deleteSchedule, getSchedule, listSchedules } from './schedules.repository';
import { saveSchedule } from './schedules.service';

export function createScheduleRoutes(context: Context): Routes<typeof scheduleEndpoints> {
  const { db, connections } = context;
  return {
    listSchedules: (_input, actor) => ({ items: listSchedules(db, actor.communityId) }),
    createSchedule: (fields, actor) => saveSchedule(context, actor, { ...fields, id: createId() }),
    updateSchedule: (input, actor) =>
      saveSchedule(context, actor, { ...getSchedule(db, actor.communityId, input.id), ...input }),
    deleteSchedule({ id }, { communityId }) {
      deleteSchedule(db, getSchedule(db, communityId, id).id);
      connections.publish('schedules', { type: 'community', id: communityId });
    },
  };
}
