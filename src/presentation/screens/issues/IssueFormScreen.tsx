import { issueEndpoints, MAX_ISSUE_PHOTO_COUNT } from '@menkou/contract';
import { AttachmentField } from '../../components/form/AttachmentField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAttachments } from '../../hooks/useAttachments';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';
import { listCategoryChoices } from './issueSummary';

export function IssueFormScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { issues } = useStores();
  const attachments = useAttachments(MAX_ISSUE_PHOTO_COUNT);
  const form = useServerForm({
    schema: issueEndpoints.createIssue.input,
    defaultValues: { category: 'other', text: '' },
    submit: async (values, options) =>
      issues.createIssue({ ...values, photoIds: await attachments.uploadAll() }, options),
  });
  return (
    <FormScreen
      title={t('issues.report')}
      form={form}
      attachments={attachments}
      submitLabel={t('common.send')}
      successText={t('common.sent')}
    >
      <ChoiceField
        control={form.control}
        name="category"
        label={t('issues.category')}
        choices={listCategoryChoices(formatter)}
      />
      <TextField control={form.control} name="text" label={t('issues.text')} multiline />
      <AttachmentField attachments={attachments} />
    </FormScreen>
  );
}
