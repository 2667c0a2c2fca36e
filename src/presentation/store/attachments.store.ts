import type { Session } from '../../runtime/session';

export function createAttachmentsStore({ services: { attachments }, resources }: Session) {
  // Fetched with the session's token and kept in memory, so no image cache outlives sign-out.
  return { ...attachments, file: resources.defineResource(attachments.getAttachment) };
}
