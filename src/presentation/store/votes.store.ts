import type { Session } from '../../runtime/session';

export function createVotesStore({ services: { votes }, resources }: Session) {
  return {
    ...votes,
    list: resources.defineResource(votes.listVotes, { isOffline: true }),
    vote: resources.defineResource(votes.getVote, { listedBy: votes.listVotes }),
  };
}
