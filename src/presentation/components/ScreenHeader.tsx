import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, space } from '../constants/theme';
import { useIsDetailPane, useScreenNavigation } from '../navigation/navigation';
import { useFormatter, usePalette } from '../providers/contexts';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
  /** Replaces the centred title. */
  customHeader?: ReactNode;
}

export function ScreenHeader({ title, action, customHeader }: ScreenHeaderProps) {
  const { t } = useFormatter();
  const { card, line } = usePalette();
  const navigation = useScreenNavigation();
  const routeKey = useRoute().key;
  const isStackRoot = useNavigationState(state => state.routes[0]?.key === routeKey);
  const hasBackButton = !useIsDetailPane() && !isStackRoot;
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: card, borderColor: line, paddingTop: useSafeAreaInsets().top },
      ]}
    >
      {customHeader ?? (
        <Row style={styles.bar}>
          <View style={styles.side}>
            {hasBackButton && (
              <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            )}
          </View>
          <Column fills>
            <Text variant="heading" role="heading" numberOfLines={2} isCentered>
              {title}
            </Text>
          </Column>
          <View style={styles.side}>{action}</View>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  side: { minWidth: MIN_TARGET_SIZE },
});
