import { hasErrorCode } from '../../../domain/errors';
import { describeError } from '../../../i18n/formatter';
import type { Submission } from '../../hooks/useServerForm';
import { useFormatter } from '../../providers/contexts';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  form: Submission;
}

export function SubmitButton({ form, label, ...button }: SubmitButtonProps) {
  const { t } = useFormatter();
  const isRetry = hasErrorCode(form.submitError, 'timeout', 'offline');
  return (
    <>
      {form.submitError && <Banner tone="danger" text={describeError(t, form.submitError)} />}
      <Button
        {...button}
        label={isRetry ? t('common.retry') : label}
        isPending={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
