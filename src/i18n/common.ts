import type { Texts } from './texts';

export const common = {
  appName: ['Menkou', '門口'],
  back: ['Back', '返回'],
  cancel: ['Cancel', '取消'],
  close: ['Close', '關閉'],
  retry: ['Try again', '再試一次'],
  loading: ['Loading', '載入中'],
  loadFailed: ['Could not load', '無法載入'],
  clear: ['Clear', '清除'],
  choose: ['Choose', '請選擇'],
  today: ['Today', '今天'],
  offline: ['Offline', '離線中'],
  offlineHint: ['Showing what was last saved on this device', '顯示此裝置上次儲存的內容'],
  offlineReason: ['Not available while offline', '離線時無法使用'],
  connectingReason: ['Connecting…', '連線中…'],
  openSettings: ['Open settings', '開啟設定'],
  unread: ['Unread', '未讀'],
  selectItem: ['Select an item to see it here', '請從左側選擇項目'],
  discardTitle: ['Discard what you typed?', '要捨棄已輸入的內容嗎？'],
  discard: ['Discard', '捨棄'],
  keepEditing: ['Keep editing', '繼續編輯'],
  retryAfterMinutes_one: [
    'Too many attempts — try again in a minute',
    '嘗試次數過多，請 1 分鐘後再試',
  ],
  retryAfterMinutes_other: [
    'Too many attempts — try again in {{count}} minutes',
    '嘗試次數過多，請 {{count}} 分鐘後再試',
  ],
  role_resident: ['Resident', '住戶'],
  role_guard: ['Guard', '管理員'],
  role_admin: ['Committee admin', '管委會'],
  // dayjs format patterns.
  dayPattern: ['ddd D MMM', 'M月D日（dd）'],
  dayWithYearPattern: ['D MMM YYYY', 'YYYY年M月D日'],
} satisfies Texts;
