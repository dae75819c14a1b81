import { type ReactElement, useMemo } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useRecord, useStore } from '../../store/hooks';
import { getSavedItemId, type SavedItemKind, setMark } from '../../store/markActions';
import { IconButton } from '../../ui/Button';
import { useSnackbar } from '../../ui/snackbarController';

export function SaveButton({ kind, id }: { kind: SavedItemKind; id: string }): ReactElement {
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const snackbar = useSnackbar();
  const store = useStore();
  const savedItemId = getSavedItemId(kind, id);
  const isSaved = useRecord(store.savedItems, savedItemId) !== undefined;

  function toggleSaved(): void {
    setMark(store, 'savedItems', savedItemId, !isSaved);
    haptics.playLightImpact();
    snackbar.show(t(isSaved ? 'saved.removed' : 'saved.added'));
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark-check' : 'bookmark'}
      color="primary"
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      onPress={toggleSaved}
    />
  );
}

/** Splits `entries` into those that the user saved and the others, keeping their order. */
export function useSavedPartition<Entry extends { id: string }>(
  kind: SavedItemKind,
  entries: Entry[],
): { saved: Entry[]; others: Entry[] } {
  const savedItems = useObservable(useStore().savedItems);
  return useMemo(() => {
    const savedIds = new Set(savedItems.map(({ id }) => id));
    const isSaved = (entry: Entry): boolean => savedIds.has(getSavedItemId(kind, entry.id));
    return { saved: entries.filter(isSaved), others: entries.filter((entry) => !isSaved(entry)) };
  }, [kind, entries, savedItems]);
}
