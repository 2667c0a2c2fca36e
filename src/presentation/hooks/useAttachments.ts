import { MAX_UPLOAD_BYTES, type Attachment } from '@menkou/contract';
import { useRef, useState } from 'react';
import type { PickedFile } from '../../domain/files';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter, useStores } from '../providers/contexts';

export interface DraftAttachment {
  key: string;
  kind: Attachment['kind'];
  /** Set once the server has the file. */
  id?: string;
  file?: PickedFile;
  progress?: number;
  hasFailed?: boolean;
}

/** A form's files. They upload on submit, and a retry sends only those that have not arrived. */
export function useAttachments(maxCount: number, saved?: Attachment | null) {
  const { t } = useFormatter();
  const store = useStores().attachments;
  const [drafts, setDrafts] = useState<DraftAttachment[]>(
    saved ? [{ ...saved, key: saved.id }] : [],
  );
  const [notice, setNotice] = useState('');
  const nextKeyRef = useRef(0);

  function updateDraft(key: string, changes: Partial<DraftAttachment>): void {
    setDrafts(current =>
      current.map(draft => (draft.key === key ? { ...draft, ...changes } : draft)),
    );
  }

  function addFiles(files: PickedFile[], kind: Attachment['kind']): void {
    const smallFiles = files.filter(file => file.sizeBytes <= MAX_UPLOAD_BYTES);
    const accepted = smallFiles.slice(0, maxCount - drafts.length);
    setDrafts([
      ...drafts,
      ...accepted.map(file => ({ key: String(nextKeyRef.current++), kind, file })),
    ]);
    setNotice(
      joinDetails(
        smallFiles.length < files.length && t('attachments.tooLarge'),
        accepted.length < smallFiles.length && t('attachments.tooMany', { count: maxCount }),
      ),
    );
  }

  async function uploadDraft({ key, kind, file }: DraftAttachment): Promise<string> {
    updateDraft(key, { progress: 0, hasFailed: false });
    try {
      const { id } = await store.uploadAttachment(
        { kind },
        { file, onProgress: progress => updateDraft(key, { progress }) },
      );
      updateDraft(key, { id, progress: 1 });
      return id;
    } catch (error) {
      updateDraft(key, { hasFailed: true });
      throw error;
    }
  }

  /** Resolves to the ids of all the files. */
  async function uploadAll(): Promise<string[]> {
    const ids: string[] = [];
    for (const draft of drafts) {
      ids.push(draft.id ?? (await uploadDraft(draft)));
    }
    return ids;
  }

  function keepDrafts(remaining: DraftAttachment[]): void {
    setDrafts(remaining);
    setNotice('');
  }

  return {
    drafts,
    notice,
    hasNewFiles: drafts.some(draft => draft.file),
    freeCount: maxCount - drafts.length,
    addFiles,
    keepDrafts,
    uploadAll,
  };
}

export type AttachmentDrafts = ReturnType<typeof useAttachments>;
