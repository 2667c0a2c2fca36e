import type { Texts } from './texts';

export const issues = {
  title: ['Issues', '報修'],
  issue: ['Issue', '報修'],
  empty: ['No issues here', '沒有報修紀錄'],
  emptyHint: [
    'Tap + to tell the committee what needs fixing.',
    '點選「＋」告訴管委會哪裡需要處理。',
  ],
  report: ['Report a problem', '我要報修'],
  category: ['Category', '類別'],
  allCategories: ['All categories', '所有類別'],
  text: ['What is wrong, and where?', '請描述狀況與地點'],
  category_water: ['Water', '給排水'],
  category_electrical: ['Lights and power', '照明與電力'],
  category_elevator: ['Lift', '電梯'],
  category_cleaning: ['Cleaning', '環境清潔'],
  category_noise: ['Noise', '噪音'],
  category_security: ['Security', '門禁安全'],
  category_other: ['Other', '其他'],
  status_open: ['Open', '待回覆'],
  status_replied: ['Replied', '已回覆'],
  status_closed: ['Closed', '已結案'],
  reply: ['Reply', '回覆'],
  reopenHint: ['Replying opens this issue again.', '回覆後會重新開啟這則報修。'],
  close: ['Close this issue', '結案'],
} satisfies Texts;
