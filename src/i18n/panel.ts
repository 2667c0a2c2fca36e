import type { Texts } from './texts';

export const panel = {
  chooseBuilding: ['Which building?', '請選擇棟別'],
  chooseFloor: ['Which floor?', '請選擇樓層'],
  chooseUnit: ['Which home?', '請選擇戶號'],
  mainBuilding: ['Main building', '本棟'],
  callGuard: ['Call the guard', '呼叫管理室'],
  talking: ['Please speak', '請說話'],
  noSound: ['This panel cannot send sound', '門口機目前無法傳送聲音'],
  comeIn: ['Please come in', '請進'],
  outOfService: ['The intercom is not connected', '對講機目前無法連線'],
  phoneOffice: ['Please phone the office: {{phone}}', '請致電管理室：{{phone}}'],
  otherLanguage: ['中文', 'English'],
  pictureNotice: [
    'A picture of each visitor is kept for {{days}} days.',
    '按鈴時會拍攝訪客照片，保存 {{days}} 天。',
  ],
} satisfies Texts;
