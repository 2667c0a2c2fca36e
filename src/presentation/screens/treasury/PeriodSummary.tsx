import { formatMoney, type BillTotals } from '@menkou/contract';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { DownloadButton } from '../../components/DownloadButton';
import { Grid } from '../../components/Grid';
import { ResourceView } from '../../components/ResourceView';
import { Tile } from '../../components/Tile';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

interface PeriodSummaryProps {
  period: string;
}

export function PeriodSummary({ period }: PeriodSummaryProps) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { treasury } = useStores();

  const renderTotals = ({ collected, outstanding }: BillTotals) => (
    <BarChart
      maxValue={collected + outstanding}
      bars={[
        {
          label: t('treasury.collected'),
          value: collected,
          valueText: formatMoney(collected),
          tone: 'good',
        },
        {
          label: t('treasury.outstanding'),
          value: outstanding,
          valueText: formatMoney(outstanding),
          tone: 'warning',
        },
      ]}
    />
  );

  return (
    <>
      <Card>
        <ResourceView resource={treasury.periodTotals({ period })}>{renderTotals}</ResourceView>
        <DownloadButton fetchFile={() => treasury.exportBills({ period })} />
      </Card>
      <Grid columnCount={4}>
        <Tile
          icon="upload-file"
          tone="brand"
          label={t('imports.title_bills')}
          onPress={() => navigate('Import', { kind: 'bills' })}
        />
        <Tile
          icon="content-copy"
          tone="info"
          label={t('treasury.copy')}
          onPress={() => navigate('CopyBills', { period })}
        />
        <Tile
          icon="account-balance"
          tone="good"
          label={t('imports.title_payments')}
          onPress={() => navigate('Import', { kind: 'payments' })}
        />
        <Tile
          icon="rule"
          tone="warning"
          label={t('treasury.payments')}
          onPress={() => navigate('Payments')}
        />
      </Grid>
    </>
  );
}
