import { readDay, readPeriod } from './dateCells';
import { TableRow } from './tableRow';

const createRow = text => new TableRow(2, [text], { dueDate: 0, period: 0 });

test.each([
  '116/02/28',
  '116.2.28',
  '民國116年2月28日',
  '1160228',
  '2027/2/28',
  '20270228',
  '46446',
  '２０２７－０２－２８',
  '28/02/2027',
  '2/28/2027',
  '28-Feb-2027',
  'February 28, 2027',
  '2027/2/28 下午 03:05:00',
  '2027-02-28T00:00:00',
])('the day %s is 2027-02-28', text => {
  expect(readDay(createRow(text), 'dueDate')).toBe('2027-02-28');
});

test.each([
  '116/02',
  '116年2月',
  '11602',
  '202702',
  '2027-02',
  '2027/2/1',
  'Feb-27',
  '02/2027',
  '46419',
])('the period %s is 2027-02', text => {
  expect(readPeriod(createRow(text))).toBe('2027-02');
});

test.each([
  ['2027-02-30', 'invalidDate'],
  ['soon', 'invalidDate'],
  ['1/2/27', 'invalidDate'],
  ['05/06/2027', 'ambiguousDate'],
])('the day %s is refused as %s', (text, reason) => {
  expect(() => readDay(createRow(text), 'dueDate')).toThrow(reason);
});

test('the period 116.1 is ambiguous, because Excel shortens 116.10 to it', () => {
  expect(() => readPeriod(createRow('116.1'))).toThrow('ambiguousDate');
});
