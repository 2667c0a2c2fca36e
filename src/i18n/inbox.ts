import type { Texts } from './texts';

export const inbox = {
  title: ['Inbox', '收件匣'],
  empty_personal: ['No messages yet', '還沒有訊息'],
  missedCall: ['Missed call from {{name}}', '{{name}} 的未接來電'],
  unansweredCall: ['Missed call: no answer from {{name}}', '撥給{{name}}，無人接聽'],
} satisfies Texts;
