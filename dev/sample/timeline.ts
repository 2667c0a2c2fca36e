import type { Home } from '@menkou/contract';
import type { ApiDevice } from '../apiDevice';
import type { SampleServer } from './sampleServer';

/** The signed-in devices and ids that sample events use. */
export interface SampleActors extends Record<
  'resident' | 'neighbour' | 'guard' | 'admin' | 'panel',
  ApiDevice
> {
  server: SampleServer;
  /** The resident's home. */
  householdId: string;
  otherHomes: Home[];
  /** The day `dayOffset` days from the real today. */
  getDay(dayOffset: number): string;
}

export interface SampleEvent {
  /** Days from today. An event on day 0 happens just before now, whatever its time. */
  dayOffset: number;
  time: string;
  run(): Promise<unknown>;
}

export function createEvent(dayOffset: number, time: string, run: SampleEvent['run']): SampleEvent {
  return { dayOffset, time, run };
}
