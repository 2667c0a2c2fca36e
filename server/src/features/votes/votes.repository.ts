import type {
  BallotChoice,
  Page,
  PageInput,
  Vote,
  VoteFields,
  VoteSummary,
} from '@menkou/contract';
import type { MemberActor, ResidentActor } from '../../actor';
import type { Database } from '../../db/database';

const SUMMARY_COLUMNS = `
  v.id, v.title, v.closes_at AS closesAt,
  CASE WHEN @now >= v.closes_at OR v.final_household_count IS NOT NULL THEN 'closed'
       WHEN @now >= v.opens_at THEN 'open' ELSE 'draft' END AS status,
  (SELECT choice FROM ballots WHERE vote_id = v.id AND household_id = @householdId
                                AND occupancy_id = @occupancyId) AS choice`;

const SELECT_VISIBLE_VOTES = `
  ${SUMMARY_COLUMNS}, v.body, v.opens_at AS opensAt,
  voter.display_name AS voterName, voter.id IS @memberId AS "isVoter:boolean",
  iif(@role = 'admin' OR v.final_household_count IS NOT NULL,
      json_object('approve', v.approve_count, 'oppose', v.oppose_count, 'noBallot',
        coalesce(v.final_household_count, (SELECT count(*) FROM households WHERE community_id = @communityId))
          - v.approve_count - v.oppose_count),
      NULL) AS "tally:json"
  FROM votes v
  LEFT JOIN members voter ON voter.id = (SELECT voter_member_id FROM households WHERE id = @householdId)
  WHERE v.community_id = @communityId AND (@role = 'admin' OR v.opens_at <= @now)`;

export function listVotes(
  db: Database,
  actor: MemberActor,
  now: string,
  page: PageInput,
): Page<Vote> {
  return db.selectPage(
    `SELECT v.seq, ${SELECT_VISIBLE_VOTES} AND v.seq < @cursor ORDER BY v.seq DESC LIMIT @limit`,
    page,
    { ...actor, now },
  );
}

export function selectVote(db: Database, actor: MemberActor, now: string, id: string): Vote {
  return db.selectOne(`SELECT ${SELECT_VISIBLE_VOTES} AND v.id = @id`, { ...actor, now, id });
}

export function listOpenVotes(db: Database, actor: MemberActor, now: string): VoteSummary[] {
  return db.selectAll(
    `SELECT ${SUMMARY_COLUMNS} FROM votes v
     WHERE v.community_id = @communityId AND v.final_household_count IS NULL
       AND v.opens_at <= @now AND v.closes_at > @now
     ORDER BY v.closes_at`,
    { ...actor, now },
  );
}

export function upsertVote(
  db: Database,
  communityId: string,
  id: string,
  { title, body, opensAt, closesAt }: VoteFields,
): void {
  db.run(
    `INSERT INTO votes (id, community_id, title, body, opens_at, closes_at)
     VALUES (@id, @communityId, @title, @body, @opensAt, @closesAt)
     ON CONFLICT (id) DO UPDATE SET title = @title, body = @body, opens_at = @opensAt, closes_at = @closesAt`,
    { id, communityId, title, body, opensAt, closesAt },
  );
}

export function deleteVote(db: Database, id: string): void {
  db.run('DELETE FROM votes WHERE id = @id', { id });
}

export function upsertBallot(
  db: Database,
  voter: ResidentActor,
  voteId: string,
  choice: BallotChoice,
  now: string,
): void {
  db.run(
    `INSERT INTO ballots (vote_id, household_id, occupancy_id, member_id, choice, updated_at)
     VALUES (@voteId, @householdId, @occupancyId, @memberId, @choice, @now)
     ON CONFLICT DO UPDATE SET occupancy_id = @occupancyId, member_id = @memberId,
                               choice = @choice, updated_at = @now`,
    { ...voter, voteId, choice, now },
  );
}

/** Votes that have opened without an announcement, or closed without a final count. */
export function listDueVotes(db: Database, now: string) {
  return db.selectAll<{ id: string; communityId: string; title: string; isClosed: boolean }>(
    `SELECT id, community_id AS communityId, title, closes_at <= @now AS "isClosed:boolean" FROM votes
     WHERE final_household_count IS NULL AND (closes_at <= @now OR (opens_at <= @now AND NOT is_announced))`,
    { now },
  );
}

export function markVoteAnnounced(db: Database, id: string): void {
  db.run('UPDATE votes SET is_announced = 1 WHERE id = @id', { id });
}

export function fixHouseholdCount(db: Database, id: string): void {
  db.run(
    `UPDATE votes SET final_household_count = (
       SELECT count(*) FROM households h WHERE h.community_id = votes.community_id
         AND EXISTS (SELECT 1 FROM occupancies WHERE household_id = h.id AND started_at < votes.closes_at))
     WHERE id = @id`,
    { id },
  );
}

export function listHomesWithoutBallot(
  db: Database,
  communityId: string,
  voteId: string,
): { occupancyId: string }[] {
  return db.selectAll(
    `SELECT h.occupancy_id AS occupancyId FROM households h
     WHERE h.community_id = @communityId AND NOT EXISTS (
       SELECT 1 FROM ballots WHERE vote_id = @voteId AND household_id = h.id AND occupancy_id = h.occupancy_id)`,
    { communityId, voteId },
  );
}
