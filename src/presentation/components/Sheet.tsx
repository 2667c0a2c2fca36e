import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { useFormatter, usePalette } from '../providers/contexts';
import { AppModal } from './AppModal';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useFormatter();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <AppModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.layer,
          isWide && styles.wideLayer,
          { backgroundColor: palette.scrim, paddingTop: insets.top + space.lg },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            isWide && styles.wideSheet,

            { backgroundColor: palette.card, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Column fills>
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>

          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideLayer: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  wideSheet: { borderRadius: corner.sheet, marginBottom: space.lg },

  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.sm },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
});
