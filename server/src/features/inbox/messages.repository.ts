import type {
  Message,
  MessageContent,
  MessageKind,
  Page,
  PageInput,
  UnreadCounts,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import { createId } from '../../ids';

/** A member reads what is sent to them, to their occupancy and, with a home, to all residents. */
function getReaderParameters({ memberId, occupancyId, communityId }: MemberActor) {
  return { memberId, occupancyId, residentsId: occupancyId && communityId };
}

const IS_VISIBLE = 'm.audience_id IN (@memberId, @occupancyId, @residentsId)';

// A message sent before the member joined counts as read.
const IS_UNREAD = `
  m.seq > coalesce(c.read_through_seq, 0)
  AND m.created_at >= (SELECT created_at FROM members WHERE id = @memberId)
  AND NOT EXISTS (SELECT 1 FROM message_reads WHERE message_seq = m.seq AND member_id = @memberId)`;

const SELECT_MESSAGES = `
  m.id, m.kind, m.content AS "content:json", NOT (${IS_UNREAD}) AS "read:boolean",
  m.created_at AS createdAt
  FROM messages m LEFT JOIN inbox_cursors c ON c.member_id = @memberId AND c.kind = m.kind`;

export function listMessages(
  db: Database,
  reader: MemberActor,
  kind: MessageKind,
  page: PageInput,
): Page<Message> {
  const selectSeqs = (audienceParameter: string) =>
    `SELECT seq FROM messages WHERE audience_id = ${audienceParameter} AND kind = @kind AND seq < @cursor`;
  // UNION ALL lets SQLite merge three index ranges and stop at the limit; IN would sort them all.
  return db.selectPage(
    `SELECT m.seq, ${SELECT_MESSAGES}
     WHERE m.seq IN (${['@memberId', '@occupancyId', '@residentsId'].map(selectSeqs).join(' UNION ALL ')}
                     ORDER BY seq DESC LIMIT @limit)
     ORDER BY m.seq DESC`,
    page,
    { ...getReaderParameters(reader), kind },
  );
}

export function getMessage(db: Database, reader: MemberActor, id: string): Message {
  return db.selectOne(`SELECT ${SELECT_MESSAGES} WHERE m.id = @id AND ${IS_VISIBLE}`, {
    ...getReaderParameters(reader),
    id,
  });
}

export function getUnreadCounts(db: Database, reader: MemberActor): UnreadCounts {
  const selectCount = (kind: MessageKind) => `(
    SELECT count(*) FROM (SELECT max(read_through_seq) AS read_through_seq FROM inbox_cursors
                          WHERE member_id = @memberId AND kind = '${kind}') c
    CROSS JOIN messages m WHERE ${IS_VISIBLE} AND m.kind = '${kind}' AND ${IS_UNREAD}) AS ${kind}`;
  const kinds: MessageKind[] = ['personal', 'visitor', 'parcel', 'scheduled'];
  return db.selectOne(`SELECT ${kinds.map(selectCount).join(', ')}`, getReaderParameters(reader));
}

export function insertMessage(
  db: Database,
  message: { audienceId: string; kind: MessageKind; content: MessageContent; now: string },
): string {
  const id = createId();
  db.run(
    `INSERT INTO messages (id, audience_id, kind, content, created_at)
     VALUES (@id, @audienceId, @kind, @content, @now)`,
    { ...message, id },
  );
  return id;
}

const SELECT_LAST_SEQ = 'SELECT coalesce(max(seq), 0) FROM messages';

export function markKindRead(db: Database, memberId: string, kind: MessageKind): void {
  db.run(
    `REPLACE INTO inbox_cursors (member_id, kind, read_through_seq)
     VALUES (@memberId, @kind, (${SELECT_LAST_SEQ}))`,
    { memberId, kind },
  );
}

export function markMessageRead(db: Database, reader: MemberActor, { id, kind }: Message): void {
  const parameters = { ...getReaderParameters(reader), id, kind };
  db.run(
    `INSERT OR IGNORE INTO message_reads (message_seq, member_id)
     SELECT seq, @memberId FROM messages WHERE id = @id`,
    parameters,
  );
  // Moving the cursor up to the oldest unread message keeps unread counts from scanning history.
  db.run(
    `REPLACE INTO inbox_cursors (member_id, kind, read_through_seq)
     SELECT @memberId, @kind, coalesce(min(m.seq) - 1, (${SELECT_LAST_SEQ}))
     FROM messages m LEFT JOIN inbox_cursors c ON c.member_id = @memberId AND c.kind = @kind
     WHERE ${IS_VISIBLE} AND m.kind = @kind AND ${IS_UNREAD}`,
    parameters,
  );
}

export function updateMessageContent(db: Database, id: string, content: MessageContent): void {
  db.run('UPDATE messages SET content = @content WHERE id = @id', { id, content });
}

export function deleteMessage(db: Database, id: string): void {
  db.run('DELETE FROM messages WHERE id = @id', { id });
}
