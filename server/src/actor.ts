import { ApiError, type AccessRole, type MemberRole } from '@menkou/contract';

/** Who is making a request. Read from the database for every request and socket command. */
export type Actor = MemberActor | PanelActor;

export interface MemberActor {
  role: MemberRole;
  deviceId: string;
  communityId: string;
  timezone: string;
  memberId: string;
  displayName: string;
  householdId: string | null;
  occupancyId: string | null;
}

export interface ResidentActor extends MemberActor {
  householdId: string;
  occupancyId: string;
}

export interface PanelActor {
  role: 'panel';
  deviceId: string;
  communityId: string;
  timezone: string;
  stationId: string;
  memberId: null;
  occupancyId: null;
}

interface ActorsByRole {
  resident: ResidentActor;
  guard: MemberActor;
  admin: MemberActor;
  panel: PanelActor;
}

/** The actor that a handler receives once `assertAccess` has passed for `Access`. */
export type ActorFor<Access> = Access extends readonly AccessRole[]
  ? ActorsByRole[Access[number]]
  : null;

export function isStaff(actor: Actor): boolean {
  return actor.role === 'guard' || actor.role === 'admin';
}

export function assertAccess(actor: Actor, access: readonly AccessRole[]): void {
  const hasHome = actor.occupancyId !== null;
  if (!access.includes(actor.role) && !(hasHome && access.includes('resident'))) {
    throw new ApiError('forbidden');
  }
}

export interface Authenticator {
  /** Both methods throw `signInRequired` when the session is not valid. */
  verifyAccessToken(accessToken: string): Promise<{ deviceId: string }>;
  getActor(deviceId: string): Actor;
}
