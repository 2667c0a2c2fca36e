import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFormatter, useMenkouApp, useSession } from '../../providers/contexts';

export function CallNotices() {
  const { t, formatParty } = useFormatter();
  const { openSystemSettings } = useMenkouApp().platform;
  const { call, isMediaBlocked, isMicrophoneDenied, waitingCalls } = useStore(
    useSession().call.store,
  );
  const names = waitingCalls.map(({ peer }) => formatParty(peer)).join(', ');
  return (
    <>
      {waitingCalls.length > 0 && (
        <Banner tone="info" icon="phone-paused" text={t('calls.waiting', { names })} />
      )}
      {isMediaBlocked && (
        <Banner
          tone="warning"
          text={t(call?.isDoorCall ? 'calls.doorMediaBlocked' : 'calls.mediaBlocked')}
        />
      )}
      {isMicrophoneDenied && (
        <Banner tone="warning" icon="mic-off" text={t('errors.microphoneDenied')}>
          {openSystemSettings ? (
            <Button
              variant="plain"
              tone="warning"
              label={t('common.openSettings')}
              onPress={openSystemSettings}
            />
          ) : (
            <Text tone="warning">{t('common.browserSettingsHint')}</Text>
          )}
        </Banner>
      )}
    </>
  );
}
