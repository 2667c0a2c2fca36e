import {
  displayNameSchema,
  emailSchema,
  parseMobileNumber,
  type RowOutcome,
  type RowReason,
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
  findOccupantByPhone,
  wasNumberRemoved,
  type MemberRow,
} from '../../features/households/members.repository';
import { addMember, isSameName } from '../../features/households/members.service';
import { getMember } from '../../features/households/memberViews.repository';
import { createHomeMatcher } from '../../spreadsheets/homeCells';
import { RowFault, type TableRow } from '../../spreadsheets/tableRow';
import { updatePerson } from '../membership';
import type { RowImporter } from './rowImporter';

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
    isVoter: row.readOptional('voter', parseYesOrNo, 'invalidVoter') ?? false,
  };
}

type Person = ReturnType<typeof readPerson>;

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

  function listOverrides(
    person: Person,
    household: HouseholdRow,
    existing: MemberRow | undefined,
  ): RowReason[] {
    const overrides: (RowReason | false)[] = [
      !existing?.active && wasNumberRemoved(db, actor.communityId, person.phone) && 'wasRemoved',
      Boolean(existing?.email && person.email && existing.email !== person.email) &&
        'replacesEmail',
      person.isVoter &&
        household.voterMemberId !== null &&
        household.voterMemberId !== existing?.id &&
        'replacesVoter',
    ];
    return overrides.filter(reason => reason !== false);
  }

  function saveMember(
    { isVoter, ...person }: Person,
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
    updatePerson(context, actor, existing, { ...person, email, role, active: true });
    return { id: existing.id, outcome: existing.active ? 'change' : 'add' };
  }

  return (row, isApproved) => {
    const household = findOrAddHousehold(row);
    const person = readPerson(row);
    assertAgreesWithEarlierRows(person, person.isVoter ? household.id : null);
    const existing = findOccupantByPhone(db, household.occupancyId, person.phone);
    const reasons = listOverrides(person, household, existing);
    const heldBack = isApproved ? [] : [...reasons];
    const summary = {
      home: household.home,
      label: `${person.displayName} ${row.getText('phone')}`,
      reasons,
    };
    if (heldBack.includes('wasRemoved') || heldBack.includes('replacesEmail')) {
      return { ...summary, outcome: 'needsApproval' };
    }
    const { id, outcome } = saveMember(person, household.id, existing);
    const setsVoter = person.isVoter && household.voterMemberId !== id && heldBack.length === 0;
    if (setsVoter) {
      setVoter(context, actor, household, id);
    }
    if (!gateways.sms && !getMember(context, actor.communityId, id).canReceiveCode) {
      reasons.push('noCodeAddress');
    }
    const voterOutcome = heldBack.length > 0 ? 'needsApproval' : setsVoter && 'change';
    return { ...summary, outcome: (outcome === 'unchanged' && voterOutcome) || outcome };
  };
}
