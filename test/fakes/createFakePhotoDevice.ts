import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ImageProcessor } from '../../src/core/device/media.types';
import type { FileStorage } from '../../src/core/device/storage.types';

/** In-memory files and a real image encoder. A file's URI is its path. */
export function createFakePhotoDevice(serverUrl = 'http://127.0.0.1:0') {
  const contentByPath = new Map<string, Buffer>();

  function readContent(path: string): Buffer {
    const content = contentByPath.get(path);
    if (!content) throw new Error(`File ${path} does not exist`);
    return content;
  }

  function writeTemporaryFile(content: Buffer): string {
    const uri = `cache/${randomUUID()}`;
    contentByPath.set(uri, content);
    return uri;
  }

  const listDescendants = (directoryPath: string) =>
    [...contentByPath.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  const files: FileStorage = {
    getUri: path => path,
    hasFile: async path => contentByPath.has(path),
    listFiles: async directoryPath =>
      listDescendants(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    async moveFile(sourceUri, path) {
      contentByPath.set(path, readContent(sourceUri));
      contentByPath.delete(sourceUri);
    },
    async downloadFile(url, path, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Download of ${url} returned status ${response.status}`);
      contentByPath.set(path, Buffer.from(await response.arrayBuffer()));
    },
    async deletePath(path) {
      for (const deletedPath of [path, ...listDescendants(path)]) contentByPath.delete(deletedPath);
    },
    readBytes: async uri => readContent(uri),
    readBase64: async uri => readContent(uri).toString('base64'),
    async writeCacheFile(_fileName, content) {
      const chunks: Uint8Array[] = [];
      if (typeof content === 'string') chunks.push(Buffer.from(content));
      else for await (const chunk of content) chunks.push(chunk);
      return writeTemporaryFile(Buffer.concat(chunks));
    },
    clearCache: () => files.deletePath('cache'),
    async createUploadBody(path) {
      const body = new FormData();
      body.append('file', new Blob([readContent(path)]), 'photo.jpg');
      return body;
    },
  };

  async function encodeImage(uri: string, maxWidth: number, format: 'jpeg' | 'png') {
    const { data, info } = await sharp(readContent(uri))
      .resize({ width: maxWidth, withoutEnlargement: true })
      .toFormat(format)
      .toBuffer({ resolveWithObject: true });
    return { uri: writeTemporaryFile(data), width: info.width, height: info.height };
  }

  const imageProcessor: ImageProcessor = {
    encodeJpeg: (uri, { maxWidth }) => encodeImage(uri, maxWidth, 'jpeg'),
    encodePng: (uri, { maxWidth }) => encodeImage(uri, maxWidth, 'png'),
  };

  return {
    files,
    imageProcessor,
    configuration: { serverUrl, privacyPolicyUrl: '', termsUrl: '' },
    createUuid: randomUUID,
    writeTemporaryFile,
  };
}
