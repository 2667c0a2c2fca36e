import { Image, StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../../domain/files';
import { corner } from '../../constants/theme';
import type { AttachmentDrafts, DraftAttachment } from '../../hooks/useAttachments';
import { useFormatter, useMenkouApp } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { Photo } from '../Photo';
import { ProportionBar } from '../ProportionBar';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

function DraftPreview({ draft: { kind, id, file } }: { draft: DraftAttachment }) {
  const { t } = useFormatter();
  if (kind === 'pdf') {
    return <IconCircle icon="picture-as-pdf" tone="danger" size="large" />;
  }
  if (file) {
    return (
      <Image
        source={{ uri: file.previewUri }}
        aria-label={t('attachments.photo')}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return id ? <Photo id={id} label={t('attachments.photo')} isThumbnail /> : null;
}

function DraftTile({ draft, onRemove }: { draft: DraftAttachment; onRemove(): void }) {
  const { t } = useFormatter();
  const { progress, hasFailed } = draft;
  return (
    <Column gap="xs">
      <View style={styles.preview}>
        <DraftPreview draft={draft} />
      </View>
      {hasFailed && (
        <Text variant="label" tone="danger" isCentered>
          {t('attachments.failed')}
        </Text>
      )}
      {progress !== undefined && !hasFailed && (
        <View
          role="progressbar"
          aria-label={t('attachments.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
        >
          <ProportionBar fraction={progress} tone="good" />
        </View>
      )}
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t('attachments.remove')}
        onPress={onRemove}
      />
    </Column>
  );
}

interface AttachmentFieldProps {
  attachments: AttachmentDrafts;
  allowsPdf?: boolean;
}

export function AttachmentField({
  attachments: { drafts, notice, freeCount, addFiles, keepDrafts },
  allowsPdf,
}: AttachmentFieldProps) {
  const { t } = useFormatter();
  const { photos, files } = useMenkouApp().platform;
  const { showError } = useFeedback();
  const { takePhoto } = photos;
  const addPhotos = (picking: Promise<PickedFile[]>) =>
    picking.then(picked => addFiles(picked, 'photo'), showError);
  const addPdf = () =>
    files.pickDocument('pdf').then(file => file && addFiles([file], 'pdf'), showError);
  return (
    <Column gap="sm">
      {drafts.length > 0 && (
        <Row wraps align="flex-start">
          {drafts.map(draft => (
            <DraftTile
              key={draft.key}
              draft={draft}
              onRemove={() => keepDrafts(drafts.filter(other => other !== draft))}
            />
          ))}
        </Row>
      )}
      {notice !== '' && <Banner tone="warning" text={notice} />}
      {freeCount > 0 && (
        <Row wraps>
          {takePhoto && (
            <Button
              variant="tinted"
              icon="photo-camera"
              label={t('attachments.takePhoto')}
              onPress={() => addPhotos(takePhoto())}
            />
          )}
          <Button
            variant="tinted"
            icon="add-photo-alternate"
            label={t('attachments.addPhoto')}
            onPress={() => addPhotos(photos.pickPhotos(freeCount))}
          />
          {allowsPdf && (
            <Button
              variant="tinted"
              icon="picture-as-pdf"
              label={t('attachments.addPdf')}
              onPress={addPdf}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.card,
    overflow: 'hidden',
  },
});
