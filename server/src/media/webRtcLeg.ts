import { randomUUID } from 'node:crypto';
import { SECOND_MS, type LegOffer } from '@menkou/contract';
import {
  Audio,
  PeerConnection,
  RtcpNackResponder,
  RtcpReceivingSession,
  Video,
  type DataChannel,
  type Track,
} from 'node-datachannel';
import type { Leg, LegOptions } from './media';
import { createRtpRewriter, hasKeyframeRequest, isRtpPacket, type RtpStream } from './rtp';
import { addPublicCandidate, removeCandidates } from './sdp';

const OPUS_STREAM: RtpStream = { ssrc: 0x4d4b0001, payloadType: 111, frameTicks: 960 };
const VP8_STREAM: RtpStream = { ssrc: 0x4d4b0002, payloadType: 96, frameTicks: 3000 };
const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1';
const VIDEO_BITS_PER_SECOND = 800_000;
/** libwebrtc ignores a keyframe request within 300 ms of the previous one. */
const KEYFRAME_INTERVAL_MS = 320;
const MAX_SILENT_SECONDS = 3;

export interface MediaSettings {
  port: number;
  /** The local address to listen on. All interfaces when undefined. */
  host?: string;
  publicAddress?: string;
}

const openChannels = new Set<Track | DataChannel>();

/**
 * node-datachannel frees a track's or channel's native state only in its onClosed callback.
 * One that is garbage-collected before then leaks, and crashes the process at shutdown.
 */
export function retainUntilClosed<Channel extends Track | DataChannel>(channel: Channel): Channel {
  openChannels.add(channel);
  channel.onClosed(() => openChannels.delete(channel));
  return channel;
}

function sendPacket(
  track: Track | null,
  packet: Buffer,
  rewritePacket: (packet: Buffer) => Buffer,
): void {
  try {
    if (track?.isOpen() && isRtpPacket(packet)) {
      track.sendMessageBinary(rewritePacket(packet));
    }
  } catch {
    // SRTP rejects a malformed packet, and the transport can close on another thread.
    // Either way the packet is dropped, as the network might have done.
  }
}

export class WebRtcLeg implements Leg {
  private readonly settings: MediaSettings;
  private readonly options: LegOptions;
  private readonly peer: PeerConnection;
  private readonly offer: LegOffer;
  private readonly rewriteAudio = createRtpRewriter(OPUS_STREAM);
  private readonly rewriteVideo = createRtpRewriter(VP8_STREAM);
  // Packets arrive in real time, so this timer does not use the injected clock.
  private readonly monitorTimer: NodeJS.Timeout;
  private audioTrack: Track | null = null;
  private videoTrack: Track | null = null;
  private dataChannel: DataChannel | null = null;
  /** Null until the device has sent media. */
  private silentSeconds: number | null = null;
  private keyframeTimer: NodeJS.Timeout | undefined;
  private isKeyframePending = false;
  private isClosed = false;

  constructor(settings: MediaSettings, options: LegOptions) {
    this.settings = settings;
    this.options = options;
    const id = randomUUID();
    this.peer = new PeerConnection(id, {
      iceServers: [],
      ...(settings.host && { bindAddress: settings.host }),
      enableIceUdpMux: true,
      portRangeBegin: settings.port,
      portRangeEnd: settings.port,
      disableAutoNegotiation: true,
      forceMediaTransport: true,
    });
    if (options.video !== 'none') {
      this.addVideoTrack();
    }
    if (options.hasAudio) {
      this.addAudioTrack();
    } else if (options.video === 'none') {
      // An offer needs one section. This one lets a voice call connect while it rings.
      this.dataChannel = retainUntilClosed(this.peer.createDataChannel('ring'));
    }
    this.offer = { id, sdp: this.createOfferSdp(), hasAudio: options.hasAudio, audioSdp: null };
    this.monitorTimer = setInterval(() => this.monitorConnection(), SECOND_MS);
  }

  getOffer(): LegOffer {
    return { ...this.offer };
  }

