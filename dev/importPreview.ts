import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { i18n } from '../src/core/i18n/i18n';
import { openAccountSession } from '../src/core/session/AccountSession';
import { DATE_ORDERS } from '../src/features/clientImport/values/parseBirthday';
import { importClients, listClientsInOrder } from '../test/support/importClients';
import { createSessionDevice, createTestStylist } from '../test/support/testSession';
import { exitWithError } from './exitWithError';

const USAGE = `Usage: npm run import:preview -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [filePath, ...extraPaths] = positionals;
  const dateOrder = DATE_ORDERS.find(order => order === values['date-order']);
  if (!filePath || extraPaths.length > 0 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '', filePath), dateOrder };
}

/** An in-memory account with sequential ids, so that one file always prints the same output. */
function openPreviewSession() {
  let idCount = 0;
  const createUuid = () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  const device = createSessionDevice('http://127.0.0.1:0', { createUuid });
  return openAccountSession(device, '', createTestStylist());
}

/** Clients go to stdout, and the report to stderr. */
async function printPreview(): Promise<void> {
  const { filePath, dateOrder } = parseArguments();
  const file = {
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const session = await openPreviewSession();
  const report = await importClients(session, file, {
    currentYear: new Date().getFullYear(),
    dateOrder,
  });

  for (const sheetName of report.otherSheetNames) console.error(`Sheet not read: ${sheetName}`);
  for (const { rowNumber, warnings } of report.clientRows) {
    for (const warning of warnings) {
      console.error(`Row ${rowNumber}: ${i18n.t(`clientImport.warnings.${warning}`)}`);
    }
  }
  for (const { rowNumber, reason } of report.skippedRows) {
    console.error(`Row ${rowNumber} skipped: ${i18n.t(`clientImport.skipReasons.${reason}`)}`);
  }

  const clients = await listClientsInOrder(session);
  const printedClients = clients.map(({ createdAt, updatedAt, ...fields }) => fields);
  console.log(JSON.stringify(printedClients, null, 2));
}

printPreview().catch(exitWithError);
