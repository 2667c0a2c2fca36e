import { addMonths } from '@menkou/contract';
import { useFormatter } from '../providers/contexts';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface PeriodStepperProps {
  period: string;
  onChange(period: string): void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps) {
  const { t, formatMonth } = useFormatter();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(period, -1))}
      />
      <Column fills>
        <Text variant="heading" isCentered>
          {formatMonth(period)}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(period, 1))}
      />
    </Row>
  );
}
