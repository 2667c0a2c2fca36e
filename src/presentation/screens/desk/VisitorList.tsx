import type { LogFilter } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { useFormatter, useStores } from '../../providers/contexts';

interface VisitorListProps {
  filter: Partial<LogFilter>;
}

export function VisitorList({ filter }: VisitorListProps) {
  const { t, formatHome, formatInstant } = useFormatter();
  return (
    <ResourceList
      resource={useStores().desk.visitors(filter)}
      renderRow={({ home, name, purpose, loggedAt }) => (
        <ListRow
          icon="person-pin"
          tone="good"
          title={joinDetails(formatHome(home), name)}
          subtitle={joinDetails(purpose, formatInstant(loggedAt))}
        />
      )}
      empty={{ icon: 'person-pin', title: t('desk.noVisitors') }}
    />
  );
}
