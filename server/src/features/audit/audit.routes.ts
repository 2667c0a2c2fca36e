import type { auditEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { listAuditEntries } from './audit.repository';

export function createAuditRoutes({ db }: Context): Routes<typeof auditEndpoints> {
  return { listAuditEntries: (page, actor) => listAuditEntries(db, actor.communityId, page) };
}
