import { errors } from './errors';
import type { Texts } from './texts';

export const imports = {
  title_roster: ['Import roster', '匯入住戶名冊'],
  hint_roster: [
    'One row for each person, with their home, name and mobile number. Nobody is removed.',
    '每人一列，包含戶別、姓名與手機號碼。匯入不會移除任何人。',
  ],
  formats: [
    '.xlsx or CSV, up to 5 MB. You see a preview before anything is saved.',
    '支援 .xlsx 或 CSV，上限 5 MB。儲存前會先顯示預覽。',
  ],
  chooseFile: ['Choose a file', '選擇檔案'],
  otherFile: ['Another file', '換一個檔案'],
  template: ['Get the template', '下載範本'],
  chooseSheet: ['Which sheet should be imported?', '要匯入哪一個工作表？'],
  columns: ['Columns', '欄位對應'],
  chooseColumns: ['Choose which column holds each of these.', '請選擇下列資料各在哪一欄。'],
  notInFile: ['Not in the file', '檔案中沒有'],
  unusedColumns: ['Not used: {{headers}}', '未使用的欄位：{{headers}}'],
  row: ['Row {{number}}', '第 {{number}} 列'],
  approveRow: ['Apply row {{number}}', '套用第 {{number}} 列'],
  commit: ['Import', '確認匯入'],
  fixFaults: [
    'Correct the faulty rows in the file, then choose it again.',
    '請先修正檔案中有誤的資料列，再重新選擇。',
  ],
  nothingToDo: ['This file changes nothing.', '這個檔案沒有需要變更的資料。'],
  done: ['Imported', '匯入完成'],
  outcome_fault: ['Faulty', '有誤'],
  outcome_needsApproval: ['Skipped', '略過'],
  outcome_add: ['New', '新增'],
  outcome_change: ['Changed', '變更'],
  outcome_unchanged: ['Unchanged', '不變'],
  column_building: ['Building', '棟別'],
  column_floor: ['Floor', '樓層'],
  column_unit: ['Unit', '戶號'],
  column_name: ['Name', '姓名'],
  column_phone: ['Mobile number', '手機號碼'],
  column_email: ['E-mail', '電子郵件'],
  column_voter: ['Voter', '投票人'],
  reason_required: ['The cell is empty', '欄位是空的'],
  reason_tooLong: ['Too long', '內容太長'],
  reason_malformedRow: [
    'More cells than the header has; a comma may be missing its quotation marks',
    '欄位比標題列多，可能有逗號沒有加上引號',
  ],
  reason_unreadableText: [
    'A character cannot be read; save the file as .xlsx',
    '有無法辨識的字元，請另存為 .xlsx',
  ],
  reason_shortenedNumber: [
    'Excel shortened this number; format the column as text and enter it again',
    'Excel 把數字縮短了，請將欄位設為文字後重新輸入',
  ],
  reason_invalidFloor: ['Not a floor', '不是有效的樓層'],
  reason_invalidPhone: ['Must be exactly one mobile number', '必須剛好是一組手機號碼'],
  reason_invalidEmail: ['Not an e-mail address', '不是有效的電子郵件'],
  reason_invalidVoter: ['Write yes, or leave it empty', '請填「是」或留空'],
  reason_unitIsDate: [
    'Excel turned this unit into a date; write it like 12F-3',
    'Excel 把戶號變成日期了，請改寫成 12樓之3',
  ],
  reason_ambiguousHome: [
    'Cannot tell which home this is; write it like A-12F-3',
    '無法判斷是哪一戶，請寫成 A棟12樓之3',
  ],
  reason_buildingMissing: ['The building is missing', '缺少棟別'],
  reason_phoneHasOtherName: [
    'An earlier row has this number under another name',
    '前面的資料列已有相同號碼，但姓名不同',
  ],
  reason_phoneInOtherCommunity: errors.phoneInOtherCommunity,
  reason_householdFull: errors.householdFull,
  reason_secondVoter: [
    'An earlier row already names this home’s voter',
    '前面的資料列已指定這一戶的投票人',
  ],
  reason_wasRemoved: [
    'This number was removed or moved earlier; tick to add it',
    '這個號碼曾被停用或搬遷，勾選後才會加入',
  ],
  reason_replacesVoter: [
    'The home has another voter; tick to replace them',
    '這一戶已有其他投票人，勾選後才會取代',
  ],
  reason_noCodeAddress: [
    'Cannot receive a sign-in code without an e-mail address',
    '沒有電子郵件，將無法收到登入驗證碼',
  ],
} satisfies Texts;
