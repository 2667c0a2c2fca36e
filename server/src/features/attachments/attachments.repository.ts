import { ApiError, type Attachment } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Database } from '../../db/database';
import type { EncodedFile } from './encoding';

/** The record that a file belongs to, and who may read it. */
export interface AttachmentOwner {
  recordId: string;
  readers: 'community' | 'staff' | 'admins';
  occupancyId: string | null;
}

interface NewAttachment extends Attachment, EncodedFile {
  communityId: string;
  uploaderId: string | null;
  now: string;
  expiresAt: string;
}

/** An SQL expression for the id of the file attached to the record with id `recordIdColumn`. */
export const selectAttachmentId = (recordIdColumn: string) =>
  `(SELECT id FROM attachments WHERE record_id = ${recordIdColumn})`;

export function insertAttachment(
  db: Database,
  attachment: NewAttachment,
  owner?: AttachmentOwner,
): void {
  db.runTransaction(() => {
    db.run(
      `INSERT INTO attachments (id, community_id, uploader_id, kind, record_id, readers,
                                occupancy_id, created_at, expires_at)
       VALUES (@id, @communityId, @uploaderId, @kind, @recordId, @readers,
               @occupancyId, @now, @expiresAt)`,
      { ...attachment, recordId: null, readers: null, occupancyId: null, ...owner },
    );
    db.run(
      'INSERT INTO attachment_contents (attachment_id, thumbnail, content) VALUES (@id, @thumbnail, @content)',
      attachment,
    );
  });
}

export function getReadableContent(
  db: Database,
  actor: MemberActor,
  id: string,
  isThumbnail: boolean,
  now: string,
) {
  return db.selectOne<{ kind: Attachment['kind']; bytes: Buffer }>(
    `SELECT a.kind, iif(@isThumbnail AND a.kind = 'photo', c.thumbnail, c.content) AS bytes
     FROM attachments a JOIN attachment_contents c ON c.attachment_id = a.id
     WHERE a.id = @id AND a.community_id = @communityId AND coalesce(a.expires_at > @now, TRUE)
       AND (a.readers = 'community' OR a.occupancy_id = @occupancyId
            OR (a.readers = 'staff' AND @role <> 'resident')
            OR (a.readers = 'admins' AND @role = 'admin')
            OR (a.readers IS NULL AND a.uploader_id = @memberId))`,
    { ...actor, id, isThumbnail, now },
  );
}

/**
 * Makes `ids` the record's files and deletes its others. Each must already belong to the
 * record, or be an unused upload of the actor's.
 */
export function setAttachments(
  db: Database,
  actor: MemberActor,
  ids: (string | undefined)[],
  owner: AttachmentOwner & { allowsPdf?: boolean },
): void {
  const uniqueIds = [...new Set(ids)].filter(Boolean);
  const parameters = { allowsPdf: false, ...owner, ids: uniqueIds, memberId: actor.memberId };
  db.run(
    'DELETE FROM attachments WHERE record_id = @recordId AND id NOT IN (SELECT value FROM json_each(@ids))',
    parameters,
  );
  const attachedCount = db.run(
    `UPDATE attachments SET record_id = @recordId, readers = @readers,
                            occupancy_id = @occupancyId, expires_at = NULL
     WHERE id IN (SELECT value FROM json_each(@ids)) AND (kind = 'photo' OR @allowsPdf)
       AND coalesce(record_id = @recordId, uploader_id = @memberId)`,
    parameters,
  );
  if (attachedCount !== uniqueIds.length) {
    throw new ApiError('notFound');
  }
}

export function deleteAttachments(db: Database, recordId: string): void {
  db.run('DELETE FROM attachments WHERE record_id = @recordId', { recordId });
}

export function listAttachmentIds(db: Database, recordId: string): string[] {
  const rows = db.selectAll<{ id: string }>(
    'SELECT id FROM attachments WHERE record_id = @recordId ORDER BY rowid',
    { recordId },
  );
  return rows.map(row => row.id);
}

/** Visitor pictures past their lifetime, and uploads that no record came to use. */
export function deleteExpiredAttachments(db: Database, now: string): void {
  db.run('DELETE FROM attachments WHERE expires_at <= @now', { now });
}
