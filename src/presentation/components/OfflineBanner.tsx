import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../constants/theme';
import { useFormatter, usePalette, useSession } from '../providers/contexts';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useFormatter();
  const backgroundColor = usePalette().warningTint;
  const isOffline = useStore(useSession().connection.store, state => state.status === 'offline');
  if (!isOffline) {
    return null;
  }
  return (
    <Row role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon name="cloud-off" size="small" tone="warning" />
      <Text variant="label" tone="warning" style={styles.label}>
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="warning">
        {t('common.offlineHint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.sm },
  label: { flexShrink: 0 },
});
