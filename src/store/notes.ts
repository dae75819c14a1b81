import type { Adapters } from '../adapters/adapters';
import { createOperationQueue } from '../state/operationQueue';
import { decryptText, encryptText } from './cipher';
import { createStoredKey, type StoredKey } from './storedKey';

const NOTE_KEY_BYTE_COUNT = 32;

export interface Notes {
  key: StoredKey;
  /** Loads the key without rejecting. Notes stay unavailable until a later attempt succeeds. */
  tryLoadKey: () => Promise<void>;
  /** Resolves in call order. Rejects when the key cannot be read or stored. */
  encrypt: (text: string) => Promise<string>;
}

export function createNotes(adapters: Pick<Adapters, 'keyStore' | 'random' | 'lifecycle'>): Notes {
  const key = createStoredKey('noteKey', NOTE_KEY_BYTE_COUNT, adapters);
  // Empty text needs no key. Without the queue, it would be written before earlier text that waits for one.
  const enqueueOperation = createOperationQueue();

  // Keychain reads can throw while the phone is being unlocked, so a failed read is repeated once.
  async function tryLoadKey(): Promise<void> {
    await Promise.allSettled([key.load().catch(key.load)]);
  }

  adapters.lifecycle.subscribe((state) => {
    if (state === 'active') void tryLoadKey();
  });

  return {
    key,
    tryLoadKey,
    encrypt: (text) =>
      enqueueOperation(async () =>
        text === '' ? '' : encryptText(text, await key.loadOrCreate(), adapters.random),
      ),
  };
}

/** Returns the empty string for no note, and null for a note that `key` cannot decrypt. */
export function decryptNote(cipher: string, key: Uint8Array | null): string | null {
  if (cipher === '') return '';
  return key === null ? null : decryptText(cipher, key);
}
