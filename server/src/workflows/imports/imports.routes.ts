import {
  ApiError,
  IMPORT_COLUMNS,
  rowOutcomeSchema,
  type importEndpoints,
  type ImportKind,
  type ImportPreview,
  type ImportRow,
} from '@menkou/contract';
import type { MemberActor } from '../../actor';
import type { Context } from '../../context';
import { findApiError } from '../../db/sqliteErrors';
import { listChanges, recordAudit } from '../../features/audit/audit.service';
import type { Routes } from '../../http/routes';
import { createCsvFile } from '../../spreadsheets/csv';
import { formatHeader } from '../../spreadsheets/headers';
import { readTable, type Table } from '../../spreadsheets/table';
import { RowFault } from '../../spreadsheets/tableRow';
import { createBillImporter } from './billImporter';
import { createPaymentImporter } from './paymentImporter';
import { createRosterImporter } from './rosterImporter';
import type { RowImporter } from './rowImporter';

const IMPORTER_FACTORIES: Record<
  ImportKind,
  (context: Context, actor: MemberActor) => RowImporter
> = {
  roster: createRosterImporter,
  bills: createBillImporter,
  payments: createPaymentImporter,
};

function toRowFault(error: unknown): RowFault {
  const code = findApiError(error)?.code;
  if (
    code === 'householdFull' ||
    code === 'phoneInOtherCommunity' ||
    code === 'phoneOfOtherPerson' ||
    code === 'billExists'
  ) {
    return new RowFault(code);
  }
  if (error instanceof RowFault) {
    return error;
  }
  throw error;
}

function importRows(table: Table, importRow: RowImporter, approvedRows: Set<number>): ImportRow[] {
  return table.rows.map(row => {
    const { rowNumber } = row;
    try {
      row.assertWithinWidth(table.headers.length);
      const { home, ...result } = importRow(row, approvedRows.has(rowNumber));
      // A preview's new homes are rolled back, so their ids are left out.
      return {
        rowNumber,
        ...result,
        home: home && { building: home.building, floor: home.floor, unit: home.unit },
      };
    } catch (error) {
      const { reason, column } = toRowFault(error);
      const cell = column && { column, text: row.getRawText(column).slice(0, 60) };
      return { rowNumber, outcome: 'fault', reasons: [reason], cell };
    }
  });
}

const sumAmounts = (rows: ImportRow[]) => rows.reduce((total, row) => total + (row.amount ?? 0), 0);

function createPreview(table: Table, rows: ImportRow[]): ImportPreview {
  const counts = { fault: 0, needsApproval: 0, toSettle: 0, add: 0, change: 0, unchanged: 0 };
  rows.forEach(({ outcome }) => counts[outcome]++);
  return {
    ...table,
    counts,
    totalAmount: sumAmounts(rows),
    rows: rowOutcomeSchema.options.flatMap(outcome => rows.filter(row => row.outcome === outcome)),
  };
}

function assertCommittable(preview: ImportPreview): void {
  if (preview.rows.length === 0) {
    throw new ApiError('importUnresolved', {
      fields: Object.fromEntries(preview.unresolvedColumns.map(column => [column, 'required'])),
    });
  }
  const rowNumbers = preview.rows.filter(row => row.outcome === 'fault').map(row => row.rowNumber);
  if (rowNumbers.length > 0) {
    throw new ApiError('importFaulty', { rowNumbers });
  }
}

function auditImport(
  context: Context,
  actor: MemberActor,
  kind: ImportKind,
  { rows }: ImportPreview,
): void {
  const appliedRows = rows.filter(
    ({ outcome }) => outcome !== 'unchanged' && outcome !== 'needsApproval',
  );
  if (appliedRows.length > 0) {
    const totals = { count: appliedRows.length, amount: sumAmounts(appliedRows) || null };
    recordAudit(context, actor, `${kind}Imported`, {
      changes: listChanges(['count', 'amount'], {}, totals),
    });
  }
}

export function createImportRoutes(context: Context): Routes<typeof importEndpoints> {
  const { db } = context;
  return {
    importFile: {
      async runAsync(input, actor, request) {
        const table = await readTable(request.file, input);
        request.assertStillAuthorized();
        const applyTable = () =>
          createPreview(
            table,
            importRows(
              table,
              IMPORTER_FACTORIES[input.kind](context, actor),
              new Set(input.approvedRows),
            ),
          );
        if (!input.commit) {
          // A preview is the real import, rolled back, so the two cannot disagree.
          return db.runAndRollBack(applyTable);
        }
        return db.runTransaction(() => {
          const preview = applyTable();
          assertCommittable(preview);
          auditImport(context, actor, input.kind, preview);
          return preview;
        });
      },
    },
    getImportTemplate: ({ kind }) =>
      createCsvFile(`${kind}-template`, [IMPORT_COLUMNS[kind].all.map(formatHeader)]),
  };
}
