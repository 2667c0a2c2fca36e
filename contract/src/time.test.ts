import { toInstant, toLocalDay } from './time';

test('the local day changes at midnight in the given zone', () => {
  expect(toLocalDay('2027-01-31T15:59:59Z', 'Asia/Taipei')).toBe('2027-01-31');
  expect(toLocalDay('2027-01-31T16:00:00Z', 'Asia/Taipei')).toBe('2027-02-01');
});

test('a time just after a daylight-saving change uses the new offset', () => {
  expect(toInstant('2027-03-14', '03:30', 'America/New_York')).toBe('2027-03-14T07:30:00.000Z');
});
