import type { Row, Store } from 'tinybase/store';
import * as v from 'valibot';
import type { Observable, Unsubscribe } from '../state/observable';

/** A typed view of one TinyBase table. A record keeps its identity until its row changes. */
export interface Collection<Item> extends Observable<Item[]> {
  find: (id: string) => Item | undefined;
  subscribeToItem: (id: string, listener: () => void) => Unsubscribe;
  /** Throws when `item` does not match the schema, so that an unloadable record is never saved. */
  put: (item: Item) => void;
  delete: (id: string) => void;
}

export interface Singleton<Item> extends Observable<Item> {
  put: (item: Item) => void;
  /** Merges `changes` and sets `updatedAt`. */
  update: (changes: Partial<Item>) => void;
}

// A record is one object cell. TinyBase reserves U+FFFD and U+FFFC as markers, and silently drops a string
// cell that starts with the first or equals the second, as a pasted title can.
const RECORD_CELL_ID = 'record';

function toUnsubscribe(store: Store, listenerId: string): Unsubscribe {
  return () => void store.delListener(listenerId);
}

/** Returns a reader that parses each row once per change. */
function createRowReader<Item>(
  store: Store,
  tableId: string,
  schema: v.GenericSchema<Item>,
): (rowId: string) => Item | undefined {
  const items = new Map<string, Item>();
  // TinyBase calls mutator listeners before all others, so no subscriber reads a stale record.
  store.addRowListener(tableId, null, (_store, _tableId, rowId) => items.delete(rowId), true);

  return (rowId) => {
    if (!items.has(rowId) && store.hasRow(tableId, rowId)) {
      items.set(rowId, v.parse(schema, store.getCell(tableId, rowId, RECORD_CELL_ID)));
    }
    return items.get(rowId);
  };
}

export function createCollection<Item extends Row & { id: string }>(
  store: Store,
  tableId: string,
  schema: v.GenericSchema<Item>,
): Collection<Item> {
  const find = createRowReader(store, tableId, schema);
  let allItems: Item[] | null = null;
  store.addTableListener(tableId, () => (allItems = null), true);

  return {
    find,
    get: () => (allItems ??= store.getRowIds(tableId).flatMap((rowId) => find(rowId) ?? [])),
    subscribe: (listener) => toUnsubscribe(store, store.addTableListener(tableId, listener)),
    subscribeToItem: (id, listener) => toUnsubscribe(store, store.addRowListener(tableId, id, listener)),
    put: (item) => void store.setCell(tableId, item.id, RECORD_CELL_ID, v.parse(schema, item)),
    delete: (id) => void store.delRow(tableId, id),
  };
}

const SINGLETON_ROW_ID = 'current';

export function createSingleton<Item extends Row & { updatedAt: string }>(
  store: Store,
  tableId: string,
  schema: v.GenericSchema<Item>,
  defaultItem: Item,
  getTimestamp: () => string,
): Singleton<Item> {
  const readRow = createRowReader(store, tableId, schema);
  const get = (): Item => readRow(SINGLETON_ROW_ID) ?? defaultItem;
  const put = (item: Item): void =>
    void store.setCell(tableId, SINGLETON_ROW_ID, RECORD_CELL_ID, v.parse(schema, item));

  return {
    get,
    put,
    update: (changes) => put({ ...get(), ...changes, updatedAt: getTimestamp() }),
    subscribe: (listener) => toUnsubscribe(store, store.addTableListener(tableId, listener)),
  };
}
