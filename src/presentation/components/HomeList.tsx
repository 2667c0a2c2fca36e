import type { Directory, Home } from '@menkou/contract';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../i18n/formatter';
import { space } from '../constants/theme';
import { useHomeSearch } from '../hooks/useHomeSearch';
import { useFormatter } from '../providers/contexts';
import { Divider } from './Divider';
import { List } from './List';
import { ListRow, type ListRowProps } from './ListRow';
import { StateMessage } from './StateMessage';
import { Text } from './Text';

interface HomeListProps {
  directory: Directory;
  query: string;
  getRowProps(home: Home): Partial<ListRowProps>;
  header?: ReactElement | null;
}

/** The homes that match `query`, under a heading for each building and floor. */
export function HomeList(props: HomeListProps) {
  // Deferred, so that a typed character is painted before the rows are.
  return <MemoizedHomeRows {...useDeferredValue(props)} />;
}

const MemoizedHomeRows = memo(HomeRows);

function HomeRows({ directory, query, getRowProps, header }: HomeListProps) {
  const { t, formatHome, formatBuilding, formatFloor } = useFormatter();
  const homes = useHomeSearch(directory, query);
  const idsWithoutApp = useMemo(() => new Set(directory.homeIdsWithoutApp), [directory]);

  function renderHome(home: Home, index: number): ReactElement {
    const previous = homes[index - 1];
    const startsFloor = previous?.building !== home.building || previous.floor !== home.floor;
    const streetNumber = directory.buildings.find(
      ({ name }) => name === home.building,
    )?.streetNumber;
    return (
      <>
        {startsFloor ? (
          <Text variant="label" tone="quiet" style={styles.heading}>
            {joinDetails(formatBuilding(home.building), streetNumber, formatFloor(home.floor))}
          </Text>
        ) : (
          <Divider />
        )}
        <ListRow
          icon="home"
          title={formatHome(home)}
          pill={idsWithoutApp.has(home.id) && { tone: 'neutral', label: t('calls.notOnApp') }}
          {...getRowProps(home)}
        />
      </>
    );
  }

  return (
    <List
      data={homes}

      renderItem={({ item, index }) => renderHome(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query ? (
          <StateMessage
            icon="search-off"
            title={t('calls.noMatch')}
            hint={t('calls.noMatchHint')}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
});
