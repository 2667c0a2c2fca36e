import type { Notice } from '@menkou/contract';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailScreen } from '../../components/DetailScreen';
import { DownloadButton } from '../../components/DownloadButton';
import { PhotoButton } from '../../components/PhotoButton';
import { useIsAdmin } from '../../hooks/useIdentity';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { NoticeContent } from './NoticeContent';

function NoticeDetail({ notice }: { notice: Notice }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { notices, attachments } = useStores();
  const { attachment } = notice;
  useMarkRead(notice, notices.markNoticeRead);
  return (
    <>
      <NoticeContent notice={notice} />
      {attachment?.kind === 'photo' && <PhotoButton id={attachment.id} size="large" />}
      {attachment?.kind === 'pdf' && (
        <DownloadButton
          label={t('attachments.openPdf')}
          fetchFile={() => attachments.getAttachment({ id: attachment.id })}
        />
      )}
      {useIsAdmin() && (
        <>
          <Button
            variant="tinted"
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigate('NoticeForm', { kind: notice.kind, notice })}
          />
          <DestructiveButton
            label={t('notices.withdraw')}
            action={() => notices.withdrawNotice({ id: notice.id })}
            closesScreen
          />
        </>
      )}
    </>
  );
}

export function NoticeScreen({ id }: ScreenProps<'Notice'>) {
  const { t } = useFormatter();
  return (
    <DetailScreen title={t('notices.notice')} resource={useStores().notices.notice({ id })}>
      {notice => <NoticeDetail notice={notice} />}
    </DetailScreen>
  );
}
