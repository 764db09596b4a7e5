export interface KeyValueStorage {
  /** Resolves to null when `key` is absent, and rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A directory of downloaded files. The system may purge any of them at any time. */
export interface FileCache {
  listFileNames(): Promise<string[]>;
  /** A failed write leaves no file under `fileName`. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /** The URI is valid for this launch only: iOS moves the app's container. */
  getFileUri(fileName: string): string;
}
