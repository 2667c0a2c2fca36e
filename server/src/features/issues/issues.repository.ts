import type { Issue, IssueFilter, IssueReply, IssueStatus, Page } from '@menkou/contract';
import type { MemberActor, ResidentActor } from '../../actor';
import type { Database } from '../../db/database';

const SELECT_ISSUES = `
  i.id, h.home_json AS "home:json", i.category, i.text, i.status, i.created_at AS createdAt
  FROM issues i JOIN households h ON h.id = i.household_id`;

export function listIssues(
  db: Database,
  scopeColumn: 'community_id' | 'occupancy_id',
  scopeId: string,
  { status, category, ...page }: IssueFilter,
): Page<Issue> {
  return db.selectPage(
    `SELECT i.seq, ${SELECT_ISSUES}
     WHERE i.${scopeColumn} = @scopeId ${status ? 'AND i.status = @status' : ''}
       AND i.category = coalesce(@category, i.category) AND i.seq < @cursor
     ORDER BY i.seq DESC LIMIT @limit`,
    page,
    { scopeId, status, category },
  );
}

/** Only the reporting occupancy and the community's admins can see an issue. */
export function getVisibleIssue(
  db: Database,
  actor: MemberActor,
  id: string,
): Issue & { occupancyId: string } {
  return db.selectOne(
    `SELECT i.occupancy_id AS occupancyId, ${SELECT_ISSUES}
     WHERE i.id = @id AND i.community_id = @communityId AND (@role = 'admin' OR i.occupancy_id = @occupancyId)`,
    { ...actor, id },
  );
}

export function countOpenIssues(db: Database, communityId: string): number {
  return db.selectCount(
    "SELECT count(*) AS count FROM issues WHERE community_id = @communityId AND status = 'open'",
    { communityId },
  );
}

export function listReplies(db: Database, issueId: string): IssueReply[] {
  return db.selectAll(
    `SELECT r.id, m.display_name AS authorName, r.is_from_committee AS "isFromCommittee:boolean", r.text, r.at
     FROM issue_replies r JOIN members m ON m.id = r.author_id WHERE r.issue_id = @issueId ORDER BY r.seq`,
    { issueId },
  );
}

export function insertIssue(
  db: Database,
  reporter: ResidentActor,
  issue: Pick<Issue, 'id' | 'category' | 'text' | 'createdAt'>,
): void {
  db.run(
    `INSERT INTO issues (id, community_id, household_id, occupancy_id, category, text, created_at)
     VALUES (@id, @communityId, @householdId, @occupancyId, @category, @text, @createdAt)`,
    { ...reporter, ...issue },
  );
}

export function insertReply(
  db: Database,
  issueId: string,
  authorId: string,
  reply: Omit<IssueReply, 'authorName'>,
): void {
  db.run(
    `INSERT INTO issue_replies (id, issue_id, author_id, is_from_committee, text, at)
     VALUES (@id, @issueId, @authorId, @isFromCommittee, @text, @at)`,
    { ...reply, issueId, authorId },
  );
}

export function updateIssueStatus(db: Database, id: string, status: IssueStatus): void {
  db.run('UPDATE issues SET status = @status WHERE id = @id', { id, status });
}
