import { createRtpRewriter, hasKeyframeRequest } from './rtp';

function createPacket(ssrc, sequence, timestamp) {
  const packet = Buffer.alloc(12);
  packet.writeUInt16BE(0x806f, 0);
  packet.writeUInt16BE(sequence, 2);
  packet.writeUInt32BE(timestamp, 4);
  packet.writeUInt32BE(ssrc, 8);
  return packet;
}

test('sequence numbers and timestamps continue across a wrap, a late packet and a new source', () => {
  const rewritePacket = createRtpRewriter({ ssrc: 9, payloadType: 111, frameTicks: 960 });
  const packets = [
    createPacket(1, 65535, 5000),
    createPacket(1, 1, 6920),
    createPacket(1, 0, 5960),
    createPacket(2, 40000, 123),
  ].map(rewritePacket);
  expect(packets.map(packet => [packet.readUInt16BE(2), packet.readUInt32BE(4)])).toEqual([
    [1001, 960],
    [1003, 2880],
    [1002, 1920],
    [1004, 3840],
  ]);
});

test('a picture loss indication is found behind a receiver report', () => {
  const receiverReport = '80c9000100000001';
  expect(hasKeyframeRequest(Buffer.from(receiverReport, 'hex'))).toBe(false);
  expect(hasKeyframeRequest(Buffer.from(`${receiverReport}81ce00020000000100000002`, 'hex'))).toBe(
    true,
  );
});
