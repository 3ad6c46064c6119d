import { strToU8, zipSync } from 'fflate';

type Cell = string | number | Date | null;

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

function createCellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell instanceof Date) {
    const serial = (cell.getTime() - SPREADSHEET_EPOCH_MS) / 86_400_000;
    return `<c r="${address}" s="1"><v>${serial}</v></c>`;
  }
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function createSheetXml(rows: Cell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, columnIndex) =>
      createCellXml(cell, String.fromCharCode(65 + columnIndex) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** A minimal compressed workbook, with at most 26 columns a sheet. */
export function createXlsx(rowsBySheetName: Record<string, Cell[][]>): Uint8Array {
  const sheets = Object.entries(rowsBySheetName);
  const sheetsXml = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const relationshipsXml = sheets.map(
    (_, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${relationshipsXml.join('')}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}"><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ],
    ...sheets.map(([, rows], index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      createSheetXml(rows),
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
}
