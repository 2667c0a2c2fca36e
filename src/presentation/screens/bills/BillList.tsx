import { formatMoney, type Bill, type Page } from '@menkou/contract';
import type { ReactElement } from 'react';
import type { Resource } from '../../../data/resource';
import { getBillState } from '../../../domain/billStatus';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import type { PillProps } from '../../components/Pill';
import { ResourceList } from '../../components/ResourceList';
import { useFormatter } from '../../providers/contexts';

const STATE_TONES = {
  unpaid: 'warning',
  overdue: 'danger',
  paid: 'good',
  void: 'neutral',
} as const;

export function getBillPill({ t, getToday }: Formatter, bill: Bill): PillProps {
  const state = getBillState(bill, getToday());
  return { tone: STATE_TONES[state], label: t(`bills.state_${state}`) };
}

interface BillListProps {
  resource: Resource<Page<Bill>>;
  getRowLink(id: string): RowLink;
  /** Titles each row by its home instead of its period. */
  showsHomes?: boolean;
  header?: ReactElement;
}

export function BillList({ resource, getRowLink, showsHomes, header }: BillListProps) {
  const formatter = useFormatter();
  const { t, formatHome, formatMonth, formatDay } = formatter;

  function renderRow(bill: Bill): ReactElement {
    const pill = getBillPill(formatter, bill);
    const dueText = bill.status === 'unpaid' && t('bills.due', { day: formatDay(bill.dueDate) });
    return (
      <ListRow
        {...getRowLink(bill.id)}
        title={showsHomes ? formatHome(bill.home) : formatMonth(bill.period)}
        subtitle={joinDetails(bill.item, dueText)}
        value={formatMoney(bill.amount)}
        pill={pill}
      />
    );
  }

  return (
    <ResourceList
      resource={resource}
      header={header}
      renderRow={renderRow}
      empty={{ icon: 'receipt-long', title: t('bills.empty') }}
    />
  );
}
