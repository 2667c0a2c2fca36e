import {
  ApiError,
  RECONNECT_TIMEOUT_MS,
  type CallSnapshot,
  type CallTarget,
  type DeviceCallState,
} from '@menkou/contract';
import { createStore } from 'zustand/vanilla';
import { getAudioMode, isCallLive, isIncomingRing, isVisitorWaiting } from '../domain/callStatus';
import { ignoreError } from '../domain/errors';
import type { Platform } from '../domain/platform';
import { CallMedia, type MediaState } from './callMedia';
import type { Connection } from './connection';

const ENDED_CALL_DISPLAY_MS = 1500;
/** Long enough to finish an unlock after the visitor has hung up. */
const WAITING_VISITOR_DISPLAY_MS = 15_000;
/** A waiting call rings as soon as this one ends, with Decline where End was. */
const DECLINE_GUARD_MS = 800;

export interface CallControllerState extends DeviceCallState, MediaState {
  /** On this device's clock. Null until the call is answered. */
  answeredAtMs: number | null;
  /** Answer was pressed and the server has not confirmed it yet. */
  isAnswering: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
}

const NO_CALL: Omit<CallControllerState, 'waitingCalls'> = {
  call: null,
  answeredAtMs: null,
  isAnswering: false,
  isMuted: false,
  isSpeakerOn: false,
  video: null,
  isMediaBlocked: false,
  isMicrophoneDenied: false,
};

/** This device's call. It follows the server's snapshots and runs with no screen mounted. */
export class CallController {
  readonly store = createStore<CallControllerState>(() => ({ ...NO_CALL, waitingCalls: [] }));
  private readonly platform: Platform;
  private readonly connection: Connection;
  private readonly sendsVideo: () => boolean;
  private media: CallMedia | null = null;
  private dismissTimer: ReturnType<typeof setTimeout> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  /** A call that was ended here. If the server has not heard, it is told again on reconnect. */
  private leftCallId: string | null = null;
  private activeCallEndedAtMs = 0;

  constructor(platform: Platform, connection: Connection, sendsVideo: () => boolean) {
    this.platform = platform;
    this.connection = connection;
    this.sendsVideo = sendsVideo;
    connection.subscribe('callState', state => this.applyServerState(state));
    connection.store.subscribe(
      ({ status }, previous) =>
        status !== previous.status && this.handleConnectionChange(status === 'online'),
    );
    this.store.subscribe((state, previous) => this.updateAudio(state, previous));
  }

  startCall(target: CallTarget): Promise<void> {
    return this.placeCall(() => this.connection.sendCommand('startCall', { target }));
  }

  dialOutside(number: string): Promise<void> {
    return this.placeCall(() => this.connection.sendCommand('dialOutside', { number }));
  }

  /** A panel rings without waiting for its camera, and even if it has none. */
  async ringFromDoor(target: CallTarget): Promise<void> {
    this.openCaptures();
    await this.sendStartCommand(() => this.connection.sendCommand('ringFromDoor', { target }));
  }

  async transferToGuard(): Promise<void> {
    await this.connection.sendCommand('transferToGuard', {});
  }

  async answerCall(): Promise<void> {
    const { call, isAnswering } = this.store.getState();
    if (!call || !isIncomingRing(call) || isAnswering) {
      return;
    }
    if (this.connection.store.getState().status !== 'online') {
      throw new ApiError('offline');
    }
    // The claim travels while the microphone opens. If it loses, the next snapshot ends the call.
    const claim = this.connection.sendCommand('answerCall', { callId: call.id });
    this.applyLegOffer(call, true);
    this.store.setState({ isAnswering: true });
    await claim.finally(() => this.store.setState({ isAnswering: false }));
  }

  /** Declines, cancels or hangs up. The microphone closes at once, even while offline. */
  endCall(): void {
    const { call } = this.store.getState();
    if (call && isCallLive(call)) {
      this.leftCallId = call.id;
      this.sendLeaveCommand(call);
    }
    this.clearCall();
  }

  declineCall(): void {
    if (Date.now() - this.activeCallEndedAtMs > DECLINE_GUARD_MS) {
      this.endCall();
    }
  }

