import type { Texts } from './texts';

export const attachments = {
  photo: ['Photo', '照片'],
  addPhoto: ['Add a photo', '加入照片'],
  takePhoto: ['Take a photo', '拍照'],
  addPdf: ['Add a PDF', '加入 PDF'],
  openPdf: ['Open the PDF', '開啟 PDF'],
  remove: ['Remove attachment', '移除附件'],
  uploading: ['Uploading', '上傳中'],
  failed: ['Not sent', '未送出'],
  tooMany_one: [
    'Only 1 photo can be attached; the rest were left out.',
    '只能附加 1 張照片，其餘已略過。',
  ],
  tooMany_other: [
    'Only {{count}} photos can be attached; the rest were left out.',
    '最多只能附加 {{count}} 張照片，其餘已略過。',
  ],
  tooLarge: ['A file larger than 5 MB was left out.', '已略過超過 5 MB 的檔案。'],
} satisfies Texts;
