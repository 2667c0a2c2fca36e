import pino, { type DestinationStream, type Logger } from 'pino';

/** Gateway errors can quote their request, so digit runs and e-mail addresses are masked. */
function serializeError(error: unknown): { stack: string } {
  const text = error instanceof Error ? (error.stack ?? error.message) : String(error);
  return {
    stack: text.replace(/\d{6,}/g, '[digits]').replace(/[\w.+-]+@[\w-]+\.[\w.-]+/g, '[email]'),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
