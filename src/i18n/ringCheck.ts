import type { Texts } from './texts';

export const ringCheck = {
  title: ['Will my phone ring?', '我的手機會響嗎？'],
  ready: ['This device is set up to ring', '此裝置已可接收來電'],
  notReady: ['You may miss calls', '您可能會漏接來電'],
  onlyWhileOpen: [
    'This device rings only while Menkou is open. If nobody answers, the visitor is offered the guard.',
    '此裝置只有在門口 App 開啟時才會響鈴。無人接聽時，訪客可改呼叫管理室。',
  ],
  notifications: ['Notifications', '通知'],
  notificationsHint: ['To tell you of calls, parcels and notices', '用來通知來電、包裹與公告'],
  microphone: ['Microphone', '麥克風'],
  microphoneHint: ['Used only after you answer or place a call', '只在您接聽或撥號後使用'],
  fullScreen: ['Full-screen alerts', '全螢幕通知'],
  fullScreenHint: ['To show the visitor when the screen is off', '螢幕關閉時也能顯示訪客'],
  battery: ['Battery exemption', '不受電池最佳化限制'],
  batteryHint: ['To stay connected while the phone sleeps', '手機休眠時仍保持連線'],
  granted: ['On', '已開啟'],
  allow: ['Turn on', '開啟'],
  test: ['Test ring', '測試響鈴'],
  testHint: ['Answer it to hear your own voice.', '接聽後會聽到自己的聲音。'],
  testSent: ['This device rings in {{seconds}} seconds', '此裝置將在 {{seconds}} 秒後響鈴'],
} satisfies Texts;
