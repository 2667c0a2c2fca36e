import type { DeviceCallState } from '@menkou/contract';
import { PeerConnection, type Track } from 'node-datachannel';
import { isRtpPacket } from '../server/src/media/rtp';
import { retainUntilClosed } from '../server/src/media/webRtcLeg';
import { ignoreError } from '../src/domain/errors';
import type { ApiDevice } from './apiDevice';
import { LOOPBACK } from './loopback';

const SSRCS = { audio: 1001, video: 1002 };
const PAYLOAD_TYPES = { audio: 111, video: 96 };
const TICKS_PER_PACKET = 960;

type MediaKind = keyof typeof SSRCS;

/** Gives an ApiDevice a real WebRTC leg that sends and counts RTP packets, with no codec. */
export function attachMediaPeer(device: ApiDevice) {
  const receivedCounts = { audio: 0, video: 0 };
  const sentCounts = { audio: 0, video: 0 };
  const tracks = new Map<string, Track>();
  const answeredOffers = new Set<string>();
  let leg: { id: string; peer: PeerConnection } | null = null;

  function closeLeg(): void {
    tracks.forEach(track => track.close());
    tracks.clear();
    answeredOffers.clear();
    leg?.peer.close();
    leg = null;
  }

  function openLeg(id: string) {
    const peer = new PeerConnection(id, {
      iceServers: [],
      bindAddress: LOOPBACK,
      forceMediaTransport: true,
    });
    peer.onDataChannel(retainUntilClosed);
    peer.onTrack(track => {
      const kind = track.mid() === 'audio' ? 'audio' : 'video';
      tracks.set(kind, retainUntilClosed(track));
      track.onMessage(packet => isRtpPacket(packet) && receivedCounts[kind]++);
    });
    return { id, peer };
  }

  function answerOffer({ id, peer }: NonNullable<typeof leg>, offer: string): void {
    answeredOffers.add(offer);
    peer.setRemoteDescription(offer, 'offer');
    const sdp = String(peer.localDescription()?.sdp).replace(
      /a=mid:(audio|video)/g,
      (line, kind: MediaKind) => `${line}\r\na=ssrc:${SSRCS[kind]} cname:peer`,
    );
    device.sendCommand('answerOffer', { legId: id, sdp }).catch(ignoreError);
  }

  device.emitter.on('callState', ({ call }: DeviceCallState) => {
    if (call?.leg?.id !== leg?.id) {
      closeLeg();
      leg = call?.leg ? openLeg(call.leg.id) : null;
    }
    for (const offer of [call?.leg?.sdp, call?.state === 'active' && call.leg?.audioSdp]) {
      if (leg && offer && !answeredOffers.has(offer)) {
        answerOffer(leg, offer);
      }
    }
  });

  /** `firstByte` holds the version and the padding, extension and CSRC fields. */
  function sendPacket(kind: MediaKind, payload: Uint8Array, firstByte = 0x80): void {
    const header = Buffer.from([firstByte, PAYLOAD_TYPES[kind], ...Array<number>(10).fill(0)]);
    header.writeUInt16BE(++sentCounts[kind] % 2 ** 16, 2);
    header.writeUInt32BE((sentCounts[kind] * TICKS_PER_PACKET) % 2 ** 32, 4);
    header.writeUInt32BE(SSRCS[kind], 8);
    tracks.get(kind)?.sendMessageBinary(Buffer.concat([header, payload]));
  }

  return {
    receivedCounts,
    sentCounts,
    sendPacket,
    closeLeg,
    isOpen: (kind: MediaKind) => tracks.get(kind)?.isOpen() === true,
  };
}
