import { parseMobileNumber } from './phoneNumber';

test.each([
  '0912345678',
  '0912-345-678',
  '912345678',
  '+8860912345678',
  '＋８８６ ９１２ ３４５ ６７８',
  '886912345678',
  '(0912) 345 678',
])('%s is read as a Taiwanese mobile', text => {
  expect(parseMobileNumber(text)).toBe('+886912345678');
});

test.each([
  '',
  '0912',
  '0912345678;0922333444',
  '0912345678/0922333444',
  '02-87654321',
  '9.12E+08',
])('%s is refused', text => {
  expect(parseMobileNumber(text)).toBeNull();
});
