import { MAX_SEARCHED_HOME_COUNT, type Parcel } from '@menkou/contract';
import { useState } from 'react';
import { toggleItem } from '../../../domain/toggleItem';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { SearchInput } from '../../components/SearchInput';
import { Column, Row } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useHomeSearch } from '../../hooks/useHomeSearch';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';
import { HandoverSheet } from './HandoverSheet';
import { getParcelRowProps } from './parcelStyles';

function useParcelSearch(query: string) {
  const { desk, intercom } = useStores();
  const homes = useHomeSearch(useResource(intercom.directory({})).data, query);
  const householdIds = query
    ? homes
        .slice(0, MAX_SEARCHED_HOME_COUNT)
        .map(home => home.id)
        .join()
    : '';
  return desk.waitingParcels({ query, householdIds });
}

export function WaitingParcels() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const { showToast } = useFeedback();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [handover, setHandover] = useState<Parcel[] | null>(null);
  const searchedText = useDebouncedValue(query.trim());
  const resource = useParcelSearch(searchedText);
  const parcels = useResource(resource).data?.items ?? [];
  const selectedParcels = parcels.filter(parcel => selectedIds.includes(parcel.id));

  function finishHandover(): void {
    showToast(t('desk.handedOver'));
    setHandover(null);
    setSelectedIds([]);
    setQuery('');
  }

  const renderRow = (parcel: Parcel) => (
    <ListRow
      {...getParcelRowProps(formatter, parcel)}
      isChecked={selectedIds.includes(parcel.id)}
      onPress={() => setSelectedIds(toggleItem(selectedIds, parcel.id))}
      accessory={
        <IconButton
          icon="more-vert"
          tone="quiet"
          label={t('desk.details', { number: parcel.shelfNumber })}
          onPress={() => navigate('Parcel', { id: parcel.id })}
        />
      }
    />
  );

  return (
    <>
      <Toolbar>
        <SearchInput label={t('desk.searchParcels')} value={query} onChange={setQuery} />
      </Toolbar>
      <ResourceList
        resource={resource}
        renderRow={renderRow}
        empty={{ icon: 'inventory-2', title: t('desk.noParcels') }}
      />
      <Toolbar>
        <Row>
          {searchedText !== '' && (
            <Button
              variant="plain"
              label={t('desk.selectAll')}
              isDisabled={parcels.length === 0}
              onPress={() => setSelectedIds(parcels.map(parcel => parcel.id))}
            />
          )}
          <Column fills>
            <Button
              icon="how-to-reg"
              label={
                selectedParcels.length > 0
                  ? t('desk.handOver', { count: selectedParcels.length })
                  : t('desk.selectFirst')
              }
              isDisabled={selectedParcels.length === 0}
              onPress={() => setHandover(selectedParcels)}
            />
          </Column>
        </Row>
      </Toolbar>
      {handover && (
        <HandoverSheet
          parcels={handover}
          onClose={() => setHandover(null)}
          onDone={finishHandover}
        />
      )}
    </>
  );
}
