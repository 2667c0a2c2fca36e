import { z } from 'zod';
import { fileSchema, flagSchema, MAX_UPLOAD_BYTES } from './common';
import { ADMINS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';

export const MAX_IMPORT_ROW_COUNT = 20_000;

const importColumnSchema = z.enum([
  'building',
  'floor',
  'unit',
  'name',
  'phone',
  'email',
  'voter',
  'period',
  'item',
  'amount',
  'dueDate',
  'status',
  'reference',
  'barcode1',
  'barcode2',
  'barcode3',
  'amountPaid',
  'paidOn',
  'transaction',
]);
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importKindSchema = z.enum(['roster', 'bills', 'payments']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const IMPORT_COLUMNS: Record<ImportKind, { all: ImportColumn[]; required: ImportColumn[] }> =
  {
    roster: {
      all: ['building', 'floor', 'unit', 'name', 'phone', 'email', 'voter'],
      required: ['unit', 'name', 'phone'],
    },
    bills: {
      all: [
        'building',
        'floor',
        'unit',
        'period',
        'item',
        'amount',
        'dueDate',
        'status',
        'reference',
        'barcode1',
        'barcode2',
        'barcode3',
      ],
      required: ['unit', 'period', 'amount', 'dueDate'],
    },
    payments: {
      all: ['reference', 'amountPaid', 'paidOn', 'transaction'],
      required: ['reference', 'amountPaid', 'paidOn'],
    },
  };

/** Column → zero-based index in the file. Null means that the file has no such column. */
const columnIndexesSchema = z.partialRecord(importColumnSchema, z.int().min(0).nullable());
export type ColumnIndexes = z.infer<typeof columnIndexesSchema>;

const rowReasonSchema = z.enum([
  'required',
  'tooLong',
  'malformedRow',
  'unreadableText',
  'shortenedNumber',
  'invalidFloor',
  'invalidPhone',
  'invalidEmail',
  'invalidVoter',
  'unitIsDate',
  'ambiguousHome',
  'phoneHasOtherName',
  'phoneInOtherCommunity',
  'householdFull',
  'secondVoter',
  'wasRemoved',
  'replacesVoter',
  'replacesEmail',
  'phoneOfOtherPerson',
  'billExists',
  'replacesReference',
  'undoesCorrection',
  'noCodeAddress',
  'unknownHome',
  'invalidAmount',
  'invalidDate',
  'ambiguousDate',
  'unknownStatus',
  'invalidReference',
  'invalidBarcode',
  'referenceOfOtherHome',
  'repeatedBill',
  'zeroAmount',
  'billVoided',
  'paidBillKept',
  'barcodeCheck',
  'barcodeAmount',
  'barcodeLastDay',
  'alreadyRecorded',
  'transactionReused',
  'topUp',
  'short',
  'overpaid',
  'repeated',
  'unmatched',
]);

export type RowReason = z.infer<typeof rowReasonSchema>;

export const rowOutcomeSchema = z.enum([
  'fault',
  'needsApproval',
  'toSettle',
  'add',
  'change',
  'unchanged',
]);
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;

const importRowSchema = z.object({
  /** As the spreadsheet numbers it. */
  rowNumber: z.number(),
  outcome: rowOutcomeSchema,
  reasons: z.array(rowReasonSchema),
  /** The column and text of a faulty cell. */
  cell: z.object({ column: importColumnSchema, text: z.string() }).optional(),
  home: homeSchema.omit({ id: true }).optional(),
  label: z.string().optional(),
  amount: z.number().optional(),
});

export type ImportRow = z.infer<typeof importRowSchema>;

const importPreviewSchema = z.object({
  /** Set when several sheets hold data and `sheet` has not chosen one. */
  sheetChoices: z.array(z.string()),
  headers: z.array(z.string()),
  columns: columnIndexesSchema,
  /** Columns that the admin has to pick. Until then no row is read. */
  unresolvedColumns: z.array(importColumnSchema),
  counts: z.record(rowOutcomeSchema, z.number()),
  /** The sum of every readable row, to check against the bank's total. */
  totalAmount: z.number(),
  /** Faulty rows first, then in the order of `rowOutcomeSchema`. */
  rows: z.array(importRowSchema),
});

export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** A multipart field that holds JSON. */
function createJsonFieldSchema<Schema extends z.ZodType>(schema: Schema) {
  const parseJson = (text: string): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  };
  return z.string().transform(parseJson).pipe(schema).optional();
}

export const importEndpoints = {
  importFile: {
    method: 'POST',
    path: '/imports/:kind',
    access: ADMINS,
    input: z.object({
      kind: importKindSchema,
      commit: flagSchema,
      sheet: z.string().max(100).optional(),
      columns: createJsonFieldSchema(columnIndexesSchema),
      approvedRows: createJsonFieldSchema(z.array(z.int())),
    }),
    output: importPreviewSchema,
    maxUploadBytes: MAX_UPLOAD_BYTES,
  },
  getImportTemplate: {
    method: 'GET',
    path: '/imports/:kind/template',
    access: ADMINS,
    input: z.object({ kind: importKindSchema }),
    output: fileSchema,
  },
} satisfies EndpointGroup;
