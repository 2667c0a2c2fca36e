import type { DoorStation } from '@menkou/contract';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useResource } from '../../hooks/useResource';
import { useFormatter, useStores } from '../../providers/contexts';
import { useUnlock } from './useUnlock';

function StationRow({ station }: { station: DoorStation }) {
  const { t } = useFormatter();
  const { confirmUnlock, isPending, disabledReason } = useUnlock(station.id, station.label);
  return (
    <ListRow
      icon="sensor-door"
      tone={disabledReason ? 'neutral' : 'good'}
      title={station.label}
      subtitle={disabledReason ?? t(station.mayUnlock ? 'doors.online' : 'doors.onlyWhenRung')}
      accessory={
        <Button
          variant="tinted"
          icon="lock-open"
          label={t('doors.unlock')}
          accessibilityLabel={t('doors.unlockName', { name: station.label })}
          isPending={isPending}
          isDisabled={disabledReason !== null || !station.mayUnlock}
          onPress={confirmUnlock}
        />
      }
    />
  );
}

export function StationRows() {
  const { data } = useResource(useStores().doors.stations({}));
  return (
    <RowGroup>
      {data?.items.map(station => (
        <StationRow key={station.id} station={station} />
      ))}
    </RowGroup>
  );
}
