import { createServer, type RequestListener } from 'node:http';
import { listenOnLoopback, LOOPBACK } from '../loopback';

/** A lock relay on loopback. Assign `handleRequest` to make it misbehave. */
export async function startRelay() {
  const handleRequest: RequestListener = (_request, response) => response.end('{"ison":true}');
  const server = createServer((request, response) => {
    relay.requestTimesMs.push(Date.now());
    relay.handleRequest(request, response);
  });
  const origin = `http://${LOOPBACK}:${await listenOnLoopback(server)}`;
  const requestTimesMs: number[] = [];
  const relay = {
    server,
    origin,
    url: `${origin}/relay/0?turn=on&timer=5`,
    requestTimesMs,
    handleRequest,
    stop: () => server.close().closeAllConnections(),
  };
  return relay;
}

export type StandInRelay = Awaited<ReturnType<typeof startRelay>>;
