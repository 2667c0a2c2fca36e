import type { NoticeKind, NoticeSummary } from '@menkou/contract';
import type { IconName } from '../../components/Icon';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../providers/contexts';

export const NOTICE_STYLES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  announcement: { icon: 'campaign', tone: 'danger' },
  news: { icon: 'newspaper', tone: 'info' },
  report: { icon: 'bar-chart', tone: 'good' },
};

interface NoticeRowProps extends RowLink {
  notice: NoticeSummary;
}

export function NoticeRow({ notice, ...link }: NoticeRowProps) {
  const { formatInstant } = useFormatter();
  return (
    <ListRow
      {...link}
      {...NOTICE_STYLES[notice.kind]}
      title={notice.title}
      subtitle={formatInstant(notice.publishedAt)}
      isUnread={!notice.read}
    />
  );
}
