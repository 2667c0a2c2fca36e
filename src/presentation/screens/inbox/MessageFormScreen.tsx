import { inboxEndpoints } from '@menkou/contract';
import { useEffect } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { HomeField } from '../../components/form/HomeField';
import { TextField } from '../../components/form/TextField';
import { ResourceView } from '../../components/ResourceView';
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
  const { control, setValue } = form;
  const householdId = form.watch('householdId');

  useEffect(() => setValue('memberId', null), [householdId, setValue]);

  return (
    <FormScreen
      title={t('inbox.write')}
      form={form}
      submitLabel={t('common.send')}
      successText={t('common.sent')}
    >
      <HomeField control={control} name="householdId" />
      {householdId && (
        <ResourceView resource={inbox.recipients({ id: householdId })}>
          {({ items }) => (
            <ChoiceField
              control={control}
              name="memberId"
              label={t('inbox.to')}
              choices={[
                { value: null, label: t('inbox.wholeHome') },
                ...items.map(({ id, displayName }) => ({ value: id, label: displayName })),
              ]}
            />
          )}
        </ResourceView>
      )}
      <TextField control={control} name="title" label={t('common.title')} />
      <TextField control={control} name="body" label={t('common.body')} multiline />
    </FormScreen>
  );
}
