import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskMediaStore } from '../diskMediaStore';
import { testMediaStoreContract } from './mediaStoreContract';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'foilio-media-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

testMediaStoreContract(() => createDiskMediaStore(rootDirectory));
