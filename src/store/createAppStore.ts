import { bytesToHex } from '@noble/ciphers/utils.js';
import type { Adapters } from '../adapters/adapters';
import { createObservable, type WritableObservable } from '../state/observable';
import { createNotes, type Notes } from './notes';
import { createPersistence, type Persistence } from './persistence';
import { createStoredKey, type StoredKey } from './storedKey';
import { createTables, type Tables } from './tables';

const ID_BYTE_COUNT = 16;
export const RECOVERY_KEY_BYTE_COUNT = 16;

export interface AppStore extends Tables {
  persistence: Persistence;
  notes: Notes;
  /** Encrypts the notes in an export file. */
  recoveryKey: StoredKey;
  /** The report question that assisted mode last recognized. It is never persisted. */
  matchedQuestionId: WritableObservable<string | null>;
  createId: () => string;
  getTimestamp: () => string;
}

export function createAppStore(
  adapters: Pick<Adapters, 'storage' | 'keyStore' | 'random' | 'clock' | 'lifecycle'>,
): AppStore {
  const getTimestamp = (): string => adapters.clock.getNow().toISOString();
  const tables = createTables(getTimestamp);

  return {
    ...tables,
    persistence: createPersistence(tables, adapters),
    notes: createNotes(adapters),
    recoveryKey: createStoredKey('recoveryKey', RECOVERY_KEY_BYTE_COUNT, adapters),
    matchedQuestionId: createObservable<string | null>(null),
    createId: () => bytesToHex(adapters.random.getBytes(ID_BYTE_COUNT)),
    getTimestamp,
  };
}
