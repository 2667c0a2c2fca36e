import { MINUTE_MS, SECOND_MS } from '@menkou/contract';

/** Options for both platforms' `getCurrentPosition`. A rough, recent position is enough. */
export const POSITION_OPTIONS = { timeout: 4 * SECOND_MS, maximumAge: 5 * MINUTE_MS };

export interface LocationSource {
  /** Rejects without permission or when no position comes in time. Prompts only if `mayPrompt`. */
  getPosition(mayPrompt: boolean): Promise<{ coords: { latitude: number; longitude: number } }>;
}
