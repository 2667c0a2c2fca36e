import { memberFilterSchema, type MemberFilter } from '@menkou/contract';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { FilterBar } from '../../components/FilterBar';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { Toolbar } from '../../components/Toolbar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { MemberListRow } from './MemberListRow';
import { MemberScreen } from './MemberScreen';

export function MembersScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [query, setQuery] = useState('');
  const members = useStores().households.members({ filter, query: useDebouncedValue(query) });
  const filters = memberFilterSchema.options.map(value => ({
    value,
    label: t(`office.filter_${value}`),
  }));
  return (
    <ListDetailLayout detailScreen="Member" renderDetail={id => <MemberScreen id={id} />}>
      {getRowLink => (
        <Screen
          title={t('office.members')}
          layout="list"
          action={
            <AddButton label={t('office.addMember')} onPress={() => navigate('MemberForm', {})} />
          }
        >
          <FilterBar choices={filters} value={filter} onChange={setFilter} />
          <Toolbar>
            <SearchInput label={t('office.searchMembers')} value={query} onChange={setQuery} />
          </Toolbar>
          <ResourceList
            resource={members}
            renderRow={member => <MemberListRow member={member} {...getRowLink(member.id)} />}
            empty={{ icon: 'people', title: t('office.noMembers') }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
