import { FlashList } from '@shopify/flash-list';
import { joinDetails } from '../../../i18n/formatter';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { Divider } from '../../components/Divider';
import { DownloadButton } from '../../components/DownloadButton';
import { Padded } from '../../components/Padded';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { ImportRowView } from './ImportRowView';
import { ImportSummary } from './ImportSummary';
import { useImport } from './useImport';

export function ImportScreen({ kind }: ScreenProps<'Import'>) {
  const { t } = useFormatter();
  const { office } = useStores();
  const offlineReason = useOfflineReason();
  const { pending, isPending, chooseFile, changeChoices, commitImport } = useImport(kind);
  const title = t(`imports.title_${kind}`);

  if (!pending) {
    return (
      <Screen title={title}>
        <DetailHeader icon="upload-file" title={title} subtitle={t(`imports.hint_${kind}`)} />
        <Button
          icon="folder-open"
          label={t('imports.chooseFile')}
          isPending={isPending}
          disabledReason={offlineReason}
          onPress={chooseFile}
        />
        <DownloadButton
          label={t('imports.template')}
          fetchFile={() => office.getImportTemplate({ kind })}
        />
        <Text variant="caption" tone="quiet" isCentered>
          {t('imports.formats')}
        </Text>
      </Screen>
    );
  }
  const header = (
    <Padded>
      <Card>
        <Row>
          <Column fills>
            <Text variant="heading">{joinDetails(pending.file.name, pending.sheet)}</Text>
          </Column>
          <Button
            variant="tinted"
            label={t('imports.otherFile')}
            isPending={isPending}
            onPress={chooseFile}
          />
        </Row>
        <ImportSummary
          kind={kind}
          pending={pending}
          isRefreshing={isPending}
          onChange={changeChoices}
          onCommit={() => commitImport(pending)}
        />
      </Card>
    </Padded>
  );
  return (
    <Screen title={title} layout="list">
      <FlashList
        data={pending.preview.rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item }) => (
          <ImportRowView
            row={item}
            pending={pending}
            isRefreshing={isPending}
            onChange={changeChoices}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
