import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { ENTITY_NAMES } from '@foilio/domain/entities/entities';
import type { TestDevice } from '../support/testDevices';

export const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/storedData');

type FixtureFileName = 'phone.sqlite' | 'server.sql' | 'expected.json';

function getFixturePath(formatName: string, fileName: FixtureFileName): string {
  return path.join(FIXTURES_DIRECTORY, formatName, `${fileName}.gz`);
}

export async function readFixtureFile(formatName: string, fileName: FixtureFileName) {
  return gunzipSync(await readFile(getFixturePath(formatName, fileName)));
}

export function writeFixtureFile(
  formatName: string,
  fileName: FixtureFileName,
  content: Buffer | string,
): Promise<void> {
  return writeFile(getFixturePath(formatName, fileName), gzipSync(content));
}

export async function listRecordsByEntity(device: TestDevice) {
  const entries = ENTITY_NAMES.map(async entity => [entity, await device.list(entity)]);
  return Object.fromEntries(await Promise.all(entries));
}
