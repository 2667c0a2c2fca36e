import type { Texts } from './texts';

export const schedules = {
  title: ['Schedules', '定期通知'],
  add: ['Add a schedule', '新增定期通知'],
  schedule: ['Schedule', '定期通知'],
  empty: ['No schedules yet', '還沒有定期通知'],
  emptyHint: [
    'Remind everyone of recycling day or a monthly meeting.',
    '可定期提醒住戶資源回收或每月例會。',
  ],
  frequency: ['Repeats', '重複'],
  weekly: ['Weekly', '每週'],
  monthly: ['Monthly', '每月'],
  weekdays: ['On', '星期'],
  monthDay: ['Day of the month', '日期'],
  monthDayHint: [
    'In a shorter month it is sent on the last day.',
    '當月沒有這一天時，改在月底最後一天發送。',
  ],
  time: ['Time', '時間'],
  weeklyRule: ['Every {{days}} at {{time}}', '每{{days}} {{time}}'],
  monthlyRule: ['Day {{day}} of each month at {{time}}', '每月 {{day}} 日 {{time}}'],
  nextTimes: ['Next three times', '接下來三次'],
  next: ['Next: {{time}}', '下次：{{time}}'],
  upcoming: ['Coming up', '即將到來'],
  delete: ['Delete this schedule', '刪除這則定期通知'],
} satisfies Texts;
