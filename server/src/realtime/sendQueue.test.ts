import { waitUntil } from '../../../test/support/waitUntil';
import { createSendQueue } from './sendQueue';

const INDEXES = Array.from({ length: 1000 }, (_value, index) => index);

function enqueueBroadcast() {
  const enqueueSend = createSendQueue();
  const sentIndexes = [];
  INDEXES.forEach(index => enqueueSend(() => sentIndexes.push(index)));
  return sentIndexes;
}

test('a broadcast yields after its first batch', () => {
  expect(enqueueBroadcast()).toHaveLength(200);
});

test('every send of a broadcast runs once, in order', async () => {
  const sentIndexes = enqueueBroadcast();
  await waitUntil(() => sentIndexes.length >= INDEXES.length);
  expect(sentIndexes).toEqual(INDEXES);
});
