import type { Notice, NoticeKind, NoticeSummary, Page, PageInput } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';

// A notice published before the member joined counts as read.
const SUMMARY_COLUMNS = `
  n.id, n.kind, n.title, n.published_at AS publishedAt,
  n.published_at < (SELECT created_at FROM members WHERE id = @memberId)
    OR EXISTS (SELECT 1 FROM notice_reads WHERE notice_seq = n.seq AND member_id = @memberId)
    AS "read:boolean"`;

const ALL_COLUMNS = `${SUMMARY_COLUMNS}, n.body, n.report_lines AS "reportLines:json",
  (SELECT json_object('id', id, 'kind', kind) FROM attachments WHERE record_id = n.id) AS "attachment:json"`;

export function listNotices(
  db: Database,
  { communityId, memberId }: MemberActor,
  kind: NoticeKind,
  page: PageInput,
): Page<Notice> {
  return db.selectPage(
    `SELECT n.seq, ${ALL_COLUMNS} FROM notices n
     WHERE n.community_id = @communityId AND n.kind = @kind AND n.seq < @cursor
     ORDER BY n.seq DESC LIMIT @limit`,
    page,
    { communityId, memberId, kind },
  );
}

export function listLatestNotices(
  db: Database,
  { communityId, memberId }: MemberActor,
): NoticeSummary[] {
  return db.selectAll(
    `SELECT ${SUMMARY_COLUMNS} FROM notices n WHERE n.community_id = @communityId ORDER BY n.seq DESC LIMIT 3`,
    { communityId, memberId },
  );
}

export function getNotice(
  db: Database,
  { communityId, memberId }: MemberActor,
  id: string,
): Notice {
  return db.selectOne(
    `SELECT ${ALL_COLUMNS} FROM notices n WHERE n.id = @id AND n.community_id = @communityId`,
    { communityId, memberId, id },
  );
}

export function upsertNotice(
  db: Database,
  communityId: string,
  notice: Omit<Notice, 'attachment' | 'read'>,
): void {
  db.run(
    `INSERT INTO notices (id, community_id, kind, title, body, report_lines, published_at)
     VALUES (@id, @communityId, @kind, @title, @body, @reportLines, @publishedAt)
     ON CONFLICT (id) DO UPDATE SET kind = @kind, title = @title, body = @body, report_lines = @reportLines`,
    { ...notice, communityId },
  );
}

export function deleteNotice(db: Database, id: string): void {
  db.run('DELETE FROM notices WHERE id = @id', { id });
}

export function markNoticeRead(db: Database, id: string, memberId: string): void {
  db.run(
    'INSERT OR IGNORE INTO notice_reads (notice_seq, member_id) SELECT seq, @memberId FROM notices WHERE id = @id',
    { id, memberId },
  );
}
