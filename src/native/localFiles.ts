import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** react-native-fs takes plain paths and does not decode the percent escapes of a `file://` URI. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

/** Creates the parent directories and deletes an existing file, which iOS refuses to overwrite. */
export async function prepareDestination(absolutePath: string): Promise<void> {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await deleteIfExists(absolutePath);
}

/** Returns a writable path in the internal cache, which react-native-share can read on Android. */
export async function prepareCachePath(directoryName: string, fileName: string): Promise<string> {
  const absolutePath = `${CachesDirectoryPath}/${directoryName}/${fileName.replaceAll('/', '-')}`;
  await prepareDestination(absolutePath);
  return absolutePath;
}
