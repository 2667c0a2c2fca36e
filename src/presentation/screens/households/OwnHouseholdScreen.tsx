import { formatPhoneNumber, MAX_HOUSEHOLD_SIZE } from '@menkou/contract';
import { Banner } from '../../components/Banner';
import { DetailHeader } from '../../components/DetailHeader';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useMember } from '../../hooks/useIdentity';
import { useFormatter, useStores } from '../../providers/contexts';

export function OwnHouseholdScreen() {
  const { t, formatHome } = useFormatter();
  const { home } = useMember();
  return (
    <Screen title={t('office.household')}>
      <ResourceView resource={useStores().households.ownHousehold({})}>
        {({ items }) => (
          <>
            <DetailHeader
              icon="family-restroom"
              title={home ? formatHome(home) : ''}
              subtitle={t('office.memberCount', { count: items.length, max: MAX_HOUSEHOLD_SIZE })}
              pill={
                !items.some(member => member.isVoter) && {
                  tone: 'warning',
                  label: t('office.noVoter'),
                }
              }
            />
            <RowGroup>
              {items.map(member => (
                <ListRow
                  key={member.id}
                  icon="person"
                  title={member.displayName}
                  subtitle={formatPhoneNumber(member.phone)}
                  pill={member.isVoter && { tone: 'info', label: t('office.voter') }}
                />
              ))}
            </RowGroup>
            <Banner tone="info" text={t('office.householdHint')} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
