import type { VoteSummary } from '@menkou/contract';
import type { Formatter } from '../../../i18n/formatter';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import type { PillProps } from '../../components/Pill';
import { useFormatter } from '../../providers/contexts';

/** What a vote's row and its detail header both show. */
export function getVoteSummary(
  { t, formatInstant }: Formatter,
  { title, closesAt, status, choice }: VoteSummary,
) {
  const pill: PillProps =
    status === 'open' && choice
      ? { tone: 'good', label: t('votes.voted') }
      : { tone: status === 'open' ? 'warning' : 'neutral', label: t(`votes.status_${status}`) };
  return {
    icon: 'how-to-vote' as const,
    title,
    subtitle: t('votes.deadline', { time: formatInstant(closesAt) }),
    pill,
  };
}

interface VoteRowProps extends RowLink {
  vote: VoteSummary;
}

export function VoteRow({ vote, ...link }: VoteRowProps) {
  return <ListRow {...link} {...getVoteSummary(useFormatter(), vote)} />;
}
