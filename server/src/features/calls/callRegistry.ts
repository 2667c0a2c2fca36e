import type { CallSnapshot, WaitingCall } from '@menkou/contract';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import type { MediaServer } from '../../media/media';
import { isReachable } from '../inbox/fallback.service';
import { listCallees, type Call, type Participant } from './call';
import { createParticipantLeg } from './callMedia';

type CallRecipients = Pick<Call, 'to' | 'callerMemberId' | 'declinedMemberIds'>;

/** Tracks which device is in which call, owns their legs, and sends each device its state. */
export class CallRegistry {
  /** Oldest first. */
  readonly calls = new Set<Call>();
  private readonly participantsByDevice = new Map<string, Participant>();
  private readonly context: Context;
  private readonly media: MediaServer;

  constructor(context: Context, media: MediaServer) {
    this.context = context;
    this.media = media;
  }

  findParticipant(deviceId: string): Participant | undefined {
    return this.participantsByDevice.get(deviceId);
  }

  listRingingCalls(communityId: string): Call[] {
    return [...this.calls].filter(
      call => call.communityId === communityId && call.state === 'ringing',
    );
  }

  /** The connected devices that `call` should ring, including ones that are on another call. */
  listEligibleActors({ to, callerMemberId, declinedMemberIds }: CallRecipients): Actor[] {
    return this.context.connections
      .listActors(to.audience)
      .filter(({ memberId }) => memberId !== callerMemberId && !declinedMemberIds.has(memberId));
  }

  addParticipant(call: Call, actor: Actor, isCaller: boolean): void {
    const participant: Participant = { actor, call, isCaller, leg: null };
    call.participants.add(participant);
    this.participantsByDevice.set(actor.deviceId, participant);
    this.replaceLeg(participant);
  }

  removeParticipant(participant: Participant): void {
    participant.cancelReconnectTimer?.();
    participant.leg?.close();
    participant.leg = null;
    participant.call.participants.delete(participant);
    this.participantsByDevice.delete(participant.actor.deviceId);
  }

  /** Opens a new leg and sends its offer. If that fails, the call goes on without media. */
  replaceLeg(participant: Participant): void {
    participant.leg?.close();
    participant.leg = null;
    try {
      participant.leg = createParticipantLeg(this.media, participant, () =>
        this.replaceLeg(participant),
      );
    } catch (error) {
      this.context.logger.error({ err: error }, 'Creating a media leg failed');
    }
    this.sendState(participant.actor);
  }

  /** Pass `participant` to send the final snapshot of a call that the device has left. */
  sendState(actor: Actor, participant = this.findParticipant(actor.deviceId)): void {
    this.context.connections.emitCallState(actor.deviceId, {
      call: participant ? this.createSnapshot(participant) : null,
      waitingCalls: this.listWaitingCalls(actor),
    });
  }

  private listWaitingCalls({ communityId, deviceId }: Actor): WaitingCall[] {
    const currentCall = this.findParticipant(deviceId)?.call;
    return this.listRingingCalls(communityId)
      .filter(call => currentCall && call !== currentCall)
      .filter(call => this.listEligibleActors(call).some(actor => actor.deviceId === deviceId))
      .map(call => ({ id: call.id, peer: call.from.party }));
  }

  private getReachability(call: Call): CallSnapshot['reachability'] {
    const eligibleActors = this.listEligibleActors(call);
    if (eligibleActors.length === 0) {
      // A resident is not told whether a neighbour's phones are connected.
      const isHidden = call.from.party.kind === 'home' && call.to.party.kind !== 'guard';
      return isHidden || isReachable(this.context, call.to.audience) ? 'ringing' : 'unreachable';
    }
    const isEveryoneBusy =
      listCallees(call).length === 0 &&
      eligibleActors.every(({ deviceId }) => this.findParticipant(deviceId));
    return isEveryoneBusy ? 'waiting' : 'ringing';
  }

  private createSnapshot(participant: Participant): CallSnapshot {
    const { call, isCaller, leg } = participant;
    return {
      id: call.id,
      direction: isCaller ? 'outgoing' : 'incoming',
      state: call.state,
      endReason: call.endReason,
      peer: (isCaller ? call.to : call.from).party,
      isDoorCall: call.from.party.kind === 'station',
      reachability: this.getReachability(call),
      activeMs: call.answeredAtMs === null ? 0 : this.context.clock.now() - call.answeredAtMs,
      isLastMinute: call.isLastMinute,
      leg: leg?.getOffer() ?? null,
    };
  }
}
