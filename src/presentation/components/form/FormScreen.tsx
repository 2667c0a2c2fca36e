import { useEffect, type ReactNode } from 'react';
import type { AttachmentDrafts } from '../../hooks/useAttachments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { Submission } from '../../hooks/useServerForm';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;
  form: Submission;
  attachments?: AttachmentDrafts;
  submitLabel?: string;
  successText?: string;
  /** Shown below the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form that closes once it is saved, and asks before discarding what was typed. */
export function FormScreen({
  title,
  form,
  attachments,
  submitLabel,
  successText,
  footer,
  children,
}: FormScreenProps) {
  const { t } = useFormatter();
  const navigation = useScreenNavigation();
  const { showToast } = useFeedback();
  const savedText = form.isSaved && (successText ?? t('common.saved'));

  useDiscardGuard((attachments?.hasNewFiles || form.isDirty) && !form.isSaved);

  useEffect(() => {
    if (savedText) {
      showToast(savedText);
      navigation.goBack();
    }
  }, [savedText, navigation, showToast]);

  return (
    <Screen title={title}>
      <Card>{children}</Card>
      <SubmitButton
        form={form}
        label={submitLabel ?? t('common.save')}
        disabledReason={useOfflineReason()}
      />
      {footer}
    </Screen>
  );
}
