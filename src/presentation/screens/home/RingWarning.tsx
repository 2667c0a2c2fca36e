import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useRingPermissions } from '../../hooks/useRingPermissions';
import { useFormatter, useSession } from '../../providers/contexts';

export function RingWarning() {
  const { t } = useFormatter();
  const { statuses, requestPermission } = useRingPermissions();
  const hasPushFailed = useStore(useSession().notifications.store, state => state.hasPushFailed);
  if (statuses.some(({ name, isGranted }) => name === 'notifications' && !isGranted)) {
    return (
      <Banner tone="warning" icon="notifications-off" text={t('home.notificationsOff')}>
        <Button
          variant="tinted"
          tone="warning"
          label={t('home.allowNotifications')}
          onPress={() => requestPermission('notifications')}
        />
      </Banner>
    );
  }
  return hasPushFailed && <Banner tone="warning" text={t('home.unreachable')} />;
}
