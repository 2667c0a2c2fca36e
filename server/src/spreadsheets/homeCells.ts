import {
  MAX_ADDRESS_PART_LENGTH,
  normalizeBuilding,
  normalizeText,
  normalizeUnit,
  parseFloor,
  replaceChineseNumerals,
  type HomeAddress,
} from '@menkou/contract';
import { RowFault, type TableRow } from './tableRow';

/** What Excel makes of `12-3`: 2027-12-03, 12月3日 or 3-Dec. */
const DATE_PATTERN =
  /^\d{4}[-/]\d+[-/]\d+$|月\d+日|\b(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)\b/;
/** `A棟12樓之3`, `A-12F-3`, `12F`. */
const MARKED_FLOOR_PATTERN = /^(.*?)[\s-]*(\d+)\s*[F樓](?![\s-]*\d+\s*[F樓])(.*)$/;
/** `A-12-3`, `A棟12-3`. */
const THREE_PART_PATTERN = /^([^\s棟-]+)[\s棟-]+(\d+)[\s之-]+(\S+)$/;
/** `12-3`, `H3-6`: either number could be the floor. */
const TWO_NUMBER_PATTERN = /^(\D*)(\d+)[\s之-]+(\d+)$/;

type AddressText = [building: string, floor: string, unit: string];

function createAddresses(...readings: AddressText[]): HomeAddress[] {
  return readings.flatMap(([building, floorText, unit]) => {
    const floor = parseFloor(floorText);
    return floor === null
      ? []
      : [{ building: normalizeBuilding(building), floor, unit: normalizeUnit(unit) }];
  });
}

/** Every way to read a unit cell that also holds the floor. */
function parseFullAddress(text: string): HomeAddress[] {
  const withDigits = text.replace(/[一二三四五六七八九十]+(?=樓)/, replaceChineseNumerals);
  const explicit = MARKED_FLOOR_PATTERN.exec(withDigits) ?? THREE_PART_PATTERN.exec(withDigits);
  const [, prefix = '', first = '', second = ''] =
    explicit ?? TWO_NUMBER_PATTERN.exec(withDigits) ?? [];
  return explicit
    ? createAddresses([prefix, first, second])
    : createAddresses(
        [prefix, first, second],
        [prefix, second, first],
        ['', second, prefix + first],
      );
}

function readAddresses(row: TableRow): HomeAddress[] {
  const building = normalizeBuilding(row.getText('building', MAX_ADDRESS_PART_LENGTH));
  const floor = row.readOptional('floor', parseFloor, 'invalidFloor');
  const unitText = normalizeText(row.getText('unit', 2 * MAX_ADDRESS_PART_LENGTH));
  if (DATE_PATTERN.test(unitText)) {
    throw new RowFault('unitIsDate', 'unit');
  }
  const repeatsFloor =
    /\d\s*F\W|樓/.test(unitText) || parseFullAddress(unitText)[0]?.floor === floor;
  if (floor !== null && !repeatsFloor) {
    return [{ building, floor, unit: normalizeUnit(unitText) }];
  }
  if (unitText === '') {
    throw new RowFault('required', 'unit');
  }
  return parseFullAddress(unitText)
    .map(address => ({ ...address, building: address.building || building }))
    .filter(
      address =>
        address.building === (building || address.building) &&
        address.floor === (floor ?? address.floor),
    );
}

/** Matches rows to a community's homes. It never chooses between two. */
export function createHomeMatcher<Entry extends { home: HomeAddress }>(entries: Entry[]) {
  const entriesByFloorAndUnit = new Map<string, Entry[]>();
  const getKey = ({ floor, unit }: HomeAddress) => `${floor}:${unit}`;
  const usedValues = { building: new Set<string>(), unit: new Set<string>() };

  function addEntry(entry: Entry): void {
    usedValues.building.add(entry.home.building);
    usedValues.unit.add(entry.home.unit);
    entriesByFloorAndUnit.set(getKey(entry.home), [
      ...(entriesByFloorAndUnit.get(getKey(entry.home)) ?? []),
      entry,
    ]);
  }

  /** An empty cell of a building column, as merged cells leave, does not stand for any building. */
  function listMatches(address: HomeAddress, hasBuildingColumn: boolean): Entry[] {
    const candidates = entriesByFloorAndUnit.get(getKey(address)) ?? [];
    const exactMatches = candidates.filter(({ home }) => home.building === address.building);
    return exactMatches.length > 0 || address.building || hasBuildingColumn
      ? exactMatches
      : candidates;
  }

  function findEntry(row: TableRow): Entry | undefined {
    const [match, ...otherMatches] = new Set(
      readAddresses(row).flatMap(address => listMatches(address, row.hasColumn('building'))),
    );
    if (otherMatches.length > 0) {
      throw new RowFault('ambiguousHome', 'unit');
    }
    return match;
  }

  /** The address of a home that does not exist yet. */
  function readNewAddress(row: TableRow): HomeAddress {
    const [address, ...otherReadings] = readAddresses(row);
    if (!address || otherReadings.some(other => getKey(other) !== getKey(address))) {
      throw new RowFault('ambiguousHome', 'unit');
    }
    // An empty part is a slip unless the community has homes without it.
    for (const part of ['building', 'unit'] as const) {
      if (!address[part] && usedValues[part].size > 0 && !usedValues[part].has('')) {
        throw new RowFault('required', part);
      }
    }
    return address;
  }

  entries.forEach(addEntry);
  return { addEntry, findEntry, readNewAddress };
}
