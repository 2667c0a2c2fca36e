import type { AppNotification, MessageContent, MessageKind } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import type { Audience } from '../../realtime/connections';
import { queueFallback } from './fallback.service';
import * as messages from './messages.repository';
import { sendPush } from './push';

export interface MessageAudience extends Audience {
  type: 'member' | 'occupancy' | 'residents';
}

export function sendNotification(
  context: Context,
  audience: MessageAudience,
  notification: AppNotification,
): void {
  context.connections.emit(audience, 'notification', notification);
  sendPush(context, audience, { type: 'notification', notification });
}

/** Stores a message, notifies its readers, and returns its id. */
export function sendMessage(
  context: Context,
  audience: MessageAudience,
  kind: MessageKind,
  content: MessageContent,
): string {
  const { db, clock, connections } = context;
  const id = messages.insertMessage(db, {
    audienceId: audience.id,
    kind,
    content,
    now: getTimestamp(clock),
  });
  connections.publish('inbox', audience);
  sendNotification(context, audience, { id, target: 'message', content });
  queueFallback(context, audience, id, content);
  return id;
}

/** Changes a message without notifying again or resetting its read state. */
export function updateMessage(
  { db, connections }: Context,
  audience: MessageAudience,
  id: string,
  content: MessageContent,
): void {
  messages.updateMessageContent(db, id, content);
  connections.publish('inbox', audience);
}

export function withdrawMessage(
  { db, connections }: Context,
  audience: MessageAudience,
  id: string,
): void {
  messages.deleteMessage(db, id);
  connections.publish('inbox', audience);
  connections.emit(audience, 'notificationWithdrawn', { id });
}
