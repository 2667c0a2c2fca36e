import type { FileReply } from '@menkou/contract';
import { useFormatter, useMenkouApp } from '../providers/contexts';
import { ActionButton } from './ActionButton';

interface DownloadButtonProps {
  label?: string;
  fetchFile(): Promise<FileReply>;
}

export function DownloadButton({ label, fetchFile }: DownloadButtonProps) {
  const { t } = useFormatter();
  const { files } = useMenkouApp().platform;
  return (
    <ActionButton
      icon="download"
      label={label ?? t('common.export')}
      action={async () => files.saveFile(await fetchFile())}
    />
  );
}
