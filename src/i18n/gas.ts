import type { Texts } from './texts';

export const gas = {
  title: ['Gas reading', '瓦斯抄表'],
  lastReading: ['Last reading ({{period}})', '上次度數（{{period}}）'],
  reading: ['Meter reading', '本期度數'],
  submit: ['Submit', '送出'],
  submitted: ['Submitted', '已回報'],
  missing: ['Not submitted', '尚未回報'],
  correct: ['Correct this reading', '更正度數'],
  correctHint: ['You can correct it until the month ends.', '月底前都可以更正。'],
  replacedTitle: ['Meter replaced?', '是否更換過瓦斯表？'],
  replacedHint: ['This is lower than the last reading.', '這個度數比上次還低。'],
  replacedConfirm: ['Yes, it was replaced', '是，已換表'],
  replacedCancel: ['No, let me correct it', '沒有，我要修改'],
  replaced: ['Meter replaced', '已換表'],
  usage: ['Used {{value}} m³', '用量 {{value}} 度'],
  history: ['History', '歷史紀錄'],
  empty: ['No readings yet', '還沒有抄表紀錄'],
  noneMissing: ['Every home has submitted', '所有住戶都已回報'],
  remind: ['Remind those missing', '提醒未回報住戶'],
} satisfies Texts;
