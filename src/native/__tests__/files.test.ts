import { Image } from 'expo-image';
import { files } from '../files';
import { addFile, downloadFile, storedFiles } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const PHOTO_URL = 'https://foilio.test/media/1.jpg';

function respondToDownload(statusCode) {
  downloadFile.mockImplementation(({ toFile }) => {
    addFile(toFile, 'response body');
    return { promise: Promise.resolve({ statusCode }) };
  });
}

test('resolves a relative path to an escaped URI in the documents directory', () => {
  expect(files.getUri('photos/a #1.jpg')).toBe('file:///app/Documents/photos/a%20%231.jpg');
});

test('moves a file from an escaped URI into a new directory', async () => {
  addFile('/app/tmp/my photo.jpg');
  await files.moveFile('file:///app/tmp/my%20photo.jpg', 'photos/a.jpg');
  expect(await files.hasFile('photos/a.jpg')).toBe(true);
});

test('replaces an existing file in a move', async () => {
  addFile('/app/tmp/new.jpg', 'new');
  addFile('/app/Documents/logo.jpg', 'old');
  await files.moveFile('file:///app/tmp/new.jpg', 'logo.jpg');
  expect(String(storedFiles.get('/app/Documents/logo.jpg'))).toBe('new');
});

test('lists files and omits directories', async () => {
  addFile('/app/Documents/photos/a.jpg');
  addFile('/app/Documents/photos/nested/b.jpg');
  expect(await files.listFiles('photos')).toEqual(['a.jpg']);
});

test('lists no files for a missing directory', async () => {
  expect(await files.listFiles('photos')).toEqual([]);
});

test('deletes a missing path without an error', async () => {
  await expect(files.deletePath('photos')).resolves.toBeUndefined();
});

test('stores a download and sends its headers', async () => {
  respondToDownload(200);
  await files.downloadFile(PHOTO_URL, 'photos/a.jpg', { Authorization: 'Bearer token' });
  expect([...storedFiles.keys()]).toEqual(['/app/Documents/photos/a.jpg']);
  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fromUrl: PHOTO_URL, headers: { Authorization: 'Bearer token' } }),
  );
});

test('rejects a download with status 404 and leaves no file', async () => {
  respondToDownload(404);
  await expect(files.downloadFile(PHOTO_URL, 'photos/a.jpg', {})).rejects.toThrow('status 404');
  expect(storedFiles.size).toBe(0);
});

test('rejects an interrupted download that the library leaves pending', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });
  await expect(files.downloadFile(PHOTO_URL, 'photos/a.jpg', {})).rejects.toThrow('interrupted');
});

test('writes chunks and reads back every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  async function* generateChunks() {
    yield bytes.subarray(0, 100);
    yield bytes.subarray(100);
  }
  const uri = await files.writeCacheFile('export.zip', generateChunks());
  expect(await files.readBytes(uri)).toEqual(bytes);
});

test('writes text as UTF-8', async () => {
  const uri = await files.writeCacheFile('clients.csv', 'Zoë');
  expect([...(await files.readBytes(uri))]).toEqual([0x5a, 0x6f, 0xc3, 0xab]);
});

test('keeps a file name with slashes inside the cache directory', async () => {
  expect(await files.writeCacheFile('../Cut/Color.csv', '')).toBe(
    'file:///app/Caches/exports/..-Cut-Color.csv',
  );
});

test('clears temporary files and cached images but no documents', async () => {
  addFile('/app/Caches/exports/export.zip');
  addFile('/app/tmp/picked.jpg');
  addFile('/app/Documents/photos/a.jpg');
  await files.clearCache();
  expect([...storedFiles.keys()]).toEqual(['/app/Documents/photos/a.jpg']);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('refers to the photo by URI in the upload body', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await files.createUploadBody('photos/a.jpg');
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///app/Documents/photos/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
