import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useRingPermissions } from '../../hooks/useRingPermissions';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useMenkouApp, useSession } from '../../providers/contexts';

export function RingWarning() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { device } = useMenkouApp().platform;
  const { statuses, requestPermission } = useRingPermissions();
  const hasPushFailed = useStore(useSession().notifications.store, state => state.hasPushFailed);
  // The microphone is asked for at the first call, and a phone rings without it.
  const missingNames = statuses
    .filter(({ name, isGranted }) => !isGranted && name !== 'microphone')
    .map(({ name }) => name);

  if (missingNames.includes('notifications')) {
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
  if (missingNames.length > 0 || hasPushFailed) {
    return (
      <Banner tone="warning" text={t('home.unreachable')}>
        <Button
          variant="tinted"
          tone="warning"
          label={t('ringCheck.title')}
          onPress={() => navigate('RingCheck')}
        />
      </Banner>
    );
  }
  return device.platform === 'ios' && <Banner tone="info" text={t('ringCheck.onlyWhileOpen')} />;
}
