import { MAX_HOUSEHOLD_SIZE, type Household } from '@menkou/contract';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { RowGroup } from '../../components/RowGroup';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { MemberListRow } from './MemberListRow';

function HouseholdDetail({ household }: { household: Household }) {
  const { t, formatHome } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { households } = useStores();
  const { id, members } = household;
  const home = formatHome(household);
  return (
    <>
      <DetailHeader
        icon="home"
        title={home}
        subtitle={t('office.memberCount', { count: members.length, max: MAX_HOUSEHOLD_SIZE })}
        pill={!household.voterMemberId && { tone: 'warning', label: t('office.noVoter') }}
      />
      <RowGroup>
        {members.map(member => (
          <MemberListRow
            key={member.id}
            member={member}
            onPress={() => navigate('Member', { id: member.id })}
          />
        ))}
      </RowGroup>
      <Button
        icon="person-add"
        label={t('office.addMember')}
        onPress={() => navigate('MemberForm', { householdId: id })}
      />
      <Button
        variant="tinted"
        icon="edit"
        label={t('office.editAddress')}
        onPress={() => navigate('HouseholdForm', { home: household })}
      />
      <Button
        variant="tinted"
        icon="receipt-long"
        label={t('bills.bills')}
        onPress={() => navigate('Bills', { home: household })}
      />
      {members.length > 0 ? (
        <DestructiveButton
          label={t('office.moveOut')}
          title={t('office.moveOutTitle', { home })}
          message={t('office.moveOutHint')}
          action={options => households.moveOut({ id }, options)}
        />
      ) : (
        <DestructiveButton
          label={t('office.deleteHousehold')}
          action={() => households.deleteHousehold({ id })}
          closesScreen
        />
      )}
    </>
  );
}

export function HouseholdScreen({ id }: ScreenProps<'Household'>) {
  const { t } = useFormatter();
  return (
    <DetailScreen title={t('office.household')} resource={useStores().households.household({ id })}>
      {household => <HouseholdDetail household={household} />}
    </DetailScreen>
  );
}
