import type { HomeOverview } from '@menkou/contract';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
import { useMember } from '../../hooks/useIdentity';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { AdBanner } from '../nearby/AdBanner';
import { NoticeRow } from '../notices/NoticeRow';
import { VoteRow } from '../votes/VoteRow';
import { AmountDueCard } from './AmountDueCard';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { RingWarning } from './RingWarning';
import { UnreadSummary } from './UnreadSummary';

function HomeNews({ overview }: { overview: HomeOverview }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <>
      {overview.openVotes.length > 0 && (
        <Section title={t('votes.openVotes')}>
          <RowGroup>
            {overview.openVotes.map(vote => (
              <VoteRow
                key={vote.id}
                vote={vote}
                onPress={() => navigate('Vote', { id: vote.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title={t('home.latestNotices')}
        link={{ label: t('home.seeAll'), onPress: () => navigate('Notices') }}
      >
        <RowGroup>
          {overview.latestNotices.map(notice => (
            <NoticeRow
              key={notice.id}
              notice={notice}
              onPress={() => navigate('Notice', { id: notice.id })}
            />
          ))}
          {overview.latestNotices.length === 0 && (
            <ListRow icon="campaign" tone="neutral" title={t('notices.empty')} />
          )}
        </RowGroup>
      </Section>
      <AdBanner ad={overview.ad} />
    </>
  );
}

function HomeSummary({ overview }: { overview: HomeOverview }) {
  const { t } = useFormatter();
  const { personal, visitor, parcel } = overview.unreadCounts;
  const waitingCount =
    personal +
    visitor +
    parcel +
    overview.waitingParcelCount +
    overview.openVotes.filter(vote => !vote.choice).length;
  return (
    <>
      {useMember().home && <AmountDueCard due={overview.due} />}
      {waitingCount === 0 && overview.due.amount === 0 && (
        <Banner tone="good" text={t('home.nothingWaiting')} />
      )}
      <UnreadSummary counts={overview.unreadCounts} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useFormatter();
  const resource = useStores().overview.home({});
  const { data } = useResource(resource);
  return (
    <Screen title={t('home.title')} customHeader={<HomeHeader />} layout="dashboard">
      <TwoColumns
        first={
          <>
            <RingWarning />
            <ResourceView resource={resource}>
              {overview => <HomeSummary overview={overview} />}
            </ResourceView>
            <HomeTiles />
          </>
        }
        second={data && <HomeNews overview={data} />}
      />
    </Screen>
  );
}
