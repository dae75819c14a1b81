import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../state/createRequiredContext';
import { useObservable } from '../state/useObservable';
import type { Collection } from './collection';
import type { AppStore } from './createAppStore';
import { decryptNote } from './notes';
import type { Settings } from './records';

export const [StoreContext, useStore] = createRequiredContext<AppStore>('StoreContext');

/** Renders again only when the record with `id` changes. */
export function useRecord<Item>(collection: Collection<Item>, id: string): Item | undefined {
  const subscribe = useCallback(
    (listener: () => void) => collection.subscribeToItem(id, listener),
    [collection, id],
  );
  return useSyncExternalStore(subscribe, () => collection.find(id));
}

/** Renders again only when the setting `name` changes. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings } = useStore();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}

/** Returns the empty string for no note, and null for a note that cannot be decrypted. */
export function useDecryptedNote(cipher: string): string | null {
  const key = useObservable(useStore().notes.key);
  return useMemo(() => decryptNote(cipher, key), [cipher, key]);
}
