import {
  displayNameSchema,
  emailSchema,
  formatPhoneNumber,
  normalizeText,
  parseMobileNumber,
  type RowOutcome,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import {
  getHousehold,
  listHouseholds,
  type HouseholdRow,
} from '../../features/households/households.repository';
import { addHousehold, setVoter } from '../../features/households/households.service';
import {
  findMemberOfHome,
  wasNumberRemoved,
  type MemberRow,
} from '../../features/households/members.repository';
import { addMember, changeMember } from '../../features/households/members.service';
import { getMember } from '../../features/households/memberViews.repository';
import { createHomeMatcher } from '../../spreadsheets/homeCells';
import { RowFault, type TableRow } from '../../spreadsheets/tableRow';
import type { RowImporter, RowResult } from './rowImporter';

const YES_WORDS = ['是', '有', 'Y', 'YES', 'TRUE', '1', 'V', 'O', '○', '✓', '✔', '√'];
const NO_WORDS = ['否', '無', 'N', 'NO', 'FALSE', '0', '-'];

function parseYesOrNo(text: string): boolean | null {
  return YES_WORDS.includes(text) || (NO_WORDS.includes(text) ? false : null);
}

function readPerson(row: TableRow) {
  return {
    displayName: row.readRequired(
      'name',
      () => displayNameSchema.safeParse(row.getText('name')).data ?? null,
      'tooLong',
    ),
    phone: row.readRequired('phone', parseMobileNumber, 'invalidPhone'),
    email: row.readOptional(
      'email',
      text => emailSchema.safeParse(text).data ?? null,
      'invalidEmail',
    ),
  };
}

type Person = ReturnType<typeof readPerson>;

const isSameName = (a: string, b: string) =>
  normalizeText(a).replace(/\s/g, '') === normalizeText(b).replace(/\s/g, '');

export function createRosterImporter(context: Context, actor: MemberActor): RowImporter {
  const { db, gateways } = context;
  const homeMatcher = createHomeMatcher(listHouseholds(db, actor.communityId));
  const namesByPhone = new Map<string, string>();
  const voterPhonesByHousehold = new Map<string, string>();

  function findOrAddHousehold(row: TableRow): HouseholdRow {
    const match = homeMatcher.findEntry(row);
    if (match) {
      // Read again, because an earlier row may have changed its voter.
      return getHousehold(db, actor.communityId, match.id);
    }
    const household = addHousehold(context, actor, homeMatcher.readNewAddress(row));
    homeMatcher.addEntry(household);
    return household;
  }

  function assertAgreesWithEarlierRows(
    { phone, displayName }: Person,
    voterOfHouseholdId: string | null,
  ): void {
    if (!isSameName(namesByPhone.get(phone) ?? displayName, displayName)) {
      throw new RowFault('phoneHasOtherName', 'phone');
    }
    namesByPhone.set(phone, displayName);
    if (voterOfHouseholdId) {
      if ((voterPhonesByHousehold.get(voterOfHouseholdId) ?? phone) !== phone) {
        throw new RowFault('secondVoter', 'voter');
      }
      voterPhonesByHousehold.set(voterOfHouseholdId, phone);
    }
  }

  function saveMember(
    person: Person,
    householdId: string,
    existing: MemberRow | undefined,
  ): { id: string; outcome: RowOutcome } {
    if (!existing) {
      return { id: addMember(context, actor, { ...person, householdId }), outcome: 'add' };
    }
    const email = person.email ?? existing.email;
    if (
      existing.active &&
      email === existing.email &&
      isSameName(person.displayName, existing.displayName)
    ) {
      return { id: existing.id, outcome: 'unchanged' };
    }
    // A roster brings back a resident, never a former admin's role.
    const role = existing.active ? existing.role : 'resident';
    changeMember(context, actor, existing, { ...person, email, role, active: true });
    return { id: existing.id, outcome: existing.active ? 'change' : 'add' };
  }

  return (row, isApproved) => {
    const household = findOrAddHousehold(row);
    const person = readPerson(row);
    const isVoter = row.readOptional('voter', parseYesOrNo, 'invalidVoter') ?? false;
    assertAgreesWithEarlierRows(person, isVoter ? household.id : null);

    const existing = findMemberOfHome(db, household.id, person.phone);
    const result: RowResult = {
      home: household.home,
      label: `${person.displayName} ${formatPhoneNumber(person.phone)}`,
      outcome: 'needsApproval',
      reasons: [],
    };
    if (!existing?.active && wasNumberRemoved(db, actor.communityId, person.phone)) {
      result.reasons.push('wasRemoved');
      if (!isApproved) {
        return result;
      }
    }
    const member = saveMember(person, household.id, existing);
    result.outcome = member.outcome;
    if (isVoter && household.voterMemberId !== member.id) {
      applyVoter(result, household, member.id, isApproved);
    }
    if (!gateways.sms && !getMember(context, actor.communityId, member.id).canReceiveCode) {
      result.reasons.push('noCodeAddress');
    }
    return result;
  };

  function applyVoter(
    result: RowResult,
    household: HouseholdRow,
    memberId: string,
    isApproved: boolean,
  ): void {
    const isHeldBack = household.voterMemberId !== null && !isApproved;
    if (household.voterMemberId !== null) {
      result.reasons.push('replacesVoter');
    }
    if (!isHeldBack) {
      setVoter(context, actor, household, memberId);
    }
    if (result.outcome === 'unchanged') {
      result.outcome = isHeldBack ? 'needsApproval' : 'change';
    }
  }
}
