import { isCallLive, isIncomingRing } from '../domain/callStatus';
import { ignoreError } from '../domain/errors';
import type { CallAction, SystemCall, SystemCalls } from '../domain/systemCalls';
import type { Formatter } from '../i18n/formatter';
import type { CallController, CallControllerState } from './callController';

function describeCall(
  { call, isAnswering }: CallControllerState,
  { t, formatParty }: Formatter,
): SystemCall | null {
  if (!call || !isCallLive(call)) {
    return null;
  }
  const isRinging = isIncomingRing(call) && !isAnswering;
  const ringingText = t(call.isDoorCall ? 'calls.visitorAtDoor' : 'calls.incoming');
  return {
    id: call.id,
    phase: isRinging ? 'ringing' : 'inProgress',
    title: formatParty(call.peer),
    body: isRinging ? ringingText : t('calls.inProgress'),
    answerLabel: t('calls.answer'),
    declineLabel: t('calls.decline'),
  };
}

/** Tells the system each time the call or its phase changes. */
export function syncSystemCalls(
  systemCalls: SystemCalls,
  controller: CallController,
  getFormatter: () => Formatter,
): void {
  let shownCall: SystemCall | null = null;
  controller.store.subscribe(state => {
    const call = describeCall(state, getFormatter());
    if (call?.id !== shownCall?.id || call?.phase !== shownCall?.phase) {
      shownCall = call;
      systemCalls.setCall(call);
    }
  });
}

/** Ignores a button of a ring that has already stopped. */
export function applyCallAction(
  controller: CallController,
  action: CallAction,
  callId: string,
): void {
  const { call } = controller.store.getState();
  if (call?.id !== callId || !isIncomingRing(call)) {
    return;
  }
  if (action === 'answer') {
    controller.answerCall().catch(ignoreError);
  } else {
    controller.endCall();
  }
}
