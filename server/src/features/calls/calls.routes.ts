import type { callCommands, callEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import type { CommandHandlers } from '../../realtime/commands';
import type { CallManager } from './callManager';
import { listCalls } from './calls.repository';
import { createTargetResolver, getMemberSide } from './callSides';
import { createTestRinger } from './testRing';

export function createCallRoutes({ db }: Context): Routes<typeof callEndpoints> {
  return {
    listCalls: (page, actor) => listCalls(db, getMemberSide(db, actor).audience.id, page),
  };
}

export function createCallCommands(
  context: Context,
  calls: CallManager,
): CommandHandlers<typeof callCommands> {
  const scheduleTestRing = createTestRinger(context, calls);
  const resolveTarget = createTargetResolver(context);
  return {
    startCall({ target }, actor) {
      const from = getMemberSide(context.db, actor);
      return { callId: calls.startCall(actor, { from, to: resolveTarget(actor, target) }).id };
    },
    answerCall: ({ callId }, actor) => calls.answerCall(actor, callId),
    declineCall: ({ callId }, actor) => calls.declineCall(actor, callId),
    endCall: ({ callId }, actor) => calls.hangUp(actor, callId),
    testRing: (_input, actor) => scheduleTestRing(actor),
    answerOffer: ({ legId, sdp }, actor) => calls.applyAnswer(actor, legId, sdp),
  };
}
