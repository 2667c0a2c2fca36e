import type { CallTarget, Home } from '@menkou/contract';
import type { PanelActor } from '../../actor';
import type { Context } from '../../context';
import type { Call, CallHooks, CallSide } from '../calls/call';
import type { CallManager } from '../calls/callManager';
import { createTargetResolver } from '../calls/callSides';
import { getDoorEventScope, recordDoorEvent } from './doorEvents.service';
import { getStation } from './stations.repository';
import { createPictureTaker } from './visitorPicture';

function createDoorHooks(context: Context, panel: PanelActor, to: CallSide): CallHooks {
  const scope = getDoorEventScope(panel.communityId, panel.stationId, to);
  let takePicture: CallHooks['onVideo'];
  return {
    recordStart() {
      takePicture = createPictureTaker(
        context,
        scope,
        recordDoorEvent(context, scope, 'ring', panel),
      );
    },
    recordAnswer: answerer => recordDoorEvent(context, scope, 'answer', answerer),
    onVideo: (packet, call) => takePicture?.(packet, call),
  };
}

/** Starts calls from door stations and remembers each station's latest call. */
export function createDoorCalls(context: Context, calls: CallManager) {
  const resolveTarget = createTargetResolver(context);
  // In memory on purpose: after a restart nobody holds a right to unlock.
  const latestCallsByStation = new Map<string, Call>();

  function ringFromDoor(panel: PanelActor, target: CallTarget, requestedHome?: Home): Call {
    const { communityId, stationId } = panel;
    const { label, hasVideo } = getStation(context.db, communityId, stationId);
    const from: CallSide = {
      party: { kind: 'station', stationId, label, hasVideo, requestedHome },
      audience: { type: 'station', id: stationId },
    };
    const to = resolveTarget(panel, target);
    const call = calls.startCall(panel, { from, to, hooks: createDoorHooks(context, panel, to) });
    latestCallsByStation.set(stationId, call);
    return call;
  }

  /** Stops ringing the home, if it still is, and rings the desk with that home's address. */
  function transferToGuard(panel: PanelActor): Call {
    const previous = latestCallsByStation.get(panel.stationId);
    if (previous?.state === 'ringing') {
      calls.finishCall(previous, 'cancelled');
    }
    const party = previous?.to.party;
    return ringFromDoor(panel, { kind: 'guard' }, party?.kind === 'home' ? party.home : undefined);
  }

  return {
    ringFromDoor,
    transferToGuard,
    findLatestCall: (stationId: string) => latestCallsByStation.get(stationId),
  };
}

export type DoorCalls = ReturnType<typeof createDoorCalls>;
