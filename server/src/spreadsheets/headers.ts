import { normalizeText, type ImportColumn } from '@menkou/contract';

export const HEADER_SEARCH_ROW_COUNT = 30;

/** The first name of each column is the one that templates use. */
const HEADER_NAMES: Record<ImportColumn, string[]> = {
  building: ['棟別', '棟', 'building'],
  floor: ['樓層', '樓', 'floor'],
  unit: ['戶號', '戶別', '門牌', '房號', 'unit'],
  name: ['姓名', '住戶姓名', 'name'],
  phone: ['手機', '手機號碼', '電話', '行動電話', 'phone', 'mobile'],
  email: ['電子郵件', '信箱', '電子信箱', 'email'],
  voter: ['投票人', '投票代表', 'voter'],
  period: ['期別', '月份', '帳單月份', 'period'],
  item: ['項目', '收費項目', 'item'],
  amount: ['金額', '總金額', '帳單金額', '應繳金額', 'amount'],
  dueDate: ['繳費期限', 'due date'],
  status: ['繳費狀態', '狀態', 'status'],
  reference: ['銷帳編號', 'reference'],
  barcode1: ['條碼一', '條碼1', 'barcode 1'],
  barcode2: ['條碼二', '條碼2', 'barcode 2'],
  barcode3: ['條碼三', '條碼3', 'barcode 3'],
  amountPaid: ['實繳金額', '繳費金額', 'amount paid'],
  paidOn: ['繳費日期', 'paid on'],
  transaction: ['交易序號', 'transaction'],
};

/** Ignores case, spacing, punctuation and a note in brackets: `Due_Date (YYYY/MM/DD)*`. */
function normalizeHeader(text: string): string {
  return normalizeText(text.slice(0, 100)).replace(/\([^)]*\)|\[[^\]]*\]|[\s_*:.#-]/g, '');
}

const COLUMNS_BY_HEADER = new Map(
  Object.entries(HEADER_NAMES).flatMap(([column, names]) =>
    names.map(name => [normalizeHeader(name), column]),
  ),
);

export function listHeaderIndexes(headers: string[], column: ImportColumn): number[] {
  return headers.flatMap((header, index) =>
    COLUMNS_BY_HEADER.get(normalizeHeader(header)) === column ? [index] : [],
  );
}

/** Ranks a row as the header: by known names first, then by the number of filled cells. */
export function scoreHeaderRow(row: string[]): number {
  const filledCells = row.slice(0, 200).filter(cell => cell.trim());
  const knownCount = filledCells.filter(cell =>
    COLUMNS_BY_HEADER.has(normalizeHeader(cell)),
  ).length;
  return knownCount * 1000 + filledCells.length;
}

/** A header in both languages that the reader recognises: `繳費期限 (due date)`. */
export function formatHeader(column: ImportColumn): string {
  return `${HEADER_NAMES[column][0]} (${HEADER_NAMES[column].find(name => /^[a-z]/.test(name))})`;
}

const HEADER_HINTS: Partial<Record<ImportColumn, RegExp>> = {
  building: /棟|座|BUILD|BLOCK|TOWER/,
  floor: /樓層|FLOOR/,
  email: /郵件|信箱|MAIL/,
  voter: /投票|VOT/,
  item: /項目|類別|ITEM/,
  status: /狀態|狀況|情形|已繳|PAID|STATUS/,
  reference: /銷帳|帳號|REF/,
  transaction: /交易.*號|TRANS/,
};

/** Whether an unknown header looks like `column`. Ignoring it could merge homes or re-bill them. */
export function hasSimilarHeader(headers: string[], column: ImportColumn): boolean {
  return headers
    .map(normalizeHeader)
    .some(header => !COLUMNS_BY_HEADER.has(header) && HEADER_HINTS[column]?.test(header));
}
