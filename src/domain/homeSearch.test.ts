import { formatHome } from '@menkou/contract';
import { createHomeSearch } from './homeSearch';

const searchHomes = createHomeSearch({
  buildings: [
    { name: 'A', streetNumber: '文化路88號' },
    { name: 'B', streetNumber: '' },
  ],
  homes: [
    ['A', 1, '23'],
    ['A', 3, '12'],
    ['A', 12, '3'],
    ['A', 12, '30'],
    ['B', 12, '3'],
  ].map(([building, floor, unit]) => ({ building, floor, unit })),
});

test.each([
  ['12F-3', ['A 12F-3', 'B 12F-3', 'A 12F-30']],
  ['12樓之3', ['A 12F-3', 'B 12F-3', 'A 12F-30']],
  ['Ｂ棟　１２樓之３', ['B 12F-3']],
  ['88號3樓', ['A 3F-12']],
  ['1f', ['A 1F-23']],
  ['b', ['B 12F-3']],
  ['7F', []],
])('%s finds %j', (query, expected) => {
  expect(searchHomes(query).map(home => formatHome(home, 'en'))).toEqual(expected);
});
