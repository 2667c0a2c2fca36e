import type { MessageContent, MessageKind } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Audience } from '../../realtime/connections';
import { insertMessage } from './messages.repository';

export interface MessageAudience extends Audience {
  type: 'member' | 'occupancy' | 'residents';
}

/** Stores a message and returns its id. */
export function sendMessage(
  context: Context,
  audience: MessageAudience,
  kind: MessageKind,
  content: MessageContent,
): string {
  const { db, clock, connections } = context;
  const id = insertMessage(db, {
    audienceId: audience.id,
    kind,
    content,
    now: getTimestamp(clock),
  });
  connections.publish('inbox', audience);
  return id;
}
