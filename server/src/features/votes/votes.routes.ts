import {
  ApiError,
  toLocalTime,
  type FileReply,
  type Vote,
  type voteEndpoints,
} from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createId } from '../../ids';
import { createCsvFile } from '../../spreadsheets/csv';
import { createReminderSender } from '../inbox/reminders';
import { deleteVote, listHomesWithoutBallot, listVotes } from './votes.repository';
import {
  advanceVotes,
  castBallot,
  changeVote,
  getOpenVote,
  getVote,
  saveVote,
} from './votes.service';

/** Totals only: a list of the homes that voted could reveal how they did. */
function createResultFile(
  { title, opensAt, closesAt, status, tally }: Vote,
  timezone: string,
): FileReply {
  const formatInstant = (instant: string) =>
    toLocalTime(instant, timezone).format('YYYY-MM-DD HH:mm');
  return createCsvFile('vote-result', [
    ['議案 (title)', title],
    ['開始 (opens)', formatInstant(opensAt)],
    ['截止 (closes)', formatInstant(closesAt)],
    ['結果 (result)', status === 'closed' ? '已截止 (final)' : '尚未截止 (not final)'],
    ['贊成 (approve)', tally?.approve],
    ['反對 (oppose)', tally?.oppose],
    ['未投票 (no ballot)', tally?.noBallot],
  ]);
}

export function createVoteRoutes(context: Context): Routes<typeof voteEndpoints> {
  const { db, clock, connections } = context;
  const sendReminders = createReminderSender(context);
  return {
    listVotes(page, actor) {
      const now = getTimestamp(clock);
      advanceVotes(context, now);
      return listVotes(db, actor, now, page);
    },
    getVote: ({ id }, actor) => getVote(context, actor, id),
    castBallot: ({ id, choice }, actor) => castBallot(context, actor, id, choice),
    createVote: (fields, actor) => saveVote(context, actor, createId(), fields),
    updateVote: ({ id, ...changes }, actor) => changeVote(context, actor, id, changes),
    deleteVote({ id }, actor) {
      if (getVote(context, actor, id).status !== 'draft') {
        throw new ApiError('voteFixed');
      }
      deleteVote(db, id);
      connections.publish('votes', { type: 'staff', id: actor.communityId });
    },
    remindVoters({ id }, actor) {
      const { title } = getOpenVote(context, actor, id);
      return sendReminders(id, listHomesWithoutBallot(db, actor.communityId, id), () => ({
        type: 'vote',
        event: 'reminder',
        voteId: id,
        title,
      }));
    },
    exportVote: ({ id }, actor) => createResultFile(getVote(context, actor, id), actor.timezone),
  };
}
