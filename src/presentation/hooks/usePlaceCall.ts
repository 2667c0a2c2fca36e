import { hasErrorCode } from '../../domain/errors';
import type { CallController } from '../../runtime/callController';
import { useFormatter, useMenkouApp, useSession } from '../providers/contexts';
import { useFeedback } from '../providers/FeedbackProvider';

/** Returns a function that starts a call and explains why if it cannot. */
export function usePlaceCall() {
  const { t } = useFormatter();
  const { call } = useSession();
  const { openSystemSettings } = useMenkouApp().platform;
  const { askConfirmation, showError } = useFeedback();

  async function offerMicrophoneSettings(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('errors.microphoneDenied'),
      message: openSystemSettings ? undefined : t('common.browserSettingsHint'),
      confirmLabel: t(openSystemSettings ? 'common.openSettings' : 'common.close'),
    });
    if (isConfirmed) {
      openSystemSettings?.();
    }
  }

  return function placeCall(start: (call: CallController) => Promise<void>): Promise<void> {
    return start(call).catch(error =>
      hasErrorCode(error, 'microphoneDenied') ? offerMicrophoneSettings() : showError(error),
    );
  };
}
