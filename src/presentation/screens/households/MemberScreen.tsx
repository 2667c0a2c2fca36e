import { formatPhoneNumber, type Member } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { InfoRow } from '../../components/InfoRow';
import { RowGroup } from '../../components/RowGroup';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { getMemberPill } from './MemberListRow';

function MemberActions({ member }: { member: Member }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { households } = useStores();
  const { id, displayName: name, householdId } = member;
  if (!member.active) {
    return (
      <ActionButton
        label={t('office.reactivate')}
        confirmation={{
          title: t('office.reactivateTitle', { name }),
          message: t('office.reactivateHint'),
          confirmLabel: t('office.reactivate'),
        }}
        action={() => households.updateMember({ id, active: true })}
      />
    );
  }
  return (
    <>
      <Button
        icon="edit"
        label={t('office.editMember')}
        onPress={() => navigate('MemberForm', { member })}
      />
      {householdId !== null && !member.isVoter && (
        <ActionButton
          icon="how-to-vote"
          label={t('office.makeVoter')}
          action={() => households.updateHousehold({ id: householdId, voterMemberId: id })}
        />
      )}
      <DestructiveButton
        label={t('office.deactivate')}
        title={t('office.deactivateTitle', { name })}
        message={t('office.deactivateHint')}
        action={() => households.updateMember({ id, active: false })}
      />
    </>
  );
}

export function MemberScreen({ id }: ScreenProps<'Member'>) {
  const formatter = useFormatter();
  const { t, formatHome } = formatter;
  return (
    <DetailScreen title={t('office.member')} resource={useStores().households.member({ id })}>
      {member => (
        <>
          <DetailHeader
            icon="person"
            title={member.displayName}
            pill={getMemberPill(formatter, member)}
          />
          <RowGroup>
            <InfoRow
              label={t('office.role')}
              value={joinDetails(
                t(`common.role_${member.role}`),
                member.isVoter && t('office.voter'),
              )}
            />
            {member.home && <InfoRow label={t('office.home')} value={formatHome(member.home)} />}
            <InfoRow label={t('office.phone')} value={formatPhoneNumber(member.phone)} />
            {member.email && <InfoRow label={t('office.email')} value={member.email} />}
          </RowGroup>
          <MemberActions member={member} />
        </>
      )}
    </DetailScreen>
  );
}
