import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { ignoreError } from '../../domain/errors';
import { RING_PERMISSIONS, type RingPermission } from '../../domain/permissions';
import { useFormatter, useMenkouApp } from '../providers/contexts';
import { useFeedback } from '../providers/FeedbackProvider';

interface PermissionStatus {
  name: RingPermission;
  isGranted: boolean;
}

/** The state of each permission that ringing needs, read again when the app returns to the front. */
export function useRingPermissions() {
  const { t } = useFormatter();
  const { permissions, openSystemSettings } = useMenkouApp().platform;
  const { askConfirmation } = useFeedback();
  const [statuses, setStatuses] = useState<PermissionStatus[]>([]);

  const readStatuses = useCallback(async () => {
    const names = RING_PERMISSIONS.filter(name => permissions[name]);
    const current = await Promise.all(
      names.map(async name => ({
        name,
        isGranted: (await permissions[name]?.isGranted().catch(ignoreError)) === true,
      })),
    );
    setStatuses(current);
    return current;
  }, [permissions]);

  useFocusEffect(
    useCallback(() => {
      readStatuses();
      const subscription = AppState.addEventListener('change', readStatuses);
      return () => subscription.remove();
    }, [readStatuses]),
  );

  async function requestPermission(name: RingPermission): Promise<void> {
    await permissions[name]?.request().catch(ignoreError);
    const isGranted = (await readStatuses()).some(
      status => status.name === name && status.isGranted,
    );
    if (!isGranted && !openSystemSettings) {
      await askConfirmation({
        title: t('common.openSettings'),
        message: t('common.browserSettingsHint'),
        confirmLabel: t('common.done'),
      });
    }
  }

  return { statuses, requestPermission };
}
