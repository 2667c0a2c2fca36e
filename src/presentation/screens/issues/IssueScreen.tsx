import { issueEndpoints, type Issue, type IssueReply } from '@menkou/contract';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../i18n/formatter';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { PhotoButton } from '../../components/PhotoButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { getIssueSummary } from './issueSummary';

function ReplyCard({ reply }: { reply: IssueReply }) {
  const { t, formatInstant } = useFormatter();
  return (
    <Card style={reply.isFromCommittee ? styles.fromCommittee : styles.fromHome}>
      <Column gap="xs">
        <Text variant="label" tone={reply.isFromCommittee ? 'brand' : 'quiet'}>
          {joinDetails(
            reply.isFromCommittee && t('calls.party_committee'),
            reply.authorName,
            formatInstant(reply.at),
          )}
        </Text>
        <Text selectable>{reply.text}</Text>
      </Column>
    </Card>
  );
}

function ReplyForm({ issue: { id, status } }: { issue: Issue }) {
  const { t } = useFormatter();
  const { issues } = useStores();
  const form = useServerForm({
    schema: issueEndpoints.replyToIssue.input,
    defaultValues: { id, text: '' },
    submit: issues.replyToIssue,
    onSuccess: (): void => form.reset(),
  });
  useDiscardGuard(form.isDirty);
  return (
    <Card>
      <TextField
        control={form.control}
        name="text"
        label={t('issues.reply')}
        hint={status === 'closed' ? t('issues.reopenHint') : undefined}
        multiline
      />
      <SubmitButton form={form} label={t('common.send')} disabledReason={useOfflineReason()} />
      {status !== 'closed' && (
        <ActionButton
          variant="plain"
          icon="task-alt"
          label={t('issues.close')}
          action={() => issues.closeIssue({ id })}
        />
      )}
    </Card>
  );
}

export function IssueScreen({ id }: ScreenProps<'Issue'>) {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <DetailScreen title={t('issues.issue')} resource={useStores().issues.issue({ id })}>
      {issue => (
        <>
          <DetailHeader
            {...getIssueSummary(formatter, issue)}
            title={t(`issues.category_${issue.category}`)}
            body={issue.text}
          >
            {issue.photoIds.length > 0 && (
              <Row wraps>
                {issue.photoIds.map(photoId => (
                  <PhotoButton key={photoId} id={photoId} size="medium" />
                ))}
              </Row>
            )}
          </DetailHeader>
          {issue.replies.map(reply => (
            <ReplyCard key={reply.id} reply={reply} />
          ))}
          <ReplyForm issue={issue} />
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fromCommittee: { marginRight: space.xl },
  fromHome: { marginLeft: space.xl },
});
