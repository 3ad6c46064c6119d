/** Persistent blobs by path, in the Cache API. */
export async function openBlobStore(name: string) {
  const cache = await caches.open(name);
  const toKey = (path: string) => `/${path}`;
  return {
    readBlob: async (path: string) => (await cache.match(toKey(path)))?.blob(),
    writeBlob: (path: string, blob: Blob) => cache.put(toKey(path), new Response(blob)),
    deleteBlob: (path: string) => cache.delete(toKey(path)),
    listPaths: async () =>
      (await cache.keys()).map(request => new URL(request.url).pathname.slice(1)),
  };
}

export async function fetchBlob(uri: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(uri, init);
  if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
  return response.blob();
}

export async function toBase64(blob: Blob): Promise<string> {
  const reader = new FileReader();
  await new Promise(resolve => {
    reader.onload = resolve;
    reader.readAsDataURL(blob);
  });
  return String(reader.result).split(',')[1] ?? '';
}
