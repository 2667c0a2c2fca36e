import {
  ApiError,
  MINUTE_MS,
  RECONNECT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
  type CallEndReason,
} from '@menkou/contract';
import type { Actor, MemberActor } from '../../actor';
import type { Context } from '../../context';
import { createId } from '../../ids';
import type { MediaServer } from '../../media/media';
import type { PresenceListener } from '../../realtime/commands';
import { listPushDevices, sendPush } from '../inbox/push';
import {
  getFinalState,
  listCallees,
  type Call,
  type CallHooks,
  type CallSide,
  type Participant,
} from './call';
import { recordCallAnswer, recordCallFinish, recordCallStart } from './callHistory';
import { CallRegistry } from './callRegistry';

/** A forgotten call would keep the panel busy and the home able to unlock. */
export const MAX_DOOR_CALL_MS = 5 * MINUTE_MS;

interface CallRequest {
  from: CallSide;
  to: CallSide;
  hooks?: CallHooks;
}

/** The call state machine: ringing → active → ended, or ringing → missed or declined. */
export class CallManager implements PresenceListener {
  private readonly context: Context;
  private readonly registry: CallRegistry;

  constructor(context: Context, media: MediaServer) {
    this.context = context;
    this.registry = new CallRegistry(context, media);
  }

  findCall(deviceId: string): Call | undefined {
    return this.registry.findParticipant(deviceId)?.call;
  }

  startCall(caller: Actor, request: CallRequest): Call {
    this.assertNotBusy(caller, request);
    const call = this.createCall(caller.communityId, caller.memberId, request);
    recordCallStart(this.context, call);
    this.registry.addParticipant(call, caller, true);
    this.ringIdleDevices(call);
    this.notifyDevices(call);
    sendPush(this.context, call.to.audience, { type: 'ring', callId: call.id });
    return call;
  }

  startCallFromServer(communityId: string, request: CallRequest): Call {
    const call = this.createCall(communityId, null, request);
    this.ringIdleDevices(call);
    return call;
  }

  answerCall(actor: MemberActor, callId: string): void {
    const answerer = this.getRingingCallee(actor, callId);
    const { call } = answerer;
    for (const callee of listCallees(call).filter(other => other !== answerer)) {
      this.registry.removeParticipant(callee);
    }
    this.activateCall(call, actor);
  }

  activateCall(call: Call, answerer?: MemberActor): void {
    call.cancelTimeout();
    if (call.from.party.kind === 'station') {
      call.cancelTimeout = this.context.clock.setTimer(MAX_DOOR_CALL_MS, () =>
        this.finishCall(call, 'hungUp'),
      );
    }
    call.state = 'active';
    call.answeredAtMs = this.context.clock.now();
    recordCallAnswer(this.context, call, answerer);
    this.notifyDevices(call);
    this.updateRingingCalls(call.communityId);
  }

  declineCall(actor: MemberActor, callId: string): void {
    const { call } = this.getRingingCallee(actor, callId);
    const memberDevices = this.registry
      .listEligibleActors(call)
      .filter(({ memberId }) => memberId === actor.memberId);
    call.declinedMemberIds.add(actor.memberId);
    for (const callee of listCallees(call).filter(
      other => other.actor.memberId === actor.memberId,
    )) {
      this.registry.removeParticipant(callee);
    }
    memberDevices.forEach(device => this.registry.sendState(device));
    const isPushPending = listPushDevices(this.context, call.to.audience).some(
      ({ memberId }) => !call.declinedMemberIds.has(memberId),
    );
    if (this.registry.listEligibleActors(call).length === 0 && !isPushPending) {
      this.finishCall(call, 'declined');
    } else {
      this.updateRingingCalls(call.communityId);
    }
  }

  /** Does nothing when the device is not in the call, since both ends may hang up at once. */
  hangUp(actor: Actor, callId: string): void {
    const participant = this.registry.findParticipant(actor.deviceId);
    if (participant?.call.id !== callId) {
      return;
    }
    if (participant.call.state === 'active') {
      this.finishCall(participant.call, 'hungUp');
    } else if (participant.isCaller) {
      this.finishCall(participant.call, 'cancelled');
    }
  }

  finishCall(call: Call, reason: CallEndReason): void {
    if (!this.registry.calls.delete(call)) {
      return;
    }
    call.cancelTimeout();
    call.state = getFinalState(call, reason);
    call.endReason = reason;
    call.endedAtMs = this.context.clock.now();
    call.hooks.onFinish?.();
    recordCallFinish(this.context, call);
    const waitingActors = this.registry
      .listEligibleActors(call)
      .filter(actor => this.findCall(actor.deviceId) !== call);
    for (const participant of [...call.participants]) {
      this.registry.removeParticipant(participant);
      this.registry.sendState(participant.actor, participant);
    }
    waitingActors.forEach(actor => this.registry.sendState(actor));
    this.updateRingingCalls(call.communityId);
  }

