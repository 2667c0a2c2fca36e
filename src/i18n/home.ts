import type { Texts } from './texts';

export const home = {
  title: ['Home', '首頁'],
  morning: ['Good morning', '早安'],
  afternoon: ['Good afternoon', '午安'],
  evening: ['Good evening', '晚安'],
  guard: ['Guard', '管理室'],
  services: ['Services', '社區服務'],
  unread_personal: ['New messages', '未讀訊息'],
  unread_visitor: ['Visitor alerts', '訪客通知'],
  unread_parcel: ['New parcels', '包裹通知'],
  nothingWaiting: ['Nothing is waiting for you', '目前沒有待辦事項'],
  latestNotices: ['Latest notices', '最新公告'],
  seeAll: ['See all', '查看全部'],
  notificationsOff: [
    'Notifications are off, so you may miss calls.',
    '通知已關閉，您可能會漏接來電。',
  ],
  allowNotifications: ['Allow notifications', '開啟通知'],
  unreachable: [
    'This device cannot always be reached, so you may miss calls.',
    '此裝置可能無法隨時收到來電，您可能會漏接。',
  ],
} satisfies Texts;
