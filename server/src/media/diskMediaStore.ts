import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './mediaStore';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async putObject(key, content) {
      const filePath = path.join(rootDirectory, key);
      // The rename keeps readers from seeing a partial file.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },

    async getObject(key) {
      try {
        return await readFile(path.join(rootDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deleteDirectory(directoryKey) {
      return rm(path.join(rootDirectory, directoryKey), { recursive: true, force: true });
    },
  };
}
