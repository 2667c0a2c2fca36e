import { DAY_MS } from '@menkou/contract';
import { getTimestamp } from '../clock';
import type { Context } from '../context';
import { deleteExpiredAttachments } from '../features/attachments/attachments.repository';
import { deleteDeliveriesBefore } from '../features/inbox/fallback.repository';
import { listDeviceIdsSeenBefore, markDevicesSeen } from '../features/sessions/devices.repository';
import { endSession } from '../features/sessions/sessions.service';
import { deleteCodesBefore } from '../features/sessions/signInCodes.repository';
import { deleteRetryKeysBefore } from '../http/idempotency';

const SIGN_IN_CODE_DAYS = 1;
const RETRY_KEY_DAYS = 7;
const FALLBACK_RECORD_DAYS = 2;
const IDLE_SESSION_DAYS = 180;

export function deleteExpiredData(context: Context): void {
  const { db, clock, connections } = context;
  const getCutoff = (dayCount: number) => getTimestamp(clock, -dayCount * DAY_MS);
  db.runTransaction(() => {
    deleteExpiredAttachments(db, getCutoff(0));
    deleteCodesBefore(db, getCutoff(SIGN_IN_CODE_DAYS));
    deleteRetryKeysBefore(db, getCutoff(RETRY_KEY_DAYS));
    deleteDeliveriesBefore(db, getCutoff(FALLBACK_RECORD_DAYS));
    // A panel can stay connected for months without making a request.
    const connectedIds = listDeviceIdsSeenBefore(db, getCutoff(1)).filter(id =>
      connections.isDeviceConnected(id),
    );
    markDevicesSeen(db, connectedIds, getCutoff(0));
    listDeviceIdsSeenBefore(db, getCutoff(IDLE_SESSION_DAYS)).forEach(id =>
      endSession(context, id),
    );
  });
}
