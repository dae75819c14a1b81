import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import type { Adapters } from '../adapters/adapters';
import type { KeyName } from '../adapters/storage';
import { createObservable, type Observable } from '../state/observable';
import { createOperationQueue } from '../state/operationQueue';

/** A random key in the key store. Each method rejects when the key store does. */
export interface StoredKey extends Observable<Uint8Array | null> {
  /** Reads the key into memory. Resolves to null when the key store has none. */
  load: () => Promise<Uint8Array | null>;
  /** Creates the key only after a successful read found none, and returns it only once it is stored. */
  loadOrCreate: () => Promise<Uint8Array>;
  delete: () => Promise<void>;
}

export function createStoredKey(
  name: KeyName,
  byteCount: number,
  { keyStore, random }: Pick<Adapters, 'keyStore' | 'random'>,
): StoredKey {
  const loadedKey = createObservable<Uint8Array | null>(null);
  // Operations run in order, so that two concurrent first writes cannot create two keys.
  const enqueueOperation = createOperationQueue();

  async function readKey(): Promise<Uint8Array | null> {
    if (loadedKey.get() === null) {
      const hex = await keyStore.read(name);
      if (hex !== null) loadedKey.set(hexToBytes(hex));
    }
    return loadedKey.get();
  }

  async function createKey(): Promise<Uint8Array> {
    const key = random.getBytes(byteCount);
    await keyStore.write(name, bytesToHex(key));
    loadedKey.set(key);
    return key;
  }

  return {
    get: loadedKey.get,
    subscribe: loadedKey.subscribe,
    load: () => enqueueOperation(readKey),
    loadOrCreate: () => enqueueOperation(async () => (await readKey()) ?? createKey()),
    delete: () =>
      enqueueOperation(async () => {
        await keyStore.delete(name);
        loadedKey.set(null);
      }),
  };
}
