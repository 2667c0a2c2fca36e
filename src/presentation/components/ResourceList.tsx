import { useState, type ReactElement } from 'react';
import type { Resource } from '../../data/resource';
import { describeError } from '../../i18n/formatter';
import { useResource } from '../hooks/useResource';
import { useFormatter } from '../providers/contexts';
import { Banner } from './Banner';
import { Button } from './Button';
import { Divider } from './Divider';
import { List } from './List';
import { LoadingState } from './LoadingState';
import { Padded } from './Padded';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface ResourceListProps<Item> {
  resource: Resource<{ items: Item[] }>;
  renderRow(item: Item): ReactElement;
  empty: StateMessageProps;
  header?: ReactElement | null;
}

/** A list with its loading, empty and failed states, pull to refresh, and more on scroll. */
export function ResourceList<Item extends { id: string }>({
  resource,
  renderRow,
  empty,
  header,
}: ResourceListProps<Item>) {
  const { t } = useFormatter();
  const { data, error, isRetrying } = useResource(resource);
  const [isPulled, setIsPulled] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await resource.refresh();
    setIsPulled(false);
  }

  return (
    <>
      {data && error && error.code !== 'offline' && (
        <Padded>
          <Banner tone="danger" text={describeError(t, error)}>
            <Button
              label={t('common.retry')}
              variant="plain"
              tone="danger"
              isPending={isRetrying}
              onPress={resource.refresh}
            />
          </Banner>
        </Padded>
      )}
      <List
        data={data?.items}

        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          data ? (
            <StateMessage {...empty} />
          ) : (
            <LoadingState error={isRetrying ? null : error} onRetry={resource.refresh} />
          )
        }

        onEndReached={resource.loadMore}
        refreshing={isPulled}
        onRefresh={refreshOnPull}
      />
    </>
  );
}
