import { createBarcodes, readLastDay } from './storeBarcode';

test.each([
  // Odd positions: 1+0+0+1+3, 0, 0+0+0+0+0+0+4+0 = 9. Even: 6+4+1+2, 1, 4+1+0+0+0+2+0 = 21, so 10 → Y.
  ['1', 2400, '04019Y000002400'],
  // The extra 2 in an odd position makes 11, so 0 → A.
  ['1', 2402, '0401AY000002402'],
  // S counts 2 (odd sum 11 → A) and Z counts 9 (even sum 29 → 7).
  ['SZ', 2400, '0401A7000002400'],
  // J counts 1 (odd sum 10 → B) and K counts 2 (even sum 22 → X).
  ['JK', 2400, '0401BX000002400'],
])('reference %s and amount %i give the third segment %s', (reference, amount, expected) => {
  expect(
    createBarcodes({ collectionCode: 'ABC', lastDay: '2027-04-01', reference, amount }),
  ).toEqual(['160401ABC', reference.padStart(16, '0'), expected]);
});

test.each([
  ['160401ABC', '2027-04-01'],
  ['999999ABC', null],
])('segment %s has the last day %s', (first, expected) => {
  expect(readLastDay([first, '', ''])).toBe(expected);
});
