import { getTimestamp } from '../clock';
import type { Context } from '../context';
import { deleteExpiredAttachments } from '../features/attachments/attachments.repository';

export function deleteExpiredData({ db, clock }: Context): void {
  deleteExpiredAttachments(db, getTimestamp(clock));
}
