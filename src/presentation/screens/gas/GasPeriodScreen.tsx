import type { HomeReading } from '@menkou/contract';
import { useState } from 'react';
import { DownloadButton } from '../../components/DownloadButton';
import { FilterBar } from '../../components/FilterBar';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { PeriodStepper } from '../../components/PeriodStepper';
import { PhotoButton } from '../../components/PhotoButton';
import { RemindButton } from '../../components/RemindButton';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { Toolbar } from '../../components/Toolbar';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { describeUsage } from './describeUsage';

export function GasPeriodScreen() {
  const formatter = useFormatter();
  const { t, formatHome, getThisMonth } = formatter;
  const { navigate } = useScreenNavigation();
  const { gas } = useStores();
  const [period, setPeriod] = useState(getThisMonth);
  const [missing, setMissing] = useState(true);
  const counts = useResource(gas.period({ period })).data;
  const isEditable = period === getThisMonth() || (missing && period < getThisMonth());
  const choices = [
    { value: true, label: `${t('gas.missing')} ${counts?.missingCount ?? ''}` },
    { value: false, label: `${t('gas.submitted')} ${counts?.submittedCount ?? ''}` },
  ];

  const renderRow = ({ reading, ...home }: HomeReading) => (
    <ListRow
      title={formatHome(home)}
      subtitle={reading ? describeUsage(formatter, reading) : undefined}
      value={reading?.value.toFixed(1)}
      accessory={reading?.photoId && <PhotoButton id={reading.photoId} size="small" />}
      {...(isEditable && {
        endIcon: 'edit',
        onPress: () => navigate('GasEntry', { period, home: { ...home, reading } }),
      })}
    />
  );

  const actions = (
    <Padded>
      {missing && period === getThisMonth() && (
        <RemindButton
          label={t('gas.remind')}
          action={options => gas.remindGasReadings({}, options)}
        />
      )}
      <DownloadButton fetchFile={() => gas.exportGasReadings({ period })} />
    </Padded>
  );
  return (
    <Screen title={t('gas.title')} layout="list">
      <Toolbar>
        <PeriodStepper period={period} onChange={setPeriod} />
      </Toolbar>
      <FilterBar choices={choices} value={missing} onChange={setMissing} />
      <ResourceList
        resource={gas.homeReadings({ period, missing })}
        header={actions}
        renderRow={renderRow}
        empty={{ icon: 'gas-meter', title: t(missing ? 'gas.noneMissing' : 'gas.empty') }}
      />
    </Screen>
  );
}
