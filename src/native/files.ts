import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  moveFile,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';
import { strFromU8, strToU8 } from 'fflate';
import type { FileStorage } from '../core/device/storage.types';
import {
  convertPathToUri,
  convertUriToPath,
  deleteIfExists,
  prepareCachePath,
  prepareDestination,
} from './localFiles';

let downloadCount = 0;

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

async function moveIntoDocuments(sourcePath: string, path: string): Promise<void> {
  await prepareDestination(resolvePath(path));
  await moveFile(sourcePath, resolvePath(path));
}

function runDownload(url: string, toFile: string, headers: Record<string, string>) {
  return new Promise<{ statusCode: number }>((resolve, reject) => {
    // On iOS an interrupted download calls `resumable` and leaves its promise pending.
    const resumable = () => reject(new Error(`Download of ${url} was interrupted`));
    downloadFile({ fromUrl: url, toFile, headers, cacheable: false, resumable }).promise.then(
      resolve,
      reject,
    );
  });
}

async function emptyDirectory(absolutePath: string): Promise<void> {
  const entries = await readDir(absolutePath);
  // The system owns some entries, such as the snapshots of iOS, and refuses to delete them.
  await Promise.allSettled(entries.map(entry => unlink(entry.path)));
}

export const files: FileStorage = {
  getUri: path => convertPathToUri(resolvePath(path)),
  hasFile: path => exists(resolvePath(path)),
  moveFile: (sourceUri, path) => moveIntoDocuments(convertUriToPath(sourceUri), path),
  deletePath: path => deleteIfExists(resolvePath(path)),
  readBase64: uri => readFile(convertUriToPath(uri), 'base64'),

  async readBytes(uri) {
    return strToU8(atob(await files.readBase64(uri)), true);
  },

  async listFiles(directoryPath) {
    if (!(await exists(resolvePath(directoryPath)))) return [];
    const entries = await readDir(resolvePath(directoryPath));
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  async downloadFile(url, path, headers) {
    downloadCount += 1;
    const temporaryPath = await prepareCachePath('downloads', String(downloadCount));
    try {
      const { statusCode } = await runDownload(url, temporaryPath, headers);
      if (statusCode !== 200) throw new Error(`Download of ${url} returned status ${statusCode}`);
      await moveIntoDocuments(temporaryPath, path);
    } finally {
      await deleteIfExists(temporaryPath);
    }
  },

  async writeCacheFile(fileName, content) {
    const cachePath = await prepareCachePath('exports', fileName);
    if (typeof content === 'string') {
      await writeFile(cachePath, content, 'utf8');
    } else {
      await writeFile(cachePath, '', 'utf8');
      for await (const chunk of content) {
        await appendFile(cachePath, btoa(strFromU8(chunk, true)), 'base64');
      }
    }
    return convertPathToUri(cachePath);
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    await emptyDirectory(CachesDirectoryPath);
    await emptyDirectory(TemporaryDirectoryPath);
  },

  async createUploadBody(path) {
    const body = new FormData();
    body.append('file', { uri: files.getUri(path), name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
