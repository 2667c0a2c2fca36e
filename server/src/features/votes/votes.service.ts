import {
  ApiError,
  type BallotChoice,
  type MessageContent,
  type Vote,
  type VoteFields,
} from '@menkou/contract';
import type { MemberActor, ResidentActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { listHouseholds } from '../households/households.repository';
import { sendMessage } from '../inbox/inbox.service';
import * as votes from './votes.repository';

function notifyVoters(context: Context, communityId: string, content: MessageContent): void {
  for (const { voterMemberId } of listHouseholds(context.db, communityId)) {
    if (voterMemberId) {
      sendMessage(context, { type: 'member', id: voterMemberId }, 'personal', content);
    }
  }
}

/** Announces the votes that have opened by `now`, and fixes the result of those that have closed. */
export function advanceVotes(context: Context, now = getTimestamp(context.clock)): void {
  const { db, connections } = context;
  for (const { id, communityId, title, isClosed } of votes.listDueVotes(db, now)) {
    db.runTransaction(() => {
      if (isClosed) {
        votes.fixHouseholdCount(db, id);
      } else {
        votes.markVoteAnnounced(db, id);
        notifyVoters(context, communityId, { type: 'vote', event: 'opened', voteId: id, title });
      }
      connections.publish('votes', { type: 'community', id: communityId });
    });
  }
}

export function getVote(context: Context, actor: MemberActor, id: string): Vote {
  const now = getTimestamp(context.clock);
  advanceVotes(context, now);
  return votes.selectVote(context.db, actor, now, id);
}

export function saveVote(
  context: Context,
  actor: MemberActor,
  id: string,
  fields: VoteFields,
): Vote {
  if (fields.closesAt <= fields.opensAt) {
    throw ApiError.forField('closesAt', 'closesTooEarly');
  }
  votes.upsertVote(context.db, actor.communityId, id, fields);
  const vote = getVote(context, actor, id);
  context.connections.publish('votes', {
    type: vote.status === 'draft' ? 'staff' : 'community',
    id: actor.communityId,
  });
  return vote;
}

export function changeVote(
  context: Context,
  actor: MemberActor,
  id: string,
  changes: Partial<VoteFields>,
): Vote {
  const before = getVote(context, actor, id);
  const after = { ...before, ...changes };
  if (before.status === 'closed') {
    throw new ApiError('voteClosed');
  }
  const changesWording =
    after.title !== before.title || after.body !== before.body || after.opensAt !== before.opensAt;
  if (before.status === 'open' && (changesWording || after.closesAt < before.closesAt)) {
    throw new ApiError('voteFixed');
  }
  if (before.status === 'open' && after.closesAt > before.closesAt) {
    sendMessage(context, { type: 'residents', id: actor.communityId }, 'personal', {
      type: 'vote',
      event: 'extended',
      voteId: id,
      title: after.title,
    });
  }
  return saveVote(context, actor, id, after);
}

export function getOpenVote(context: Context, actor: MemberActor, id: string): Vote {
  const vote = getVote(context, actor, id);
  if (vote.status !== 'open') {
    throw new ApiError(vote.status === 'closed' ? 'voteClosed' : 'voteNotOpen');
  }
  return vote;
}

export function castBallot(
  context: Context,
  actor: ResidentActor,
  id: string,
  choice: BallotChoice,
): Vote {
  const { isVoter, voterName } = getOpenVote(context, actor, id);
  if (!isVoter) {
    throw voterName
      ? new ApiError('notVoter', {}, `Your household's voter is ${voterName}`)
      : new ApiError('noVoter');
  }
  votes.upsertBallot(context.db, actor, id, choice, getTimestamp(context.clock));
  context.connections.publishToHomeAndStaff('votes', actor);
  return getVote(context, actor, id);
}
