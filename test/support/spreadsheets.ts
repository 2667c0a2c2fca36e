import { strToU8, zipSync } from 'fflate';
import { createUpload } from '../../dev/apiDevice';

/** The smallest workbook that the reader accepts. Each sheet is rows of cells, or raw XML. */
export function createWorkbook(...sheets) {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const createCellXml = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const createRowXml = (row, rowIndex) =>
    `<row r="${rowIndex + 1}">${row.map((value, index) => createCellXml(value, String.fromCharCode(65 + index) + (rowIndex + 1))).join('')}</row>`;
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${namespace}"><sheets>${sheets.map((_sheet, index) => `<sheet name="Sheet${index + 1}" sheetId="${index + 1}" r:id="r${index}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${sheets.map((_sheet, index) => `<Relationship Id="r${index}" Type="${namespace}/worksheet" Target="worksheets/sheet${index}.xml"/>`).join('')}</Relationships>`,
  };
  sheets.forEach((rows, index) => {
    entries[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns:r="${namespace}"><sheetData>${typeof rows === 'string' ? rows : rows.map(createRowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

export function previewImport(admin, kind, content, input = {}) {
  return admin.api.importFile({ kind, ...input }, { file: createUpload(content) });
}

export function commitImport(admin, kind, content, input = {}) {
  return previewImport(admin, kind, content, { ...input, commit: true });
}

/** Row number → reason, for the faulty rows. */
export function listFaults(preview) {
  return Object.fromEntries(
    preview.rows.filter(row => row.outcome === 'fault').map(row => [row.rowNumber, row.reasons[0]]),
  );
}
