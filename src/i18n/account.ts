import type { Texts } from './texts';

export const account = {
  title: ['Account', '我的'],
  settings: ['Settings', '設定'],
  language: ['Language', '語言'],
  theme: ['Theme', '外觀'],
  theme_system: ['Same as the system', '跟隨系統'],
  theme_light: ['Light', '淺色'],
  theme_dark: ['Dark', '深色'],
  biometricLock: ['Biometric lock', '生物辨識鎖'],
  biometricLockHint: [
    'Ask for your face or fingerprint on return. Calls still ring.',
    '回到 App 時以臉部或指紋解鎖，不影響接聽來電。',
  ],
  biometricsUnavailable: [
    'Set up face or fingerprint unlock on this device first.',
    '請先在此裝置設定臉部或指紋解鎖。',
  ],
  lockedTitle: ['Menkou is locked', 'App 已鎖定'],
  unlockApp: ['Unlock Menkou', '解鎖 App'],
  useCode: ['Sign in with a new code', '改用驗證碼登入'],
  devices: ['My devices', '我的裝置'],
  thisDevice: ['This device', '目前裝置'],
  lastSeen: ['Last active {{time}}', '最近使用：{{time}}'],
  platform_android: ['Android', 'Android'],
  platform_ios: ['iPhone or iPad', 'iPhone 或 iPad'],
  platform_web: ['Browser', '瀏覽器'],
  signOut: ['Sign out', '登出'],
  signOutTitle: ['Sign out?', '要登出嗎？'],
  signOutHint: ['This device will stop ringing.', '登出後此裝置將不會響鈴。'],
  signOutDeviceTitle: ['Sign out {{name}}?', '要登出「{{name}}」嗎？'],
  switchHome: ['Switch home', '切換戶別'],
  switchHomeHint: [
    'This device rings only for the home that is selected.',
    '此裝置只會為目前選擇的戶別響鈴。',
  ],
  fallback: ['Tell me when the app cannot', 'App 收不到時另行通知'],
  fallback_email: [
    'Missed visitors, parcels, bills and reminders come by e-mail when no device of your home can be reached.',
    '您家的裝置都無法連線時，未接訪客、包裹、帳單與提醒會改以電子郵件通知。',
  ],
  fallback_sms: [
    'Missed visitors, parcels, bills and reminders come by SMS when no device of your home can be reached.',
    '您家的裝置都無法連線時，未接訪客、包裹、帳單與提醒會改以簡訊通知。',
  ],
  fallback_none: [
    'Give the office your e-mail address to use this.',
    '請向管理室登記電子郵件，才能使用這項功能。',
  ],
} satisfies Texts;
