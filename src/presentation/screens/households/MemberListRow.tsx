import { formatPhoneNumber, type Member } from '@menkou/contract';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import type { PillProps } from '../../components/Pill';
import { useFormatter } from '../../providers/contexts';

/** The one thing about a member that an admin most needs to know. */
export function getMemberPill({ t }: Formatter, member: Member): PillProps | null {
  if (!member.active) {
    return { tone: 'neutral', label: t('office.filter_inactive') };
  }
  if (!member.canReceiveCode) {
    return { tone: 'danger', label: t('office.cannotReceiveCode') };
  }
  return member.hasSignedIn ? null : { tone: 'warning', label: t('office.filter_neverSignedIn') };
}

interface MemberListRowProps extends RowLink {
  member: Member;
}

export function MemberListRow({ member, ...link }: MemberListRowProps) {
  const formatter = useFormatter();
  const { t, formatHome } = formatter;
  const isResident = member.role === 'resident';
  return (
    <ListRow
      {...link}
      icon={isResident ? 'person' : 'badge'}
      tone={member.active ? 'brand' : 'neutral'}
      title={joinDetails(
        member.displayName,
        !isResident && t(`common.role_${member.role}`),
        member.isVoter && t('office.voter'),
      )}
      subtitle={joinDetails(
        member.home && formatHome(member.home),
        formatPhoneNumber(member.phone),
      )}
      pill={getMemberPill(formatter, member)}
    />
  );
}