  applyAnswer(sdp: string): void {
    this.peer.setRemoteDescription(removeCandidates(sdp), 'answer');
    if (!this.audioTrack) {
      this.addAudioTrack();
      this.offer.audioSdp = this.createOfferSdp();
    }
  }

  sendAudio(rtpPacket: Buffer): void {
    sendPacket(this.audioTrack, rtpPacket, this.rewriteAudio);
  }

  sendVideo(rtpPacket: Buffer): void {
    sendPacket(this.videoTrack, rtpPacket, this.rewriteVideo);
  }

  /** Throttled: requests inside one interval are merged into one at its end. */
  requestKeyframe(): void {
    if (this.keyframeTimer) {
      this.isKeyframePending = true;
      return;
    }
    this.isKeyframePending = false;
    this.sendVideoFeedback(track => track.requestKeyframe());
    this.keyframeTimer = setTimeout(() => {
      this.keyframeTimer = undefined;
      if (this.isKeyframePending) {
        this.requestKeyframe();
      }
    }, KEYFRAME_INTERVAL_MS);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.monitorTimer);
    clearTimeout(this.keyframeTimer);
    this.audioTrack?.close();
    this.videoTrack?.close();
    this.dataChannel?.close();
    this.peer.close();
  }

  private createOfferSdp(): string {
    this.peer.setLocalDescription('offer');
    // With no ICE servers, gathering is synchronous and the description is complete.
    const sdp = this.peer.localDescription()?.sdp ?? '';
    const { publicAddress, port } = this.settings;
    return publicAddress ? addPublicCandidate(sdp, publicAddress, port) : sdp;
  }

  private addAudioTrack(): void {
    const audio = new Audio('audio', 'SendRecv');
    audio.addOpusCodec(OPUS_STREAM.payloadType, OPUS_PARAMETERS);
    audio.addSSRC(OPUS_STREAM.ssrc, 'menkou', 'audio', 'audio');
    this.audioTrack = retainUntilClosed(this.peer.addTrack(audio));
    this.receiveMedia(this.audioTrack, this.options.onAudio);
  }

  private addVideoTrack(): void {
    const isFromDevice = this.options.video === 'fromDevice';
    const video = new Video('video', isFromDevice ? 'RecvOnly' : 'SendOnly');
    video.addVP8Codec(VP8_STREAM.payloadType);
    if (isFromDevice) {
      this.videoTrack = retainUntilClosed(this.peer.addTrack(video));
      this.receiveMedia(this.videoTrack, this.options.onVideo);
      return;
    }
    video.addSSRC(VP8_STREAM.ssrc, 'menkou', 'video', 'video');
    this.videoTrack = retainUntilClosed(this.peer.addTrack(video));
    this.videoTrack.setMediaHandler(new RtcpNackResponder());
    this.videoTrack.onOpen(this.options.onKeyframeRequest);
    this.videoTrack.onMessage(packet => {
      if (hasKeyframeRequest(packet)) {
        this.options.onKeyframeRequest();
      }
    });
  }

  private receiveMedia(track: Track, onPacket: (packet: Buffer) => void): void {
    track.setMediaHandler(new RtcpReceivingSession());
    track.onMessage(packet => {
      if (!this.isClosed && isRtpPacket(packet)) {
        this.silentSeconds = 0;
        onPacket(packet);
      }
    });
  }

  private sendVideoFeedback(send: (track: Track) => void): void {
    try {
      if (this.options.video === 'fromDevice' && this.videoTrack?.isOpen()) {
        send(this.videoTrack);
      }
    } catch {
      // The transport closed on another thread after isOpen(). monitorConnection reports that.
    }
  }

  /** After a network change a leg stays "connected" but no packets arrive. */
  private monitorConnection(): void {
    if (this.silentSeconds !== null) {
      this.silentSeconds += 1;
      this.sendVideoFeedback(track => track.requestBitrate(VIDEO_BITS_PER_SECOND));
    }
    if (
      (this.silentSeconds ?? 0) > MAX_SILENT_SECONDS ||
      ['failed', 'closed'].includes(this.peer.state())
    ) {
      this.options.onFailure();
    }
  }
}
