import type { Directory, Home } from '@menkou/contract';

/** Splits `A棟12樓之3`, `a 12f-3` and `Ａ－１２－３` alike into `A`, `12`, `3`. */
function splitAddress(text: string): string[] {
  const spaced = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(\d)F/g, '$1 ')
    .replace(/[棟樓之號室]/g, ' ');
  return spaced.match(/\d+|[^\d\s\-_/,.#]+/g) ?? [];
}

const joinParts = (parts: string[]) => parts.map(part => `${part} `).join('');

/**
 * Returns a search over the directory. A query may start at the street number, the building
 * or the floor, and its last part may be incomplete. Exact matches come first.
 */
export function createHomeSearch({ homes, buildings }: Pick<Directory, 'homes' | 'buildings'>) {
  const prefixesByBuilding = new Map(
    buildings.map(({ name, streetNumber }) => {
      const streetParts = splitAddress(streetNumber);
      const streetPrefixes = streetParts.map((_part, index) => joinParts(streetParts.slice(index)));
      return [name, ['', joinParts(splitAddress(name)), ...streetPrefixes]];
    }),
  );
  const units = [...new Set(homes.map(home => home.unit))];
  const keysByUnit = new Map(units.map(unit => [unit, joinParts(splitAddress(unit))]));
  const entries = homes.map(home => {
    const floor = home.floor < 0 ? `B ${-home.floor}` : home.floor;
    const floorAndUnit = `${floor} ${keysByUnit.get(home.unit)}`;
    const prefixes = prefixesByBuilding.get(home.building) ?? [''];
    return { home, keys: prefixes.map(prefix => prefix + floorAndUnit) };
  });

  return function searchHomes(query: string): Home[] {
    const wholeKey = joinParts(splitAddress(query));
    if (wholeKey === '') {
      return homes;
    }
    const isLastPartComplete = /(\dF|[棟樓之號室\s-])$/i.test(query.normalize('NFKC'));
    const keyStart = isLastPartComplete ? wholeKey : wholeKey.trimEnd();
    const matches = entries.filter(({ keys }) => keys.some(key => key.startsWith(keyStart)));
    const exact = matches.filter(({ keys }) => keys.includes(wholeKey));
    const partial = matches.filter(({ keys }) => !keys.includes(wholeKey));
    return [...exact, ...partial].map(({ home }) => home);
  };
}
