import type { LegOffer } from '@menkou/contract';

export interface LegOptions {
  video: 'none' | 'fromDevice' | 'toDevice';
  /** When false, audio is added by a second offer that the device holds until Answer. */
  hasAudio: boolean;
  onAudio(rtpPacket: Buffer): void;
  onVideo(rtpPacket: Buffer): void;
  onKeyframeRequest(): void;
  /** The connection failed or went silent. The owner should replace the leg. */
  onFailure(): void;
}

/** One device's WebRTC connection to the server. */
export interface Leg {
  getOffer(): LegOffer;
  /** Applies the device's answer to the outstanding offer. Throws if the SDP is unusable. */
  applyAnswer(sdp: string): void;
  sendAudio(rtpPacket: Buffer): void;
  sendVideo(rtpPacket: Buffer): void;
  requestKeyframe(): void;
  close(): void;
}

export interface MediaServer {
  createLeg(options: LegOptions): Leg;
  close(): void;
}
