import type { FileStorage } from '../../../src/core/device/storage.types';
import { settingsStore } from '../previewState';
import { fetchBlob, openBlobStore, toBase64 } from './blobStore';

export async function createPreviewFiles(): Promise<FileStorage> {
  const store = await openBlobStore('files');
  const urisByPath = new Map<string, string>();
  for (const path of await store.listPaths()) {
    urisByPath.set(path, URL.createObjectURL((await store.readBlob(path)) as Blob));
  }

  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await store.writeBlob(path, blob);
    urisByPath.set(path, URL.createObjectURL(blob));
  }
  const getUri = (path: string) => urisByPath.get(path) ?? 'blob:missing';
  const listDescendants = (directoryPath: string) =>
    [...urisByPath.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  return {
    getUri,
    hasFile: async path => urisByPath.has(path),
    listFiles: async directoryPath =>
      listDescendants(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    moveFile: async (sourceUri, path) => saveBlob(path, await fetchBlob(sourceUri)),
    async downloadFile(url, path, headers) {
      if (!settingsStore.getState().isOnline) throw new Error('The preview is offline');
      await saveBlob(path, await fetchBlob(url, { headers }));
    },
    async deletePath(deletedPath) {
      for (const path of [deletedPath, ...listDescendants(deletedPath)]) {
        urisByPath.delete(path);
        await store.deleteBlob(path);
      }
    },
    readBytes: async uri => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    readBase64: async uri => toBase64(await fetchBlob(uri)),
    async writeCacheFile(_fileName, content) {
      const parts: BlobPart[] = [];
      if (typeof content === 'string') parts.push(content);
      else for await (const chunk of content) parts.push(chunk.slice());
      return URL.createObjectURL(new Blob(parts));
    },
    clearCache: async () => {},
    async createUploadBody(path) {
      const body = new FormData();
      body.append('file', await fetchBlob(getUri(path)), 'photo.jpg');
      return body;
    },
  };
}
