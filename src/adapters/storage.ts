/** Holds the one document that contains all user data. */
export interface DocumentStorage {
  /** Resolves to null when nothing was ever written. */
  read: () => Promise<string | null>;
  /** Replaces the document atomically. */
  write: (text: string) => Promise<void>;
  /** Deletes the database file. A later `write` creates it again. */
  erase: () => Promise<void>;
}

export type KeyName = 'noteKey' | 'recoveryKey';

/** Secrets that stay on this device. */
export interface KeyStore {
  /** Resolves to null when the key is absent. Rejects when it cannot be read now. */
  read: (name: KeyName) => Promise<string | null>;
  write: (name: KeyName, value: string) => Promise<void>;
  delete: (name: KeyName) => Promise<void>;
}

export interface RandomSource {
  /** Returns cryptographically secure bytes. */
  getBytes: (byteCount: number) => Uint8Array;
}

export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/calendar';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface Files {
  /** Writes `file` to the cache and opens the share sheet. */
  share: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Deletes the copies that `share` and `pick` left in the cache. */
  deleteCachedFiles: () => Promise<void>;
}
