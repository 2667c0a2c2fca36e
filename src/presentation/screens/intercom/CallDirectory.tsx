import type { CallTarget } from '@menkou/contract';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { HomeList } from '../../components/HomeList';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { SearchInput } from '../../components/SearchInput';
import { Toolbar } from '../../components/Toolbar';
import { useMember } from '../../hooks/useIdentity';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useFormatter, useStores } from '../../providers/contexts';
import { PARTY_ICONS } from './partyIcons';

export function CallDirectory() {
  const { t } = useFormatter();
  const member = useMember();
  const offlineReason = useOfflineReason();
  const placeCall = usePlaceCall();
  const [query, setQuery] = useState('');

  function getCallProps(target: CallTarget): Partial<ListRowProps> {
    return {
      endIcon: 'call',
      isDisabled: offlineReason !== null,
      onPress: () => placeCall(call => call.startCall(target)),
    };
  }

  const guardRow = (
    <ListRow
      icon={PARTY_ICONS.guard}
      tone="warning"
      title={t('calls.party_guard')}
      {...getCallProps({ kind: 'guard' })}
    />
  );

  return (
    <>
      <Toolbar>
        <SearchInput label={t('calls.search')} value={query} onChange={setQuery} />
        {offlineReason !== null && (
          <Banner tone="neutral" icon="phone-disabled" text={offlineReason} />
        )}
      </Toolbar>
      <ResourceView resource={useStores().intercom.directory({})}>
        {directory => (
          <HomeList
            directory={directory}
            query={query}
            header={query === '' && member.role !== 'guard' ? guardRow : null}
            getRowProps={({ id }) =>
              id === member.home?.id
                ? { pill: { tone: 'info', label: t('calls.ownHome') } }
                : getCallProps({ kind: 'home', householdId: id })
            }
          />
        )}
      </ResourceView>
    </>
  );
}
