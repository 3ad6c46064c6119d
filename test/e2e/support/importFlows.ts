import path from 'node:path';
import type { Phone } from './Phone';

export async function openImport(phone: Phone): Promise<void> {
  await phone.openTab('Clients');
  await phone.tap(/^Import (clients|from contacts or a file)$/);
}

/** Picks a file from `test/fixtures/import`, or a file with the given content. */
export async function pickImportFile(phone: Phone, fileName: string, content?: string | Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^From a file/);
  await (
    await fileChooser
  ).setFiles(
    content === undefined
      ? path.join(__dirname, '../../fixtures/import', fileName)
      : { name: fileName, mimeType: 'text/csv', buffer: Buffer.from(content) },
  );
}
