import { useAction } from '../../hooks/useAction';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useResource } from '../../hooks/useResource';
import { useFormatter, useStores } from '../../providers/contexts';

export function useUnlock(stationId: string, name: string) {
  const { t } = useFormatter();
  const { doors } = useStores();
  const offlineReason = useOfflineReason();
  const { runAction, isPending } = useAction();
  const station = useResource(doors.stations({})).data?.items.find(({ id }) => id === stationId);

  const confirmUnlock = () =>
    runAction(() => doors.unlockDoor(stationId), {
      confirmation: {
        title: t('doors.confirmTitle', { name }),
        message: t('doors.confirmHint'),
        confirmLabel: t('doors.unlock'),
      },
      successText: t('doors.opened'),
    });

  return {
    confirmUnlock,
    isPending,
    disabledReason:
      offlineReason ?? (station?.online === false ? t('errors.stationOffline') : null),
  };
}
