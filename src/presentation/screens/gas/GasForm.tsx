import { gasEndpoints, type GasReading, type InputOf } from '@menkou/contract';
import { hasErrorCode } from '../../../domain/errors';
import { Card } from '../../components/Card';
import { AttachmentField } from '../../components/form/AttachmentField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAttachments } from '../../hooks/useAttachments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';

interface GasFormProps {
  period: string;
  reading: GasReading | null;
  /** Set when an admin enters the reading for a home. */
  householdId?: string;
  onSaved(): void;
}

export function GasForm({ period, reading, householdId, onSaved }: GasFormProps) {
  const { t } = useFormatter();
  const { gas } = useStores();
  const { askConfirmation } = useFeedback();
  const attachments = useAttachments(
    1,
    reading?.photoId ? { id: reading.photoId, kind: 'photo' } : null,
  );

  const sendReading = (input: InputOf<typeof gasEndpoints.submitGasReading>) =>
    householdId ? gas.enterGasReading({ ...input, householdId }) : gas.submitGasReading(input);

  const askIfMeterReplaced = () =>
    askConfirmation({
      title: t('gas.replacedTitle'),
      message: t('gas.replacedHint'),
      confirmLabel: t('gas.replacedConfirm'),
      cancelLabel: t('gas.replacedCancel'),
    });

  const form = useServerForm({
    schema: gasEndpoints.submitGasReading.input,
    defaultValues: { period, value: reading?.value.toFixed(1) ?? '' },
    async submit(values) {
      const input = { ...values, photoId: (await attachments.uploadAll())[0] };
      try {
        await sendReading(input);
      } catch (error) {
        if (!hasErrorCode(error, 'readingLower') || !(await askIfMeterReplaced())) {
          throw error;
        }
        await sendReading({ ...input, isMeterReplaced: true });
      }
    },
    onSuccess: onSaved,
  });
  useDiscardGuard((form.isDirty || attachments.hasNewFiles) && !form.isSubmitting && !form.isSaved);

  return (
    <Card>
      <TextField
        control={form.control}
        name="value"
        label={t('gas.reading')}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
      <AttachmentField attachments={attachments} />
      <SubmitButton form={form} label={t('gas.submit')} disabledReason={useOfflineReason()} />
    </Card>
  );
}
