import { MINUTE_MS, SECOND_MS } from '@menkou/contract';
import type { CancelTimer, Clock } from '../../server/src/clock';
import type { OutsideLine, TelephonyGateway } from '../../server/src/gateways/telephony';

export const BUSY_NUMBER = '+886223450000';
export const LINE_ANSWER_DELAY_MS = 2 * SECOND_MS;
const LINE_HANGUP_DELAY_MS = 10 * MINUTE_MS;

/** A carrier whose every number rings, answers, echoes the caller, and in the end hangs up. */
export function createEchoTelephony(clock: Clock) {
  const timersByLine = new Map<OutsideLine, CancelTimer[]>();
  const receivedTones: string[] = [];
  const gateway: TelephonyGateway = {
    async dial(number, listener) {
      const line: OutsideLine = {
        sendAudio: listener.onAudio,
        sendTone: tone => receivedTones.push(tone),
      };
      timersByLine.set(line, [
        clock.setTimer(LINE_ANSWER_DELAY_MS, () =>
          number === BUSY_NUMBER ? listener.onEnd('busy') : listener.onAnswer(),
        ),
        clock.setTimer(LINE_HANGUP_DELAY_MS, () => listener.onEnd('hungUp')),
      ]);
      return line;
    },
    async hangup(line) {
      timersByLine.get(line)?.forEach(cancelTimer => cancelTimer());
      timersByLine.delete(line);
    },
    balance: async () => 1_000_000,
  };
  return { ...gateway, receivedTones, countOpenLines: () => timersByLine.size };
}
