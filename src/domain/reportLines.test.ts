import { parseReportLines } from './reportLines';

test('pasted rows are read without their header and total', () => {
  expect(
    parseReportLines(
      '項目\t金額\r\n保全\t118,000\r\n\r\nLift 2 repair\tNT$4,500\r\n支出合計\t122,500',
      'expense',
    ),
  ).toEqual({
    lines: [
      { label: '保全', amount: -118_000 },
      { label: 'Lift 2 repair', amount: -4500 },
    ],
  });
});

test.each(['管理費', '管理費\t100\t200', '退款\t-300', '利息 12.5', '管理費合計 480000'])(
  'the line %j is named as faulty',
  line => {
    expect(parseReportLines(`車位 500\n${line}`, 'income').faultyLine).toBe(line);
  },
);
