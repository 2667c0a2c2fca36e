/* eslint-disable no-bitwise -- The VP8 payload descriptor is a bit field (RFC 7741 section 4.2). */

const MAX_PACKETS_PER_FRAME = 300;

/** Returns the VP8 data behind the RTP header and the payload descriptor. */
function readPayload(packet: Buffer): { data: Buffer; startsFrame: boolean } {
  const readByte = (index: number) => packet[index] ?? 0;
  let offset = 12 + 4 * (readByte(0) & 0x0f);
  if (readByte(0) & 0x10) {
    offset += 4 + 4 * (256 * readByte(offset + 2) + readByte(offset + 3));
  }
  const descriptor = readByte(offset++);
  const extension = descriptor & 0x80 ? readByte(offset++) : 0;
  if (extension & 0x80) {
    offset += readByte(offset) & 0x80 ? 2 : 1;
  }
  offset += (extension & 0x40 ? 1 : 0) + (extension & 0x30 ? 1 : 0);
  const paddingLength = readByte(0) & 0x20 ? readByte(packet.length - 1) : 0;
  return {
    data: packet.subarray(offset, packet.length - paddingLength),
    startsFrame: (descriptor & 0x17) === 0x10,
  };
}

function isKeyframe(data: Buffer): boolean {
  return data.toString('hex', 3, 6) === '9d012a' && (data.readUInt8(0) & 1) === 0;
}

/** Returns a function that takes RTP packets, and returns a keyframe when one is complete. */
export function createKeyframeAssembler() {
  let parts: Buffer[] = [];
  let expectedSequence = 0;

  return function addPacket(packet: Buffer): Buffer | null {
    const { data, startsFrame } = readPayload(packet);
    const sequence = packet.readUInt16BE(2);
    if (startsFrame) {
      parts = isKeyframe(data) ? [data] : [];
    } else if (parts.length > 0) {
      parts =
        sequence === expectedSequence && parts.length < MAX_PACKETS_PER_FRAME
          ? [...parts, data]
          : [];
    }
    expectedSequence = (sequence + 1) & 0xffff;
    const endsFrame = (packet.readUInt8(1) & 0x80) !== 0;
    return endsFrame && parts.length > 0 ? Buffer.concat(parts.splice(0)) : null;
  };
}

/** A VP8 keyframe behind a RIFF header is a WebP image. */
export function wrapAsWebp(keyframe: Buffer): Buffer {
  const padding = Buffer.alloc(keyframe.length % 2);
  const header = Buffer.from('RIFF....WEBPVP8 ....');
  header.writeUInt32LE(12 + keyframe.length + padding.length, 4);
  header.writeUInt32LE(keyframe.length, 16);
  return Buffer.concat([header, keyframe, padding]);
}
