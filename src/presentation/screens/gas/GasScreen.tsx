import type { GasStatus } from '@menkou/contract';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { PhotoButton } from '../../components/PhotoButton';
import { ResourceList } from '../../components/ResourceList';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatter, useStores } from '../../providers/contexts';
import { describeUsage } from './describeUsage';
import { GasForm } from './GasForm';

function CurrentPeriod({ status: { period, current, previous } }: { status: GasStatus }) {
  const { t, formatMonth } = useFormatter();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isSubmitted = current !== null && !isCorrecting;
  return (
    <>
      <DetailHeader
        icon="gas-meter"
        tone={isSubmitted ? 'good' : 'warning'}
        title={formatMonth(period)}
        pill={isSubmitted && { tone: 'good', label: t('gas.submitted') }}
      >
        {isSubmitted && (
          <Figure
            label={t('gas.reading')}
            value={current.value.toFixed(1)}
            hint={t('gas.correctHint')}
          />
        )}
        {isSubmitted && (
          <Button variant="plain" label={t('gas.correct')} onPress={() => setIsCorrecting(true)} />
        )}
        {!isSubmitted && previous && (
          <Figure
            label={t('gas.lastReading', { period: formatMonth(previous.period) })}
            value={previous.value.toFixed(1)}
          />
        )}
      </DetailHeader>
      {!isSubmitted && (
        <GasForm period={period} reading={current} onSaved={() => setIsCorrecting(false)} />
      )}
    </>
  );
}

export function GasScreen() {
  const formatter = useFormatter();
  const { t, formatMonth } = formatter;
  const { gas } = useStores();

  const header = (
    <Padded>
      <ResourceView resource={gas.status({})}>
        {status => <CurrentPeriod key={status.period} status={status} />}
      </ResourceView>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('gas.history')}
      </Text>
    </Padded>
  );
  return (
    <Screen title={t('gas.title')} layout="list">
      <ResourceList
        resource={gas.history({})}
        header={header}
        renderRow={reading => (
          <ListRow
            title={formatMonth(reading.period)}
            subtitle={describeUsage(formatter, reading)}
            value={reading.value.toFixed(1)}
            accessory={reading.photoId && <PhotoButton id={reading.photoId} size="small" />}
          />
        )}
        empty={{ icon: 'history', title: t('gas.empty') }}
      />
    </Screen>
  );
}
