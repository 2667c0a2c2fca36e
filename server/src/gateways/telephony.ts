/** Audio in both directions is RTP packets of Opus at 48 kHz. */
export interface OutsideLine {
  sendAudio(rtpPacket: Buffer): void;
  /** `tone` is one of 0–9, * and #. */
  sendTone(tone: string): void;
}

interface LineListener {
  onAnswer(): void;
  onAudio(rtpPacket: Buffer): void;
  onEnd(reason: 'hungUp' | 'busy' | 'lineFailed'): void;
}

export interface TelephonyGateway {
  /** Resolves once the call is placed, without waiting for an answer. */
  dial(number: string, listener: LineListener): Promise<OutsideLine>;
  /** Called once for every line, whichever end finished the call. */
  hangup(line: OutsideLine): Promise<void>;
  /** The operator's credit with the carrier. No call is placed unless it is above zero. */
  balance(): Promise<number>;
}
