import type { Tally, Vote } from '@menkou/contract';
import { Banner } from '../../components/Banner';
import { BarChart } from '../../components/BarChart';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { DownloadButton } from '../../components/DownloadButton';
import { RemindButton } from '../../components/RemindButton';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useMember } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { BallotCard } from './BallotCard';
import { getVoteSummary } from './VoteRow';

const TALLY_TONES = [
  ['approve', 'good'],
  ['oppose', 'danger'],
  ['noBallot', 'neutral'],
] as const;

function TallyCard({ tally, isFinal }: { tally: Tally; isFinal: boolean }) {
  const { t } = useFormatter();
  const voted = tally.approve + tally.oppose;
  const total = voted + tally.noBallot;
  const bars = TALLY_TONES.map(([key, tone]) => ({
    label: t(`votes.${key}`),
    value: tally[key],
    valueText: String(tally[key]),
    tone,
  }));
  return (
    <Section title={t(isFinal ? 'votes.result' : 'votes.liveTally')}>
      <Card>
        <BarChart bars={bars} maxValue={total} />
        <Text tone="quiet">
          {t('votes.turnout', {
            voted,
            total,
            percent: total && Math.floor((100 * voted) / total),
          })}
        </Text>
      </Card>
    </Section>
  );
}

function VoteActions({ vote }: { vote: Vote }) {
  const { t, formatInstant } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { votes } = useStores();
  const { id, status } = vote;
  if (status === 'draft') {
    return (
      <>
        <Banner tone="info" text={t('votes.opensAtTime', { time: formatInstant(vote.opensAt) })} />
        <Button
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigate('VoteForm', { vote })}
        />
        <DestructiveButton
          label={t('votes.delete')}
          action={() => votes.deleteVote({ id })}
          closesScreen
        />
      </>
    );
  }
  return (
    <>
      {status === 'open' && (
        <RemindButton
          label={t('votes.remind')}
          action={options => votes.remindVoters({ id }, options)}
        />
      )}
      {status === 'open' && (
        <Button
          variant="tinted"
          icon="more-time"
          label={t('votes.extend')}
          onPress={() => navigate('VoteForm', { vote })}
        />
      )}
      <DownloadButton fetchFile={() => votes.exportVote({ id })} />
    </>
  );
}

export function VoteScreen({ id }: ScreenProps<'Vote'>) {
  const formatter = useFormatter();
  const { role, home } = useMember();
  return (
    <DetailScreen title={formatter.t('votes.vote')} resource={useStores().votes.vote({ id })}>
      {vote => (
        <>
          <DetailHeader {...getVoteSummary(formatter, vote)} body={vote.body} />
          {home && vote.status !== 'draft' && <BallotCard vote={vote} />}
          {vote.tally && vote.status !== 'draft' && (
            <TallyCard tally={vote.tally} isFinal={vote.status === 'closed'} />
          )}
          {role === 'admin' && <VoteActions vote={vote} />}
        </>
      )}
    </DetailScreen>
  );
}
