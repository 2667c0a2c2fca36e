import {
  MAX_REPORT_LINE_COUNT,
  parseAmount,
  reportLineSchema,
  type ReportLine,
} from '@menkou/contract';

const SUMMARY_LABEL = /(合計|小計|總計|結餘)$|^(sub|grand )?total( income| expenses?)?$|^balance$/i;
const HEADER_LINE = /^\D*(金額|amount)\D*$|^(收入|支出|income|expenses?)$/i;

/** A line pasted from a spreadsheet has tabs; a typed one ends with a space and its amount. */
function splitLine(line: string): string[] {
  const cells = line.includes('\t') ? line.split('\t') : line.split(/\s+(?=\S+$)/);
  return cells.map(cell => cell.trim()).filter(Boolean);
}

function isSumOfLastLines(amount: number | null, lines: ReportLine[]): boolean {
  return lines.some((_line, index) => Math.abs(sumReportLines(lines.slice(index))) === amount);
}

/**
 * Reads one side of a report, a label and an amount on each line. Headers, and totals of the
 * lines above them, are skipped. `faultyLine` is the first line that cannot be read.
 */
export function parseReportLines(
  text: string,
  side: 'income' | 'expense',
): { lines: ReportLine[]; faultyLine?: string; isUnmatchedTotal?: boolean } {
  const lines: ReportLine[] = [];
  for (const line of text.split(/[\r\n]+/).map(untrimmed => untrimmed.trim())) {
    const [label = '', amountText = '', ...extraCells] = splitLine(line);
    if (line === '' || HEADER_LINE.test(line)) {
      continue;
    }
    if (SUMMARY_LABEL.test(label)) {
      if (isSumOfLastLines(parseAmount(amountText), lines)) {
        continue;
      }
      return { lines, faultyLine: line, isUnmatchedTotal: true };
    }
    const parsed = reportLineSchema.safeParse({ label, amount: parseAmount(amountText) }).data;
    if (!parsed || extraCells.length > 0 || lines.length >= MAX_REPORT_LINE_COUNT / 2) {
      return { lines, faultyLine: line };
    }
    if (parsed.amount > 0) {
      lines.push({ label, amount: side === 'income' ? parsed.amount : -parsed.amount });
    }
  }
  return { lines };
}

export function formatReportLines(lines: ReportLine[]): string {
  return lines.map(({ label, amount }) => `${label} ${Math.abs(amount)}`).join('\n');
}

export function sumReportLines(lines: ReportLine[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}

export function splitReportLines(lines: ReportLine[]) {
  return {
    income: lines.filter(line => line.amount >= 0),
    expense: lines.filter(line => line.amount < 0),
  };
}
