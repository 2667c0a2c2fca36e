import { formatMoney, type ImportRow, type RowOutcome, type RowReason } from '@menkou/contract';
import { toggleItem } from '../../../domain/toggleItem';
import { joinDetails } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../providers/contexts';
import type { PendingImport } from './useImport';

export const OUTCOME_TONES: Record<RowOutcome, Tone> = {
  fault: 'danger',
  needsApproval: 'warning',
  toSettle: 'warning',
  add: 'good',
  change: 'info',
  unchanged: 'neutral',
};

const APPROVABLE_REASONS: RowReason[] = [
  'wasRemoved',
  'replacesVoter',
  'replacesEmail',
  'replacesReference',
  'undoesCorrection',
  'transactionReused',
];

interface ImportRowViewProps {
  row: ImportRow;
  pending: PendingImport;
  isRefreshing: boolean;
  onChange(pending: PendingImport): void;
}

export function ImportRowView({ row, pending, isRefreshing, onChange }: ImportRowViewProps) {
  const { t, formatHome } = useFormatter();
  const { rowNumber, cell, reasons, outcome } = row;
  const isApprovable = reasons.some(reason => APPROVABLE_REASONS.includes(reason));
  const checkbox = isApprovable && {
    isDisabled: isRefreshing,
    isChecked: pending.approvedRows.includes(rowNumber),
    onPress: () =>
      onChange({ ...pending, approvedRows: toggleItem(pending.approvedRows, rowNumber) }),
  };
  return (
    <ListRow
      title={joinDetails(
        t('imports.row', { number: rowNumber }),
        row.home && formatHome(row.home),
        cell && t(`imports.column_${cell.column}`),
      )}
      subtitle={joinDetails(
        row.label,
        cell?.text,
        ...reasons.map(reason => t(`imports.reason_${reason}`)),
      )}
      value={row.amount === undefined ? undefined : formatMoney(row.amount)}
      pill={{ tone: OUTCOME_TONES[outcome], label: t(`imports.outcome_${outcome}`) }}
      {...checkbox}
    />
  );
}
