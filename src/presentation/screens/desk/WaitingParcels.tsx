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
  // Whole parcels, so that a selection can span several searches.
  const [selectedParcels, setSelectedParcels] = useState<Parcel[]>([]);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const searchedText = useDebouncedValue(query.trim());
  const resource = useParcelSearch(searchedText);
  const parcels = useResource(resource).data?.items ?? [];
  const findSelected = ({ id }: Parcel) => selectedParcels.find(parcel => parcel.id === id);

  /** Drops the selected parcels that are not in view, which could not be deselected otherwise. */
  function cancelHandover(): void {
    setIsHandoverOpen(false);
    setSelectedParcels(parcels.filter(findSelected));
  }

  function finishHandover(): void {
    showToast(t('desk.handedOver'));
    setIsHandoverOpen(false);
    setSelectedParcels([]);
    setQuery('');
  }

  const renderRow = (parcel: Parcel) => (
    <ListRow
      {...getParcelRowProps(formatter, parcel)}
      isChecked={findSelected(parcel) !== undefined}
      onPress={() =>
        setSelectedParcels(toggleItem(selectedParcels, findSelected(parcel) ?? parcel))
      }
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
              onPress={() => setSelectedParcels(parcels)}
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
              onPress={() => setIsHandoverOpen(true)}
            />
          </Column>
        </Row>
      </Toolbar>
      {isHandoverOpen && (
        <HandoverSheet parcels={selectedParcels} onClose={cancelHandover} onDone={finishHandover} />
      )}
    </>
  );
}
