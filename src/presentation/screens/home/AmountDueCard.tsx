import { formatMoney, type HomeOverview } from '@menkou/contract';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, lightPalette, shadows, space } from '../../constants/theme';
import { useScreenNavigation } from '../../navigation/navigation';
import { PaletteContext, useFormatter } from '../../providers/contexts';

interface AmountDueCardProps {
  due: HomeOverview['due'];
}

export function AmountDueCard({ due: { amount, earliestDueDate } }: AmountDueCardProps) {
  const { t, formatDay, getToday } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <PaletteContext value={lightPalette}>
      <Touchable onPress={() => navigate('Bills', {})} style={styles.card}>
        <Column fills gap="none">
          <Text variant="caption" tone="onBrand">
            {t('bills.amountDue')}
          </Text>
          <Text variant="display" tone="onBrand">
            {formatMoney(amount)}
          </Text>
          <Row wraps>
            <Text variant="caption" tone="onBrand">
              {earliestDueDate
                ? t('bills.due', { day: formatDay(earliestDueDate) })
                : t('bills.nothingDue')}
            </Text>
            {earliestDueDate !== null && earliestDueDate < getToday() && (
              <Pill tone="danger" label={t('bills.state_overdue')} />
            )}
          </Row>
        </Column>
        <Icon name="arrow-forward" tone="onBrand" />
      </Touchable>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: corner.raised,
    backgroundColor: lightPalette.brand,
    boxShadow: shadows.raised,
  },
});
