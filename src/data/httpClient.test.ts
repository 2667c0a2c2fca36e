import { createServer } from 'node:http';
import { endpoints, SECOND_MS } from '@menkou/contract';
import { createUpload } from '../../dev/apiDevice';
import { listenOnLoopback, LOOPBACK } from '../../dev/loopback';
import { createHttpClient } from './httpClient';

afterEach(() => jest.useRealTimers());

test('a transfer that keeps moving outlasts the 15 s timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const server = createServer();
  const client = createHttpClient(`http://${LOOPBACK}:${await listenOnLoopback(server)}`);
  const onProgress = jest.fn(() => jest.advanceTimersByTime(10 * SECOND_MS));
  server.on('request', (request, response) =>
    request.resume().on('end', () => response.end('{"id":"1"}')),
  );
  const reply = await client.sendRequest(
    endpoints.uploadAttachment,
    {},
    { file: createUpload(Buffer.alloc(1_000_000)), onProgress },
  );
  server.close().closeAllConnections();
  expect(onProgress.mock.calls.length).toBeGreaterThan(1);
  expect(reply).toEqual({ id: '1' });
});
