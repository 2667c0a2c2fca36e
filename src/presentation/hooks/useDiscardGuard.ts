import { usePreventRemove } from '@react-navigation/native';
import { useScreenNavigation } from '../navigation/navigation';
import { useFormatter } from '../providers/contexts';
import { useFeedback } from '../providers/FeedbackProvider';

/** Asks before the screen is left with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useFormatter();
  const navigation = useScreenNavigation();
  const { askConfirmation } = useFeedback();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
