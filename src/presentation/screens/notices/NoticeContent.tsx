import { formatMoney, type Notice, type ReportLine } from '@menkou/contract';
import { splitReportLines, sumReportLines } from '../../../domain/reportLines';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../providers/contexts';
import { NOTICE_STYLES } from './NoticeRow';

const SIDE_TONES = { income: 'good', expense: 'warning' } as const;

function FinancialReport({ lines }: { lines: ReportLine[] }) {
  const { t } = useFormatter();
  const createBar = ({ label, amount }: ReportLine, tone: Tone) => ({
    label,
    tone,
    value: Math.abs(amount),
    valueText: formatMoney(Math.abs(amount)),
  });
  const sides = (['income', 'expense'] as const).map(side => {
    const sideLines = splitReportLines(lines)[side];
    const total = createBar(
      { label: t(`notices.${side}`), amount: sumReportLines(sideLines) },
      SIDE_TONES[side],
    );
    return { total, bars: sideLines.map(line => createBar(line, SIDE_TONES[side])) };
  });
  const totals = sides.map(side => side.total);
  const maxValue = Math.max(...totals.map(total => total.value));
  const balance = sumReportLines(lines);
  return (
    <>
      <Card>
        <BarChart bars={totals} maxValue={maxValue} />
        <Divider />
        <Row>
          <Column fills>
            <Text variant="heading">{t('notices.balance')}</Text>
          </Column>
          <Text variant="title" tone={balance < 0 ? 'danger' : 'good'}>
            {formatMoney(balance)}
          </Text>
        </Row>
      </Card>
      {sides
        .filter(({ bars }) => bars.length > 0)
        .map(({ total, bars }) => (
          <Section key={total.label} title={total.label}>
            <Card>
              <BarChart bars={bars} maxValue={maxValue} />
            </Card>
          </Section>
        ))}
    </>
  );
}

interface NoticeContentProps {
  notice: Pick<Notice, 'kind' | 'title' | 'body' | 'reportLines' | 'publishedAt'>;
}

/** Shared by the notice's screen and the editor's preview. */
export function NoticeContent({ notice }: NoticeContentProps) {
  const { formatInstant } = useFormatter();
  return (
    <>
      <DetailHeader
        {...NOTICE_STYLES[notice.kind]}
        title={notice.title}
        subtitle={formatInstant(notice.publishedAt)}
        body={notice.body}
      />
      {notice.reportLines.length > 0 && <FinancialReport lines={notice.reportLines} />}
    </>
  );
}
