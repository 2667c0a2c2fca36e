import { formatMoney, IMPORT_COLUMNS, rowOutcomeSchema, type ImportKind } from '@menkou/contract';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoicePills } from '../../components/ChoicePills';
import { Field } from '../../components/form/Field';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';
import { ColumnPickers } from './ColumnPickers';
import { OUTCOME_TONES } from './ImportRowView';
import type { PendingImport } from './useImport';

interface ImportSummaryProps {
  kind: ImportKind;
  pending: PendingImport;
  isRefreshing: boolean;
  onChange(pending: PendingImport): void;
  onCommit(): Promise<unknown>;
}

/** Asks whatever is still unclear about the file, then shows its totals and the Import button. */
export function ImportSummary({
  kind,
  pending,
  isRefreshing,
  onChange,
  onCommit,
}: ImportSummaryProps) {
  const { t } = useFormatter();
  const { goBack } = useScreenNavigation();
  const [showsColumns, setShowsColumns] = useState(false);
  const { sheetChoices, unresolvedColumns, headers, columns, counts, rows, totalAmount } =
    pending.preview;

  if (sheetChoices.length > 0) {
    const choices = sheetChoices.map(value => ({ value, label: value }));
    return (
      <Field label={t('imports.chooseSheet')}>
        <ChoicePills
          role="radio"
          label={t('imports.chooseSheet')}
          choices={choices}
          selectedValues={[]}
          onPress={sheet => onChange({ ...pending, sheet })}
        />
      </Field>
    );
  }
  if (unresolvedColumns.length > 0) {
    return (
      <>
        <Banner tone="warning" text={t('imports.chooseColumns')} />
        <ColumnPickers columns={unresolvedColumns} pending={pending} onChange={onChange} />
      </>
    );
  }
  const unusedHeaders = headers.filter(
    (header, index) => header && !Object.values(columns).includes(index),
  );
  const noChangeReason =
    counts.unchanged + counts.needsApproval === rows.length ? t('imports.nothingToDo') : null;
  return (
    <>
      {kind !== 'roster' && (
        <Text variant="heading">
          {t('imports.total', { count: rows.length, amount: formatMoney(totalAmount) })}
        </Text>
      )}
      <Row wraps>
        {rowOutcomeSchema.options
          .filter(outcome => counts[outcome] > 0)
          .map(outcome => (
            <Pill
              key={outcome}
              tone={OUTCOME_TONES[outcome]}
              label={`${t(`imports.outcome_${outcome}`)} ${counts[outcome]}`}
            />
          ))}
      </Row>
      {unusedHeaders.length > 0 && (
        <Banner
          tone="info"
          text={t('imports.unusedColumns', { headers: unusedHeaders.join(', ') })}
        />
      )}
      <Button
        variant="plain"
        icon={showsColumns ? 'expand-less' : 'expand-more'}
        label={t('imports.columns')}
        onPress={() => setShowsColumns(!showsColumns)}
      />
      {showsColumns && (
        <ColumnPickers columns={IMPORT_COLUMNS[kind].all} pending={pending} onChange={onChange} />
      )}
      <ActionButton
        variant="solid"
        label={t('imports.commit')}
        isDisabled={isRefreshing}
        disabledReason={counts.fault > 0 ? t('imports.fixFaults') : noChangeReason}
        successText={t('imports.done')}
        action={onCommit}
        onSuccess={() => goBack()}
      />
    </>
  );
}
