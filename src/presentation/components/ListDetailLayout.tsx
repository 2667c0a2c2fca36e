import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { DetailPaneContext, useIsDetailPane, useScreenNavigation } from '../navigation/navigation';
import type { DetailScreenName } from '../navigation/screenParams';
import { useFormatter, usePalette } from '../providers/contexts';
import type { ListRowProps } from './ListRow';
import { StateMessage } from './StateMessage';

export type RowLink = Pick<ListRowProps, 'onPress' | 'isSelected'>;

interface ListDetailLayoutProps {
  detailScreen: DetailScreenName;
  renderDetail(id: string): ReactNode;
  /** `getRowLink` gives the props that make a row open its detail. */
  children(getRowLink: (id: string) => RowLink): ReactNode;
}

/** Spares a keyboard user from tabbing through the rest of the list. */
const focusPane = (pane: View | null) => pane?.focus();

/** On a wide screen the detail opens beside the list; on a phone it is pushed. */
export function ListDetailLayout({ detailScreen, renderDetail, children }: ListDetailLayoutProps) {
  const { t } = useFormatter();
  const { line, page } = usePalette();
  const navigation = useScreenNavigation();
  const isNested = useIsDetailPane();
  const isWide = useIsWide() && !isNested;
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const list = children(id => ({
    isSelected: isWide && id === selectedId,
    onPress: () => (isWide ? setSelectedId(id) : navigation.navigate(detailScreen, { id })),
  }));

  return (
    <View style={[styles.layout, { backgroundColor: page }]}>
      <View style={isWide ? [styles.listPane, { borderColor: line }] : styles.pane}>{list}</View>
      {isWide && (
        <View style={styles.pane}>
          <DetailPaneContext value={() => setSelectedId(null)}>
            {selectedId ? (
              <View key={selectedId} ref={focusPane} tabIndex={-1} style={styles.pane}>
                {renderDetail(selectedId)}
              </View>
            ) : (
              <StateMessage icon="touch-app" title={t('common.selectItem')} />
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', maxWidth: 480, borderRightWidth: 1 },
  pane: { flex: 1, justifyContent: 'center' },
});
