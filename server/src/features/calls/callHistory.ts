import type { MemberActor } from '../../actor';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { listStaffIds } from '../households/members.repository';
import { sendMessage, type MessageAudience } from '../inbox/inbox.service';
import type { Call } from './call';
import { insertCall, markCallAnswered, markCallFinished } from './calls.repository';

/** A failed write is logged and not thrown, so the intercom keeps working on a full disk. */
function writeHistory(
  { db, clock, connections, logger }: Context,
  call: Call,
  write: (now: string) => void,
): void {
  if (call.hooks.skipsHistory) {
    return;
  }
  try {
    db.runTransaction(() => write(getTimestamp(clock)));
  } catch (error) {
    logger.error({ err: error, callId: call.id }, 'Writing call history failed');
  }
  if (call.endedAtMs !== null) {
    connections.publish('calls', call.from.audience, call.to.audience);
  }
}

function listCalleeInboxes({ db }: Context, { to: { audience } }: Call): MessageAudience[] {
  if (audience.type === 'guards') {
    return listStaffIds(db, audience.id, 'guard').map(id => ({ type: 'member', id }));
  }
  return audience.type === 'occupancy' ? [{ type: 'occupancy', id: audience.id }] : [];
}

function sendMissedCallMessages(context: Context, call: Call): void {
  for (const inbox of listCalleeInboxes(context, call)) {
    sendMessage(context, inbox, 'personal', {
      type: 'missedCall',
      peer: call.from.party,
      pictureId: call.pictureId,
    });
  }
  if (call.callerMemberId && call.endReason === 'noAnswer') {
    sendMessage(context, { type: 'member', id: call.callerMemberId }, 'personal', {
      type: 'unansweredCall',
      peer: call.to.party,
    });
  }
}

export function recordCallStart(context: Context, call: Call): void {
  writeHistory(context, call, now => {
    insertCall(context.db, call, now);
    call.hooks.recordStart?.();
  });
}

export function recordCallAnswer(context: Context, call: Call, answerer?: MemberActor): void {
  writeHistory(context, call, now => {
    markCallAnswered(context.db, call.id, now);
    if (answerer) {
      call.hooks.recordAnswer?.(answerer);
    }
  });
}

export function recordCallFinish(context: Context, call: Call): void {
  writeHistory(context, call, now => {
    markCallFinished(context.db, call, now);
    if (call.state === 'missed') {
      sendMissedCallMessages(context, call);
    }
  });
}
