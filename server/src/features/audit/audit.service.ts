import type { AuditChange, AuditEntry } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { insertAuditEntry, type Author } from './audit.repository';

type AuditDetails = Partial<Pick<AuditEntry, 'subject' | 'home' | 'changes'>>;
type AuditValues = Partial<Record<AuditChange['field'], string | number | null>>;

export function recordAudit(
  context: Context,
  author: Author,
  action: AuditEntry['action'],
  { subject = '', home = null, changes = [] }: AuditDetails,
): void {
  insertAuditEntry(context.db, author, {
    action,
    subject,
    home,
    changes,
    at: getTimestamp(context.clock),
  });
  context.connections.publish('audit', { type: 'staff', id: author.communityId });
}

export function listChanges(
  fields: AuditChange['field'][],
  before: AuditValues,
  after: AuditValues,
): AuditChange[] {
  return fields
    .map(field => ({ field, from: String(before[field] ?? ''), to: String(after[field] ?? '') }))
    .filter(({ from, to }) => from !== to);
}
