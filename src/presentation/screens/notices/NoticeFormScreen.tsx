import { noticeFieldsSchema, noticeKindSchema } from '@menkou/contract';
import { useState } from 'react';
import { z } from 'zod';
import { formatReportLines, parseReportLines, splitReportLines } from '../../../domain/reportLines';
import { Button } from '../../components/Button';
import { AttachmentField } from '../../components/form/AttachmentField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useAttachments } from '../../hooks/useAttachments';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { NoticeContent } from './NoticeContent';

const SIDES = ['income', 'expense'] as const;

const reportTextSchema = z.string().refine(text => !parseReportLines(text, 'income').faultyLine);
const formSchema = noticeFieldsSchema
  .pick({ kind: true, title: true, body: true })
  .extend({ income: reportTextSchema, expense: reportTextSchema });

function toNoticeFields({ kind, title, body = '', ...texts }: z.input<typeof formSchema>) {
  const reportLines =
    kind === 'report' ? SIDES.flatMap(side => parseReportLines(texts[side], side).lines) : [];
  return { kind, title, body, reportLines };
}

export function NoticeFormScreen({ kind, notice }: ScreenProps<'NoticeForm'>) {
  const { t } = useFormatter();
  const { notices } = useStores();
  const attachments = useAttachments(1, notice?.attachment);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { income, expense } = splitReportLines(notice?.reportLines ?? []);
  const form = useServerForm({
    schema: formSchema,
    defaultValues: {
      kind,
      title: notice?.title ?? '',
      body: notice?.body ?? '',
      income: formatReportLines(income),
      expense: formatReportLines(expense),
    },
    async submit(values, options) {
      const [attachmentId] = await attachments.uploadAll();
      const fields = { ...toNoticeFields(values), attachmentId };
      return notice
        ? notices.updateNotice({ ...fields, id: notice.id })
        : notices.publishNotice(fields, options);
    },
  });
  const { control } = form;
  const values = form.watch();
  const kinds = noticeKindSchema.options.map(value => ({
    value,
    label: t(`notices.kind_${value}`),
  }));

  return (
    <FormScreen
      title={t(notice ? 'common.edit' : 'notices.write')}
      form={form}
      attachments={attachments}
      submitLabel={t(notice ? 'common.save' : 'notices.publish')}
      footer={
        <Button
          variant="tinted"
          icon="visibility"
          label={t('notices.preview')}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
    >
      <ChoiceField control={control} name="kind" label={t('notices.kind')} choices={kinds} />
      <TextField control={control} name="title" label={t('common.title')} />
      <TextField control={control} name="body" label={t('common.body')} multiline />
      {SIDES.map(side => {
        const { faultyLine: line, isUnmatchedTotal } = parseReportLines(values[side], side);
        const faultKey = isUnmatchedTotal ? 'notices.unmatchedTotal' : 'notices.faultyLine';
        const hint = line ? t(faultKey, { line }) : t('notices.linesHint');
        return (
          (values.kind === 'report' || line !== undefined) && (
            <TextField
              key={side}
              control={control}
              name={side}
              label={t(`notices.${side}`)}
              hint={hint}
              multiline
            />
          )
        );
      })}
      <AttachmentField attachments={attachments} allowsPdf />
      {isPreviewOpen && (
        <Sheet title={t('notices.preview')} onClose={() => setIsPreviewOpen(false)}>
          <NoticeContent
            notice={{
              ...toNoticeFields(values),
              publishedAt: notice?.publishedAt ?? new Date().toISOString(),
            }}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