  finishAllCalls(): void {
    [...this.registry.calls].forEach(call => this.finishCall(call, 'connectionLost'));
  }

  applyAnswer(actor: Actor, legId: string, sdp: string): void {
    const leg = this.registry.findParticipant(actor.deviceId)?.leg;
    if (leg?.getOffer().id !== legId) {
      throw new ApiError('notFound');
    }
    try {
      leg.applyAnswer(sdp);
    } catch {
      throw ApiError.forField('sdp', 'invalid');
    }
    this.registry.sendState(actor);
  }

  handleConnect(actor: Actor): void {
    const participant = this.registry.findParticipant(actor.deviceId);
    if (participant) {
      participant.cancelReconnectTimer?.();
      // A new socket usually means a new network path, which the old leg cannot use.
      this.registry.replaceLeg(participant);
    } else {
      this.updateRingingCalls(actor.communityId);
      this.registry.sendState(actor);
    }
  }

  handleDisconnect(actor: Actor, isForced: boolean): void {
    const participant = this.registry.findParticipant(actor.deviceId);
    if (!participant) {
      return;
    }
    const { call, isCaller } = participant;
    if (call.state === 'ringing' && !isCaller) {
      this.registry.removeParticipant(participant);
      this.notifyDevices(call);
    } else if (isForced) {
      this.finishCall(call, 'connectionLost');
    } else {
      participant.cancelReconnectTimer = this.context.clock.setTimer(RECONNECT_TIMEOUT_MS, () =>
        this.finishCall(call, 'connectionLost'),
      );
    }
  }

  private createCall(
    communityId: string,
    callerMemberId: string | null,
    { from, to, hooks = {} }: CallRequest,
  ): Call {
    const call: Call = {
      id: createId(),
      communityId,
      from,
      to,
      callerMemberId,
      hooks,
      state: 'ringing',
      endReason: null,
      answeredAtMs: null,
      endedAtMs: null,
      isLastMinute: false,
      participants: new Set(),
      declinedMemberIds: new Set(),
      cancelTimeout: this.context.clock.setTimer(RING_TIMEOUT_MS, () =>
        this.finishCall(call, 'noAnswer'),
      ),
    };
    this.registry.calls.add(call);
    return call;
  }

  /** Between two homes a busy line is refused. Any call with the desk or a door waits instead. */
  private assertNotBusy(caller: Actor, { from, to }: CallRequest): void {
    if (this.findCall(caller.deviceId)) {
      throw new ApiError('deviceBusy');
    }
    const callees = this.registry.listEligibleActors({
      to,
      callerMemberId: caller.memberId,
      declinedMemberIds: new Set(),
    });
    const isBetweenHomes = from.party.kind === 'home' && to.party.kind === 'home';
    if (
      isBetweenHomes &&
      callees.length > 0 &&
      callees.every(({ deviceId }) => this.findCall(deviceId))
    ) {
      throw new ApiError('targetBusy');
    }
  }

  private getRingingCallee(actor: Actor, callId: string): Participant {
    const participant = this.registry.findParticipant(actor.deviceId);
    if (
      participant?.call.id !== callId ||
      participant.isCaller ||
      participant.call.state !== 'ringing'
    ) {
      throw new ApiError('callOver');
    }
    return participant;
  }

  private ringIdleDevices(call: Call): boolean {
    const idleActors = this.registry
      .listEligibleActors(call)
      .filter(({ deviceId }) => !this.findCall(deviceId));
    idleActors.forEach(actor => this.registry.addParticipant(call, actor, false));
    return idleActors.length > 0;
  }

  /** Gives each device that has become idle to the oldest call that is waiting for it. */
  private updateRingingCalls(communityId: string): void {
    for (const call of this.registry.listRingingCalls(communityId)) {
      if (this.ringIdleDevices(call)) {
        this.notifyDevices(call);
      }
    }
  }

  notifyDevices(call: Call): void {
    const actors = [
      ...[...call.participants].map(({ actor }) => actor),
      ...this.registry.listEligibleActors(call),
    ];
    new Map(actors.map(actor => [actor.deviceId, actor])).forEach(actor =>
      this.registry.sendState(actor),
    );
  }
}
