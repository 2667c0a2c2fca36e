import type { GasReading } from '@menkou/contract';
import { joinDetails, type Formatter } from '../../../i18n/formatter';

export function describeUsage({ t }: Formatter, { isMeterReplaced, usage }: GasReading): string {
  return joinDetails(
    isMeterReplaced && t('gas.replaced'),
    usage !== null && t('gas.usage', { value: usage.toFixed(1) }),
  );
}
