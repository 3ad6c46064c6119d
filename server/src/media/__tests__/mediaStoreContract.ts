import { randomUUID } from 'node:crypto';
import type { MediaStore } from '../mediaStore';

const CONTENT = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

/** The behavior that every MediaStore must have. */
export function testMediaStoreContract(getStore: () => MediaStore) {
  let directoryKey: string;
  beforeEach(() => {
    directoryKey = randomUUID();
  });

  it('returns the stored bytes', async () => {
    await getStore().putObject(`${directoryKey}/a/original.jpg`, CONTENT);
    expect(await getStore().getObject(`${directoryKey}/a/original.jpg`)).toEqual(CONTENT);
  });

  it('returns null for a missing key', async () => {
    expect(await getStore().getObject(`${directoryKey}/missing.jpg`)).toBeNull();
  });

  it('deletes every object below a directory', async () => {
    const keys = Array.from({ length: 60 }, (_, index) => `${directoryKey}/${index}/original.jpg`);
    for (const key of keys) await getStore().putObject(key, CONTENT);
    await getStore().deleteDirectory(directoryKey);
    const objects = await Promise.all(keys.map(key => getStore().getObject(key)));
    expect(objects.filter(Boolean)).toEqual([]);
  });

  it('keeps a directory whose name starts with the deleted name', async () => {
    await getStore().putObject(`${directoryKey}2/original.jpg`, CONTENT);
    await getStore().deleteDirectory(directoryKey);
    expect(await getStore().getObject(`${directoryKey}2/original.jpg`)).toEqual(CONTENT);
  });

  it('deletes a missing directory without an error', async () => {
    await expect(getStore().deleteDirectory(directoryKey)).resolves.toBeUndefined();
  });
}
