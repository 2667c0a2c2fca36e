import { setImmediate } from 'node:timers';

const SENDS_PER_TURN = 200;

/** Runs sends in order, and yields to the event loop between batches so that a broadcast delays no ring. */
export function createSendQueue() {
  const pendingSends: (() => void)[] = [];
  let sendCountThisTurn = 0;

  function runSend(send: () => void): void {
    if (sendCountThisTurn++ === 0) {
      setImmediate(startTurn);
    }
    send();
  }

  function startTurn(): void {
    sendCountThisTurn = 0;
    pendingSends.splice(0, SENDS_PER_TURN).forEach(runSend);
  }

  return function enqueueSend(send: () => void): void {
    if (sendCountThisTurn < SENDS_PER_TURN) {
      runSend(send);
    } else {
      pendingSends.push(send);
    }
  };
}
