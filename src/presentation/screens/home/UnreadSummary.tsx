import type { UnreadCounts } from '@menkou/contract';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';

const KINDS = ['personal', 'visitor', 'parcel'] as const;

interface UnreadSummaryProps {
  counts: UnreadCounts;
}

export function UnreadSummary({ counts }: UnreadSummaryProps) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <Card style={styles.card}>
      {KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={`${t(`inbox.kind_${kind}`)}: ${counts[kind]} ${t('common.unread')}`}
          onPress={() => navigate('Inbox', { kind })}
          style={styles.count}
        >
          <Text variant="headline" tone={counts[kind] > 0 ? 'brand' : 'quiet'}>
            {counts[kind]}
          </Text>
          <Text variant="caption" tone="quiet" isCentered>
            {t(`home.unread_${kind}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: space.sm },
  count: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
});
