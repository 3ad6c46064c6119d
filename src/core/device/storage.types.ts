export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement. The caller serializes calls and issues BEGIN and COMMIT itself. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The database must be closed. Deleting a missing database succeeds. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * A `path` is relative to the app's documents directory, because the absolute location changes
 * when iOS updates the app. A `uri` is absolute and valid for the current launch only.
 */
export interface FileStorage {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns the names of the files in a directory, or an empty array if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Moves a temporary file to `path`, creating directories and replacing an existing file. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects, and leaves no file, unless the response status is 200. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
  /** Deletes a file or a directory tree. Deleting a missing path succeeds. */
  deletePath(path: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Writes a shareable temporary file chunk by chunk and returns its URI. Text is UTF-8. */
  writeCacheFile(fileName: string, content: string | AsyncIterable<Uint8Array>): Promise<string>;
  /** Deletes temporary files and cached images. */
  clearCache(): Promise<void>;
  /** Builds a multipart body with the JPEG at `path` in the field `file`. */
  createUploadBody(path: string): Promise<FormData>;
}
