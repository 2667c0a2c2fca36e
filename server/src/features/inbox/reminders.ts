import { HOUR_MS, type MessageContent } from '@menkou/contract';
import type { Context } from '../../context';
import { createRateLimiter } from '../../rateLimiter';
import { sendMessage } from './inbox.service';

const REMINDERS_PER_SUBJECT = { maxCount: 1, windowMs: HOUR_MS };

/** Returns a function that reminds several homes, at most once an hour for each `subjectId`. */
export function createReminderSender(context: Context) {
  const limiter = createRateLimiter(context.clock, REMINDERS_PER_SUBJECT);

  return function sendReminders<Recipient extends { occupancyId: string }>(
    subjectId: string,
    homes: Recipient[],
    getContent: (home: Recipient) => MessageContent,
  ) {
    limiter.consume(subjectId);
    for (const home of homes) {
      sendMessage(
        context,
        { type: 'occupancy', id: home.occupancyId },
        'personal',
        getContent(home),
      );
    }
    return { homeCount: homes.length };
  };
}
