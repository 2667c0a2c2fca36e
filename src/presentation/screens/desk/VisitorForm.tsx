import { deskEndpoints } from '@menkou/contract';
import { HomeField } from '../../components/form/HomeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';

export function VisitorForm() {
  const { t } = useFormatter();
  const { showToast } = useFeedback();
  const form = useServerForm({
    schema: deskEndpoints.logVisitor.input,
    defaultValues: { householdId: '', name: '', purpose: '' },
    submit: useStores().desk.logVisitor,
    onSuccess() {
      showToast(t('desk.visitorLogged'));
      form.reset();
    },
  });
  return (
    <>
      <HomeField control={form.control} name="householdId" />
      <TextField control={form.control} name="name" label={t('desk.visitorName')} />
      <TextField
        control={form.control}
        name="purpose"
        label={t('desk.purpose')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('desk.logVisitor')} disabledReason={useOfflineReason()} />
    </>
  );
}
