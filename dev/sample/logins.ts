import type { HomeAddress, MemberRole } from '@menkou/contract';

export interface SampleLogin {
  displayName: string;
  phone: string;
  role: MemberRole;
  home?: HomeAddress;
  email?: string;
}

const SAMPLE_HOME = { building: 'A', floor: 12, unit: '3' };

/** The first login of each home is its voter. */
export const SAMPLE_LOGINS = {
  resident: { displayName: '林雅婷', phone: '+886900000001', role: 'resident', home: SAMPLE_HOME },
  housemate: { displayName: '陳柏翰', phone: '+886900000002', role: 'resident', home: SAMPLE_HOME },
  neighbour: {
    displayName: '黃秀琴',
    phone: '+886900000003',
    role: 'resident',
    home: { building: 'B', floor: 5, unit: '1' },
    email: 'hsiuchin@example.com',
  },
  guard: { displayName: '張國雄', phone: '+886900000004', role: 'guard' },
  nightGuard: { displayName: '李文彬', phone: '+886900000005', role: 'guard' },
  admin: {
    displayName: '王淑芬',
    phone: '+886900000006',
    role: 'admin',
    home: { building: 'A', floor: 8, unit: '1' },
  },
} satisfies Record<string, SampleLogin>;

export type LoginName = keyof typeof SAMPLE_LOGINS;
