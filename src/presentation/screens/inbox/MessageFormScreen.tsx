import { inboxEndpoints } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { HomeField } from '../../components/form/HomeField';
import { HomeMemberField } from '../../components/form/HomeMemberField';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';

export function MessageFormScreen() {
  const { t } = useFormatter();
  const { inbox } = useStores();
  const form = useServerForm({
    schema: inboxEndpoints.sendMessage.input,
    defaultValues: { memberId: null, title: '', body: '' },
    submit: inbox.sendMessage,
  });
  const { control } = form;
  const householdId = form.watch('householdId');

  return (
    <FormScreen
      title={t('inbox.write')}
      form={form}
      submitLabel={t('common.send')}
      successText={t('common.sent')}
    >
      <HomeField control={control} name="householdId" />
      {householdId && (
        <HomeMemberField
          control={control}
          name="memberId"
          label={t('inbox.to')}
          householdId={householdId}
          nobodyLabel={t('inbox.wholeHome')}
        />
      )}
      <TextField control={control} name="title" label={t('common.title')} />
      <TextField control={control} name="body" label={t('common.body')} multiline />
    </FormScreen>
  );
}
