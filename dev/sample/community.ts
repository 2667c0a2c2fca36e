import { formatHome, type HomeAddress } from '@menkou/contract';
import { getTimestamp } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { allowRelayOrigin } from '../../server/src/features/doors/relayOrigins';
import { insertStation } from '../../server/src/features/doors/stations.repository';
import {
  getCommunity,
  insertCommunity,
  updateCommunity,
} from '../../server/src/features/households/communities.repository';
import {
  getHousehold,
  insertHousehold,
} from '../../server/src/features/households/households.repository';
import { insertMember } from '../../server/src/features/households/members.repository';
import { SAMPLE_LOGINS, type SampleLogin } from './logins';

const SURNAMES = [...'吳劉蔡楊許鄭謝郭洪曾邱廖賴'];
const GIVEN_NAMES = [
  '怡君',
  '志明',
  '美玲',
  '家豪',
  '佳蓉',
  '俊傑',
  '詩涵',
  '建宏',
  '惠如',
  '冠宇',
  '麗華',
];

export const SAMPLE_BUILDINGS = ['A', 'B'];

const HOMES: HomeAddress[] = SAMPLE_BUILDINGS.flatMap(building =>
  Array.from({ length: 44 }, (_value, index) => ({
    building,
    floor: 2 + Math.floor(index / 4),
    unit: String(1 + (index % 4)),
  })),
);

const isSameHome = (a: HomeAddress, b?: HomeAddress) =>
  b !== undefined && formatHome(a, 'en') === formatHome(b, 'en');

const NAMED_LOGINS: SampleLogin[] = Object.values(SAMPLE_LOGINS);

/** One resident for each home that has no named login. */
export const OTHER_RESIDENTS: SampleLogin[] = HOMES.filter(
  home => !NAMED_LOGINS.some(login => isSameHome(home, login.home)),
).map((home, index) => ({
  displayName: `${SURNAMES[index % SURNAMES.length]}${GIVEN_NAMES[index % GIVEN_NAMES.length]}`,
  phone: `+886900${100_000 + index}`,
  role: 'resident',
  home,
}));

function insertMembers({ db, clock }: Context, communityId: string): void {
  const now = getTimestamp(clock);
  const households = HOMES.map(home =>
    getHousehold(db, communityId, insertHousehold(db, communityId, home, now)),
  );
  for (const { home, email = null, ...login } of [...NAMED_LOGINS, ...OTHER_RESIDENTS]) {
    const household = households.find(candidate => isSameHome(candidate.home, home));
    const householdId = household?.id ?? null;
    const member = {
      ...login,
      communityId,
      householdId,
      occupancyId: household?.occupancyId ?? null,
      email,
      active: true,
    };
    db.run(
      'UPDATE households SET voter_member_id = coalesce(voter_member_id, @memberId) WHERE id = @householdId',
      { householdId, memberId: insertMember(db, member, now) },
    );
  }
}

/** Creates the sample community's homes, members and door stations, with no activity. */
export function createSampleCommunity(context: Context, relayUrl: string) {
  const { db } = context;
  return db.runTransaction(() => {
    const communityId = insertCommunity(db, '晴川苑');
    const settings = { officePhone: '02 2345 6789', coordinates: { lat: 25.0143, lng: 121.4672 } };
    updateCommunity(db, { ...getCommunity(db, communityId), ...settings }, [
      { name: 'A', streetNumber: '文化路88號' },
      { name: 'B', streetNumber: '文化路90號' },
    ]);
    insertMembers(context, communityId);
    allowRelayOrigin(db, communityId, new URL(relayUrl).origin);
    const relay = {
      method: 'GET',
      url: relayUrl,
      body: '',
      authentication: 'none',
      username: '',
      password: '',
    } as const;
    const stationId = insertStation(db, {
      communityId,
      label: '大門 Main gate',
      hasVideo: true,
      relay,
    });
    const audioStationId = insertStation(db, {
      communityId,
      label: '車道 Garage',
      hasVideo: false,
      relay,
    });
    return { communityId, stationId, audioStationId };
  });
}
