import type { OfficeOverview } from '@menkou/contract';
import { Banner } from '../../components/Banner';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { OfficeTiles } from './OfficeTiles';

function AttentionList({ overview }: { overview: OfficeOverview }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const rows: (ListRowProps & { count: number })[] = [
    {
      count: overview.openIssueCount,
      icon: 'build',
      tone: 'warning',
      title: t('office.unansweredIssues'),
      onPress: () => navigate('Issues', { isQueue: true }),
    },
    {
      count: overview.unsettledPaymentCount,
      icon: 'rule',
      tone: 'good',
      title: t('treasury.paymentsToSettle'),
      onPress: () => navigate('Payments'),
    },
    {
      count: overview.openVoteCount,
      icon: 'how-to-vote',
      tone: 'brand',
      title: t('votes.openVotes'),
      onPress: () => navigate('Votes'),
    },
    {
      count: overview.missingReadingCount,
      icon: 'gas-meter',
      tone: 'info',
      title: t('office.missingReadings'),
      onPress: () => navigate('GasPeriod'),
    },
    {
      count: overview.offlineStationCount,
      icon: 'doorbell',
      tone: 'danger',
      title: t('office.offlineDoors'),
      onPress: () => navigate('Stations'),
    },
  ];
  if (!overview.hasHouseholds) {
    return (
      <RowGroup>
        <ListRow
          icon="upload-file"
          title={t('office.noHouseholds')}
          subtitle={t('office.firstStep')}
          onPress={() => navigate('Import', { kind: 'roster' })}
        />
      </RowGroup>
    );
  }
  if (rows.every(({ count }) => count === 0)) {
    return <Banner tone="good" text={t('home.nothingWaiting')} />;
  }
  return (
    <RowGroup>
      {rows.map(
        ({ count, ...row }) =>
          count > 0 && <ListRow key={row.title} {...row} value={String(count)} />,
      )}
    </RowGroup>
  );
}

export function OfficeScreen() {
  const { t } = useFormatter();
  const attention = (
    <Section title={t('office.attention')}>
      <ResourceView resource={useStores().overview.office({})}>
        {overview => <AttentionList overview={overview} />}
      </ResourceView>
    </Section>
  );
  return (
    <Screen title={t('office.title')} layout="dashboard">
      <TwoColumns first={attention} second={<OfficeTiles />} />
    </Screen>
  );
}
