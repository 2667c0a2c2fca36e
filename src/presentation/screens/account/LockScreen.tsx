import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { useFormatter, useMenkouApp, usePalette } from '../../providers/contexts';

interface LockScreenProps {
  onUnlock(): void;
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useFormatter();
  const app = useMenkouApp();

  const verifyUser = useCallback(async () => {
    if (
      await app.platform.biometrics?.verifyUser({
        message: t('account.unlockApp'),
        cancelLabel: t('common.cancel'),
      })
    ) {
      onUnlock();
    }
  }, [app, onUnlock, t]);

  useEffect(() => {
    verifyUser();
  }, [verifyUser]);

  return (
    <Column
      style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: usePalette().page }]}
    >
      <StateMessage icon="lock" tone="info" title={t('account.lockedTitle')}>
        <Button icon="fingerprint" label={t('account.unlockApp')} onPress={verifyUser} />
        <Button variant="plain" label={t('account.useCode')} onPress={() => app.signOut()} />
      </StateMessage>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center' },
});
