import type { Texts } from './texts';

export const signIn = {
  tagline: ['Your building’s front door, on your phone', '社區大小事，從門口開始'],
  title: ['Sign in', '登入'],
  phoneHint: [
    'Use the number that your community office registered.',
    '請使用在社區管理室登記的手機號碼。',
  ],
  phone: ['Mobile number', '手機號碼'],
  sendCode: ['Send code', '取得驗證碼'],
  codeTitle: ['Enter your code', '輸入驗證碼'],
  sentBy_sms: [
    'We sent 6 digits by SMS to {{phone}}.',
    '已將 6 位數驗證碼以簡訊傳送至 {{phone}}。',
  ],
  sentBy_email: [
    'We sent 6 digits to the e-mail address registered for {{phone}}.',
    '已將 6 位數驗證碼寄到 {{phone}} 登記的電子郵件。',
  ],
  code: ['Sign-in code', '驗證碼'],
  resend: ['Send a new code', '重新傳送驗證碼'],
  resendIn: ['Send a new code in {{seconds}} s', '{{seconds}} 秒後可重新傳送'],
  changeNumber: ['Use another number', '改用其他號碼'],
  pairLink: ['Set up a door panel', '設定門口機'],
  pairHint: [
    'An admin gets the code in Office → Door stations.',
    '配對碼請由管委會在「管理 → 門口機」取得。',
  ],
  pairingCode: ['Pairing code', '配對碼'],
  pair: ['Pair this device', '配對此裝置'],
} satisfies Texts;
