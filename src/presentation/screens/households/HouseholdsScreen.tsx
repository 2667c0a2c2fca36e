import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { HomeList } from '../../components/HomeList';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { StateMessage } from '../../components/StateMessage';
import { Toolbar } from '../../components/Toolbar';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { HouseholdScreen } from './HouseholdScreen';

export function HouseholdsScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { intercom } = useStores();
  const [query, setQuery] = useState('');
  const emptyMessage = (
    <StateMessage
      icon="apartment"
      title={t('office.noHouseholds')}
      hint={t('office.noHouseholdsHint')}
    >
      <Button
        label={t('imports.title_roster')}
        onPress={() => navigate('Import', { kind: 'roster' })}
      />
    </StateMessage>
  );
  return (
    <ListDetailLayout detailScreen="Household" renderDetail={id => <HouseholdScreen id={id} />}>
      {getRowLink => (
        <Screen
          title={t('office.households')}
          layout="list"
          action={
            <AddButton
              label={t('office.addHousehold')}
              onPress={() => navigate('HouseholdForm', {})}
            />
          }
        >
          <Toolbar>
            <SearchInput label={t('calls.search')} value={query} onChange={setQuery} />
          </Toolbar>
          <ResourceView resource={intercom.directory({})}>
            {directory =>
              directory.homes.length === 0 ? (
                emptyMessage
              ) : (
                <HomeList
                  directory={directory}
                  query={query}
                  getRowProps={home => getRowLink(home.id)}
                />
              )
            }
          </ResourceView>
        </Screen>
      )}
    </ListDetailLayout>
  );
}
