import { ERRORS, type ErrorCode, type FieldErrorCode } from '@menkou/contract';
import type { Texts } from './texts';

const CHINESE_MESSAGES: Record<ErrorCode, string> = {
  offline: '無法連線到伺服器',
  timeout: '伺服器回應逾時',
  unexpected: '發生錯誤，請再試一次',
  microphoneDenied: '麥克風權限已關閉，請到設定開啟後才能通話',
  invalidInput: '部分欄位有誤',
  signInRequired: '請重新登入',
  forbidden: '您沒有權限執行這項操作',
  notFound: '這個項目已不存在',
  alreadySaved: '上一次送出的內容已儲存，請先確認再重新送出',
  tooLarge: '內容太大，無法傳送',
  rateLimited: '嘗試次數過多，請稍後再試',
  internal: '伺服器發生錯誤',
  storageFull: '伺服器目前無法儲存資料，請聯絡社區管理室',
  notRegistered: '此號碼尚未登記，請聯絡社區管理室',
  wrongCode: '驗證碼不正確',
  codeExpired: '驗證碼已失效，請重新取得',
  noCodeAddress: '沒有可寄送驗證碼的電子郵件，請聯絡社區管理室',
  codeNotSent: '驗證碼無法送出，請再試一次或聯絡社區管理室',
  deviceBusy: '此裝置正在通話中',
  targetBusy: '對方忙線中，請稍後再撥',
  ownHome: '無法撥給自己家',
  callOver: '這通來電已結束',
  stationOffline: '門口機離線',
  unlockNotAllowed: '門口機呼叫您家時才能開門',
  unlockExpired: '開門指令逾時，請再試一次',
  relayNotSet: '這道門尚未設定電鎖，請聯絡社區管理室',
  relayFailed: '電鎖沒有回報已開門',
  householdFull: '此戶人數已滿（8 人）',
  homeExists: '這一戶已經存在',
  homeInUse: '這一戶已有成員或紀錄，無法刪除',
  alreadyMember: '這個號碼已登記在這裡',
  phoneInOtherCommunity: '這個號碼已登記在其他社區',
  memberInactive: '請先恢復這位成員，再變更戶別',
  guardWithHome: '管理員不屬於任何一戶，請另以住戶身分加入同一個號碼',
  lastAdmin: '不能移除最後一位管委會成員',
  voterNotMember: '投票人必須是這一戶的現有成員',
  relayNotAllowed: '伺服器維運人員尚未允許這個電鎖位址',
  fileTooLarge: '檔案超過 5 MB',
  tooManyRows: '試算表太大，上限為 20,000 列',
  unreadableFile: '無法讀取檔案，請另存為沒有密碼的 .xlsx 或 CSV',
  emptyFile: '檔案的標題列下方沒有資料',
  unclosedQuote: '檔案中有未成對的引號',
  importUnresolved: '請先選擇工作表與欄位',
  importFaulty: '部分資料列有誤，因此沒有匯入任何資料',
  cameraDenied: '相機權限已關閉，請到設定開啟，或改從相簿選取',
  unreadablePhoto: '這不是可讀取的照片，請使用 5000 萬像素以下的 JPEG、PNG 或 WebP',
  unreadablePdf: '這不是 PDF 檔',
  parcelCollected: '這件包裹已被領取',
};

/** The English messages are the contract's own. */
export const errors = Object.fromEntries(
  Object.entries(CHINESE_MESSAGES).map(([code, chinese]) => [
    code,
    [ERRORS[code as ErrorCode][1], chinese] as const,
  ]),
) as Record<ErrorCode, Texts[string]>;

export const fieldErrors: Record<FieldErrorCode, Texts[string]> = {
  required: ['This is required', '此欄位必填'],
  invalid: ['This is not valid', '格式不正確'],
  tooLong: ['This is too long', '內容太長'],
  outOfRange: ['This is out of range', '超出可接受的範圍'],
  invalidPhone: [
    'Enter a mobile number, such as 0912 345 678',
    '請輸入手機號碼，例如 0912 345 678',
  ],
  invalidEmail: ['Enter an e-mail address', '請輸入正確的電子郵件'],
  invalidFloor: ['Enter a floor, such as 12 or B1', '請輸入樓層，例如 12 或 B1'],
  invalidCoordinates: [
    'Enter latitude, then longitude: 25.0330, 121.5654',
    '請依序輸入緯度與經度：25.0330, 121.5654',
  ],
};
