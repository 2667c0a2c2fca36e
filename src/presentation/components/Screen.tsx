import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { READABLE_WIDTH, space } from '../constants/theme';
import { useIsDetailPane } from '../navigation/navigation';
import { usePalette } from '../providers/contexts';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `page` and `dashboard` scroll inside a margin. `list` and `full` leave that to their children. */
  layout?: 'page' | 'dashboard' | 'list' | 'full';
  children: ReactNode;
}

export function Screen({ layout = 'page', children, ...header }: ScreenProps) {
  const isDetailPane = useIsDetailPane();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: usePalette().page }]}
    >
      <ScreenHeader {...header} />
      {!isDetailPane && <OfflineBanner />}
      {layout === 'list' || layout === 'full' ? (
        <View style={[styles.content, styles[layout]]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.margin, styles[layout]]}
        >
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { width: '100%', alignSelf: 'center' },
  margin: { padding: space.md, paddingBottom: space.xl, gap: space.md },
  page: { maxWidth: READABLE_WIDTH },
  dashboard: { maxWidth: 1280 },
  full: { flex: 1 },
  list: { flex: 1, maxWidth: 840 },
});
