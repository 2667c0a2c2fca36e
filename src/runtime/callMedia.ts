import { SECOND_MS, type LegOffer } from '@menkou/contract';
import { ignoreError } from '../domain/errors';
import type { Capture, PeerConnection, VideoSource, WebRtc } from '../domain/webRtc';

const CONNECT_TIMEOUT_MS = 6 * SECOND_MS;

export interface MediaState {
  video: VideoSource | null;
  /** The leg did not connect in time, as on a network that blocks UDP. */
  isMediaBlocked: boolean;
  isMicrophoneDenied: boolean;
}

interface CallMediaListener {
  onChange(state: Partial<MediaState>): void;
  sendAnswer(legId: string, sdp: string): Promise<void>;
  /** A leg that was connected has lost its network path. */
  onPathLost(): void;
}

interface Leg {
  id: string;
  peer: PeerConnection;
  hasAudio: boolean;
  /** Offers are answered one after another. */
  negotiation: Promise<void>;
  connectTimer: ReturnType<typeof setTimeout>;
}

/** One call's microphone, camera and WebRTC connection to the server. */
export class CallMedia {
  private readonly webRtc: WebRtc;
  private readonly listener: CallMediaListener;
  /** Each resolves to null when the device could not be opened. */
  private microphone: Promise<Capture | null> | null = null;
  private camera: Promise<Capture | null> | null = null;
  private leg: Leg | null = null;

  constructor(webRtc: WebRtc, listener: CallMediaListener) {
    this.webRtc = webRtc;
    this.listener = listener;
  }

  /** Resolves false when the microphone is unavailable. */
  async openMicrophone(): Promise<boolean> {
    this.microphone ??= this.webRtc.openMicrophone().catch(() => {
      this.listener.onChange({ isMicrophoneDenied: true });
      return null;
    });
    return (await this.microphone) !== null;
  }

  openCamera(): void {
    this.camera ??= this.webRtc.openCamera().catch(() => null);
  }

  async setMuted(isMuted: boolean): Promise<void> {
    for (const track of (await this.microphone)?.stream.getTracks() ?? []) {
      track.enabled = !isMuted;
    }
  }

  /** Follows the server's leg. The offer that adds audio is held until `mayUseAudio` is true. */
  applyOffer(offer: LegOffer, mayUseAudio: boolean): void {
    if (this.leg?.id !== offer.id) {
      this.closeLeg();
      this.leg = this.createLeg(offer);
      this.queueAnswer(this.leg, offer.sdp, offer.hasAudio);
    }
    if (mayUseAudio && offer.audioSdp && !this.leg.hasAudio) {
      this.leg.hasAudio = true;
      this.queueAnswer(this.leg, offer.audioSdp, true);
    }
  }

  close(): void {
    this.closeLeg();
    this.microphone?.then(capture => capture?.close());
    this.camera?.then(capture => capture?.close());
  }

  private closeLeg(): void {
    clearTimeout(this.leg?.connectTimer);
    this.leg?.peer.close();
    this.leg = null;
  }

  private createLeg({ id, hasAudio }: LegOffer): Leg {
    const connectTimer = setTimeout(
      () => this.listener.onChange({ isMediaBlocked: true }),
      CONNECT_TIMEOUT_MS,
    );
    let wasConnected = false;
    const peer = this.webRtc.createPeerConnection({
      onVideo: video => this.listener.onChange({ video }),
      onStateChange: state => {
        if (state === 'connected') {
          wasConnected = true;
          clearTimeout(connectTimer);
          this.listener.onChange({ isMediaBlocked: false });
        } else if (wasConnected && state === 'disconnected' && this.leg?.id === id) {
          this.listener.onPathLost();
        }
      },
    });
    return { id, peer, hasAudio, connectTimer, negotiation: Promise.resolve() };
  }

  private queueAnswer(leg: Leg, offerSdp: string, sendsMedia: boolean): void {
    // A failure means that the leg was closed or the socket dropped; the server then replaces it.
    leg.negotiation = leg.negotiation
      .then(() => this.answerOffer(leg, offerSdp, sendsMedia))
      .catch(ignoreError);
  }

  private async answerOffer(
    { id, peer }: Leg,
    offerSdp: string,
    sendsMedia: boolean,
  ): Promise<void> {
    await peer.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    for (const capture of sendsMedia ? await Promise.all([this.microphone, this.camera]) : []) {
      capture?.stream.getTracks().forEach(track => peer.addTrack(track, capture.stream));
    }
    const { sdp = '' } = await peer.createAnswer();
    this.listener.sendAnswer(id, sdp).catch(ignoreError);
    await peer.setLocalDescription({ type: 'answer', sdp });
  }
}