  setMuted(isMuted: boolean): void {
    this.media?.setMuted(isMuted);
    this.store.setState({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.store.setState({ isSpeakerOn });
  }

  private async placeCall(sendCommand: () => Promise<unknown>): Promise<void> {
    if (this.media) {
      throw new ApiError('deviceBusy');
    }
    await this.sendStartCommand(async () => {
      if (!(await this.getMedia().openMicrophone())) {
        throw new ApiError('microphoneDenied');
      }
      await sendCommand();
    });
  }

  private async sendStartCommand(sendCommand: () => Promise<unknown>): Promise<void> {
    try {
      await sendCommand();
    } catch (error) {
      const { call } = this.store.getState();
      if (!isCallLive(call)) {
        this.clearCall(call);
      }
      throw error;
    }
  }

  private sendLeaveCommand(call: CallSnapshot): void {
    this.connection
      .sendCommand(isIncomingRing(call) ? 'declineCall' : 'endCall', { callId: call.id })
      .catch(ignoreError);
  }

  private getMedia(): CallMedia {
    this.media ??= new CallMedia(this.platform.webRtc, {
      onChange: state => this.store.setState(state),
      sendAnswer: (legId, sdp) => this.connection.sendCommand('answerOffer', { legId, sdp }),
      onPathLost: () => this.connection.reconnect(),
    });
    return this.media;
  }

  private openCaptures(): void {
    this.getMedia().openMicrophone();
    if (this.sendsVideo()) {
      this.getMedia().openCamera();
    }
  }

  private applyLegOffer({ leg }: CallSnapshot, mayUseAudio: boolean): void {
    if (mayUseAudio) {
      this.openCaptures();
    }
    if (leg) {
      this.getMedia().applyOffer(leg, mayUseAudio);
    }
  }

  private clearCall(endedCall: CallSnapshot | null = null): void {
    if (this.store.getState().call?.state === 'active') {
      this.activeCallEndedAtMs = Date.now();
    }
    clearTimeout(this.dismissTimer);
    clearTimeout(this.reconnectTimer);
    this.media?.close();
    this.media = null;
    this.store.setState({ ...NO_CALL, call: endedCall });
  }

  /** Without a socket the server cannot end the call here, so the device applies the server's rules. */
  private handleConnectionChange(isOnline: boolean): void {
    const { call } = this.store.getState();
    const dropCall = () => this.applyServerState({ call: null, waitingCalls: [] });
    clearTimeout(this.reconnectTimer);
    if (!isOnline && isIncomingRing(call)) {
      dropCall();
    } else if (!isOnline && isCallLive(call)) {
      this.reconnectTimer = setTimeout(dropCall, RECONNECT_TIMEOUT_MS);
    }
  }

  private applyServerState({ call, waitingCalls }: DeviceCallState): void {
    const shownCall = this.store.getState().call;
    this.store.setState({ waitingCalls });
    if (call?.id === this.leftCallId) {
      if (isCallLive(call)) {
        this.sendLeaveCommand(call);
      }
    } else if (call && isCallLive(call)) {
      this.showLiveCall(call);
    } else if (call) {
      this.showEndedCall(call);
    } else if (isIncomingRing(shownCall)) {
      this.clearCall();
    } else if (shownCall && isCallLive(shownCall)) {
      // The call ended while this device was disconnected.
      this.showEndedCall({ ...shownCall, state: 'ended', endReason: 'connectionLost' });
    }
  }

  private showLiveCall(call: CallSnapshot): void {
    const shownCall = this.store.getState().call;
    const isNewCall = shownCall?.id !== call.id;
    clearTimeout(this.dismissTimer);
    // Only a new outgoing call keeps the media that was opened before its first snapshot.
    if (isNewCall && (isCallLive(shownCall) || call.direction === 'incoming')) {
      this.clearCall();
    }
    const { isAnswering, isSpeakerOn } = this.store.getState();
    this.applyLegOffer(call, isAnswering || !isIncomingRing(call));
    this.store.setState({
      call,
      answeredAtMs: call.state === 'active' ? Date.now() - call.activeMs : null,
      isSpeakerOn: isNewCall ? call.isDoorCall : isSpeakerOn,
    });
  }

  /** A result that the caller needs to read stays until it is closed. */
  private showEndedCall(call: CallSnapshot): void {
    this.clearCall(call);
    if (call.direction === 'incoming' || call.endReason === 'hungUp') {
      this.dismissTimer = setTimeout(
        () => this.store.setState({ call: null }),
        isVisitorWaiting(call) ? WAITING_VISITOR_DISPLAY_MS : ENDED_CALL_DISPLAY_MS,
      );
    }
  }

  private updateAudio(state: CallControllerState, previous: CallControllerState): void {
    const { callAudio } = this.platform;
    const mode = getAudioMode(state.call, state.isAnswering);
    const hasModeChanged = mode !== getAudioMode(previous.call, previous.isAnswering);
    if (hasModeChanged) {
      callAudio.setMode(mode);
    }
    const hasRoute = mode === 'ringback' || mode === 'talking';
    if (hasRoute && (hasModeChanged || state.isSpeakerOn !== previous.isSpeakerOn)) {
      callAudio.setSpeakerOn?.(state.isSpeakerOn);
    }
  }
}
