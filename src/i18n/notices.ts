import type { Texts } from './texts';

export const notices = {
  title: ['Notices', '公告'],
  notice: ['Notice', '公告'],
  kind: ['Section', '分類'],
  kind_announcement: ['Announcements', '社區公告'],
  kind_news: ['News', '最新消息'],
  kind_report: ['Financial reports', '財務報表'],
  empty: ['No notices yet', '還沒有公告'],
  emptyHint: ['What the committee publishes appears here.', '管委會發布的內容會顯示在這裡。'],
  write: ['Write a notice', '發布公告'],
  preview: ['Preview', '預覽'],
  publish: ['Publish', '發布'],
  withdraw: ['Withdraw', '撤回公告'],
  income: ['Income', '收入'],
  expense: ['Expenses', '支出'],
  balance: ['Balance', '本期結餘'],
  linesHint: [
    'One item and its amount on each line. You can paste two columns from a spreadsheet.',
    '每行一個項目與金額，可直接從試算表貼上兩欄。',
  ],
  unmatchedTotal: [
    'This is not the total of the lines above it. Remove or rename it: {{line}}',
    '這一行不等於上方各項的合計，請刪除或改名：{{line}}',
  ],
  faultyLine: ['Cannot read: {{line}}', '無法辨識：{{line}}'],
} satisfies Texts;
