import type { CallTarget } from '@menkou/contract';
import type { PanelActor } from '../../actor';
import type { Context } from '../../context';
import type { Call, CallSide } from '../calls/call';
import type { CallManager } from '../calls/callManager';
import { createTargetResolver } from '../calls/callSides';
import { getDoorEventScope, recordDoorEvent } from './doorEvents.service';
import { getStation } from './stations.repository';

/** Starts calls from door stations and remembers each station's latest call. */
export function createDoorCalls(context: Context, calls: CallManager) {
  const resolveTarget = createTargetResolver(context);
  // In memory on purpose: after a restart nobody holds a right to unlock.
  const latestCallsByStation = new Map<string, Call>();

  function ringFromDoor(panel: PanelActor, target: CallTarget): Call {
    const { communityId, stationId } = panel;
    const { label, hasVideo } = getStation(context.db, communityId, stationId);
    const from: CallSide = {
      party: { kind: 'station', stationId, label, hasVideo },
      audience: { type: 'station', id: stationId },
    };
    const to = resolveTarget(panel, target);
    const scope = getDoorEventScope(communityId, stationId, to);
    const call = calls.startCall(panel, {
      from,
      to,
      hooks: {
        recordStart: () => recordDoorEvent(context, scope, 'ring', panel),
        recordAnswer: answerer => recordDoorEvent(context, scope, 'answer', answerer),
      },
    });
    latestCallsByStation.set(stationId, call);
    return call;
  }

  return {
    ringFromDoor,
    findLatestCall: (stationId: string) => latestCallsByStation.get(stationId),
  };
}

export type DoorCalls = ReturnType<typeof createDoorCalls>;
