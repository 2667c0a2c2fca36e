import type { Texts } from './texts';

export const doors = {
  title: ['Doors', '門禁'],
  events: ['Door events', '門禁紀錄'],
  noEvents: ['No door events yet', '還沒有門禁紀錄'],
  noEventsHint: ['Rings, answers and unlocks are listed here.', '按鈴、接聽與開門都會記錄在這裡。'],
  online: ['Online', '已連線'],
  unlock: ['Unlock', '開門'],
  unlockName: ['Unlock {{name}}', '開啟{{name}}'],
  confirmTitle: ['Unlock {{name}}?', '要開啟{{name}}嗎？'],
  confirmHint: ['Your name is recorded in the door’s history.', '門禁紀錄會記下您的姓名。'],
  opened: ['Door is open', '門已開啟'],
  onlyWhenRung: ['Unlocks when it rings your home', '呼叫您家時才能開門'],
  event_ring: ['Visitor rang', '訪客按鈴'],
  event_answer: ['Answered by {{name}}', '{{name}} 接聽'],
  outcome_opened: ['Unlocked by {{name}}', '{{name}} 開門'],
  outcome_failed: ['Unlock by {{name}} failed', '{{name}} 開門失敗'],
  outcome_unconfirmed: ['Unlock by {{name}} not confirmed', '{{name}} 開門（未確認）'],
  picture: ['Picture of the visitor', '訪客照片'],
} satisfies Texts;
