import { v7 } from 'uuid';

/** A record's id. Time-ordered, so that new rows share index pages. Not for secrets. */
export const createId = (): string => v7();
