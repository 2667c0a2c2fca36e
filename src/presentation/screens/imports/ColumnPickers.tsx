import type { ImportColumn } from '@menkou/contract';
import type { Choice } from '../../components/ChoicePills';
import { Field } from '../../components/form/Field';
import { Select } from '../../components/Select';
import { useFormatter } from '../../providers/contexts';
import type { PendingImport } from './useImport';

interface ColumnPickersProps {
  columns: ImportColumn[];
  pending: PendingImport;
  onChange(pending: PendingImport): void;
}

export function ColumnPickers({ columns, pending, onChange }: ColumnPickersProps) {
  const { t } = useFormatter();
  const { preview } = pending;
  const choices: Choice<number | null>[] = [
    ...preview.headers.map((header, index) => ({ value: index, label: `${index + 1}. ${header}` })),
    { value: null, label: t('imports.notInFile') },
  ];
  return columns.map(column => (
    <Field key={column} label={t(`imports.column_${column}`)}>
      <Select
        label={t(`imports.column_${column}`)}
        choices={choices}
        value={preview.columns[column]}
        onChange={index =>
          onChange({ ...pending, columns: { ...pending.columns, [column]: index } })
        }
      />
    </Field>
  ));
}
