import type { MediaReference } from '@foilio/domain/mediaUrl';

/** Keys are slash-separated paths that the server builds from ids. */
export interface MediaStore {
  putObject(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when the key does not exist. */
  getObject(key: string): Promise<Buffer | null>;
  /** Deletes every object below `directoryKey`. Deleting a missing directory succeeds. */
  deleteDirectory(directoryKey: string): Promise<void>;
}

/** A photo and its resized variants share this directory. */
export function getMediaDirectoryKey({ stylistId, mediaId }: MediaReference): string {
  return `${stylistId}/${mediaId}`;
}

export function getOriginalKey(reference: MediaReference): string {
  return `${getMediaDirectoryKey(reference)}/original.jpg`;
}
