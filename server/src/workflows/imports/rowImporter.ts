import type { ImportRow } from '@menkou/contract';
import type { TableRow } from '../../spreadsheets/tableRow';

export type RowResult = Omit<ImportRow, 'rowNumber'>;

/** Applies one row to the database, or throws RowFault. `isApproved` is the admin's tick on it. */
export type RowImporter = (row: TableRow, isApproved: boolean) => RowResult;
