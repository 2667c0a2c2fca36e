import { SECOND_MS, TEST_RING_DELAY_MS } from '@menkou/contract';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useRingPermissions } from '../../hooks/useRingPermissions';
import { useFormatter, useMenkouApp, useSession } from '../../providers/contexts';

export function RingCheckScreen() {
  const { t } = useFormatter();
  const { platform } = useMenkouApp();
  const { connection, notifications } = useSession();
  const { statuses, requestPermission } = useRingPermissions();
  const hasPushFailed = useStore(notifications.store, state => state.hasPushFailed);
  const isOnline = useOfflineReason() === null;
  const isReady = isOnline && !hasPushFailed && statuses.every(status => status.isGranted);
  return (
    <Screen title={t('ringCheck.title')}>
      <DetailHeader
        icon="ring-volume"
        tone={isReady ? 'good' : 'warning'}
        title={t(isReady ? 'ringCheck.ready' : 'ringCheck.notReady')}
        subtitle={platform.systemCalls ? undefined : t('ringCheck.onlyWhileOpen')}
      />
      <RowGroup>
        {statuses.map(({ name, isGranted }) => (
          <ListRow
            key={name}
            title={t(`ringCheck.${name}`)}
            subtitle={t(`ringCheck.${name}Hint`)}
            pill={isGranted && { tone: 'good', label: t('ringCheck.granted') }}
            accessory={
              !isGranted && (
                <Button
                  variant="tinted"
                  label={t('ringCheck.allow')}
                  accessibilityLabel={`${t('ringCheck.allow')}: ${t(`ringCheck.${name}`)}`}
                  onPress={() => requestPermission(name)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ActionButton
        variant="solid"
        icon="notifications-active"
        label={t('ringCheck.test')}
        successText={t('ringCheck.testSent', { seconds: TEST_RING_DELAY_MS / SECOND_MS })}
        action={() => connection.sendCommand('testRing', {})}
      />
      <Text variant="caption" tone="quiet" isCentered>
        {t('ringCheck.testHint')}
      </Text>
    </Screen>
  );
}
