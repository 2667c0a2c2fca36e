import { formatMoney, type Payment } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../providers/contexts';

interface PaymentRowProps extends RowLink {
  payment: Payment;
}

export function PaymentRow({
  payment: { amount, bill, reference, paidOn, problem, note },
  ...link
}: PaymentRowProps) {
  const { t, formatHome, formatDay } = useFormatter();
  const billText = bill && `${bill.item} ${formatMoney(bill.amount)}`;
  return (
    <ListRow
      {...link}
      title={joinDetails(formatMoney(amount), bill && formatHome(bill.home))}
      subtitle={joinDetails(formatDay(paidOn), billText, reference ?? t('treasury.cash'), note)}
      pill={
        problem && { tone: note ? 'neutral' : 'warning', label: t(`treasury.problem_${problem}`) }
      }
    />
  );
}
