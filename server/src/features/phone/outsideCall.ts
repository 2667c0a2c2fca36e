import type { PhoneQuote } from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { CancelTimer } from '../../clock';
import type { Context } from '../../context';
import type { OutsideLine, TelephonyGateway } from '../../gateways/telephony';
import { callGateway } from '../../gateways/timeout';
import type { Call } from '../calls/call';
import type { CallManager } from '../calls/callManager';
import { forwardAudio } from '../calls/callMedia';
import { getMemberSide } from '../calls/callSides';
import { createCallMeter, type CallMeter } from './callMeter';

interface OutsideCallParts {
  context: Context;
  calls: CallManager;
  gateway: TelephonyGateway;
}

/** Joins one member's call to a line of the telephony gateway, and meters it. */
export class OutsideCall {
  readonly call: Call;
  private readonly parts: OutsideCallParts;
  private readonly meter: CallMeter;
  private line: OutsideLine | null = null;
  private cancelMinuteTimer: CancelTimer | undefined;

  constructor(parts: OutsideCallParts, caller: MemberActor, quote: PhoneQuote) {
    this.parts = parts;
    this.meter = createCallMeter(parts.context, caller, quote);
    this.call = parts.calls.startCall(caller, {
      from: getMemberSide(parts.context.db, caller),
      // A call never rings its caller, so this audience rings no device.
      to: {
        party: { kind: 'outside', number: quote.number },
        audience: { type: 'device', id: caller.deviceId },
      },
      hooks: {
        skipsHistory: true,
        onAudio: packet => this.runGuarded(() => this.line?.sendAudio(packet)),
        onFinish: () => this.handleFinish(),
      },
    });
    this.runGuarded(() => callGateway(parts.context.clock, () => this.dialNumber(quote.number)));
  }

  sendTone(tone: string): void {
    this.runGuarded(() => this.line?.sendTone(tone));
  }

  /** Any failure of the gateway or of a charge ends this call and nothing else. */
  private async runGuarded(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      this.parts.context.logger.error({ err: error, callId: this.call.id }, 'Outside call failed');
      this.parts.calls.finishCall(this.call, 'lineFailed');
    }
  }

  private async dialNumber(number: string): Promise<void> {
    const { gateway, calls } = this.parts;
    if (!((await gateway.balance()) > 0)) {
      throw new Error('The telephony gateway reports no credit');
    }
    if (this.call.endReason) {
      return;
    }
    this.line = await gateway.dial(number, {
      onAnswer: () => this.handleAnswer(),
      onAudio: packet => forwardAudio(this.call, packet),
      onEnd: reason => calls.finishCall(this.call, reason),
    });
    if (this.call.endReason) {
      this.releaseLine();
    }
  }

  private handleAnswer(): void {
    if (this.call.state === 'ringing') {
      this.parts.calls.activateCall(this.call);
      this.runGuarded(() => this.startMinute());
    }
  }

  private getElapsedMs(): number {
    const nowMs = this.parts.context.clock.now();
    return nowMs - (this.call.answeredAtMs ?? nowMs);
  }

  private startMinute(): void {
    const { calls, context } = this.parts;
    if (!this.meter.canAffordMinute()) {
      calls.finishCall(this.call, 'balanceExhausted');
      return;
    }
    const paidMs = this.meter.chargeMinute();
    this.call.isLastMinute = !this.meter.canAffordMinute();
    calls.notifyDevices(this.call);
    // A call of exactly 60 s is one minute, so the next one starts a millisecond later.
    this.cancelMinuteTimer = context.clock.setTimer(paidMs + 1 - this.getElapsedMs(), () =>
      this.runGuarded(() => this.startMinute()),
    );
  }

  private releaseLine(): void {
    const { line } = this;
    this.line = null;
    if (line) {
      this.runGuarded(() => this.parts.gateway.hangup(line));
    }
  }

  private handleFinish(): void {
    this.cancelMinuteTimer?.();
    this.releaseLine();
    this.runGuarded(() => this.meter.recordLength(this.getElapsedMs()));
  }
}
