/* eslint-disable no-bitwise -- RTP headers are bit fields (RFC 3550 section 5.1). */

const RTP_HEADER_BYTES = 12;
const RTCP_PAYLOAD_FEEDBACK = 206;
const FEEDBACK_PICTURE_LOSS = 1;
const FEEDBACK_FULL_INTRA_REQUEST = 4;

/** RTP and RTCP share a port; RFC 5761 tells them apart by the second byte. */
export function isRtpPacket(packet: Buffer): boolean {
  if (packet.length < RTP_HEADER_BYTES || packet.readUInt8(0) >> 6 !== 2) {
    return false;
  }
  const packetType = packet.readUInt8(1);
  return packetType < 192 || packetType > 223;
}

export function hasKeyframeRequest(compoundRtcp: Buffer): boolean {
  for (
    let offset = 0;
    offset + 4 <= compoundRtcp.length;
    offset += (compoundRtcp.readUInt16BE(offset + 2) + 1) * 4
  ) {
    const format = compoundRtcp.readUInt8(offset) & 0x1f;
    const isFeedback = compoundRtcp.readUInt8(offset + 1) === RTCP_PAYLOAD_FEEDBACK;
    if (
      isFeedback &&
      (format === FEEDBACK_PICTURE_LOSS || format === FEEDBACK_FULL_INTRA_REQUEST)
    ) {
      return true;
    }
  }
  return false;
}

export interface RtpStream {
  ssrc: number;
  payloadType: number;
  /** One frame's duration in timestamp units, left as the gap when the source changes. */
  frameTicks: number;
}

/**
 * Copies packets into one outgoing stream. When the source changes, sequence numbers and
 * timestamps continue from the last ones sent; after a jump the receiver would drop them.
 */
export function createRtpRewriter({ ssrc, payloadType, frameTicks }: RtpStream) {
  let sourceSsrc: number | null = null;
  let sequenceOffset = 0;
  let timestampOffset = 0;
  let highestSequence = 1000;
  let highestTimestamp = 0;

  return function rewritePacket(source: Buffer): Buffer {
    if (source.readUInt32BE(8) !== sourceSsrc) {
      sourceSsrc = source.readUInt32BE(8);
      sequenceOffset = highestSequence + 1 - source.readUInt16BE(2);
      timestampOffset = highestTimestamp + frameTicks - source.readUInt32BE(4);
    }
    const sequence = (source.readUInt16BE(2) + sequenceOffset) & 0xffff;
    const timestamp = (source.readUInt32BE(4) + timestampOffset) >>> 0;
    if (((sequence - highestSequence) & 0xffff) < 0x8000) {
      highestSequence = sequence;
      highestTimestamp = timestamp;
    }
    const packet = Buffer.from(source);
    packet.writeUInt8((source.readUInt8(1) & 0x80) | payloadType, 1);
    packet.writeUInt16BE(sequence, 2);
    packet.writeUInt32BE(timestamp, 4);
    packet.writeUInt32BE(ssrc, 8);
    return packet;
  };
}
