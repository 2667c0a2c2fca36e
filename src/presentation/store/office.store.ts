import type { Session } from '../../runtime/session';

export function createOfficeStore({ services: { audit, imports }, resources }: Session) {
  return { ...imports, auditEntries: resources.defineResource(audit.listAuditEntries) };
}
