import type { Adapters } from '../adapters/adapters';
import { createCoalescedTask } from '../state/coalescedTask';
import { createObservable, type Observable } from '../state/observable';
import { FORMAT_VERSION, hasNewerFormat, parseStoredDocument, type StoredDocument } from './document';
import { getPortableData, putPortableData, type Tables } from './tables';

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerFormat';
export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Persistence {
  loadStatus: Observable<LoadStatus>;
  saveStatus: Observable<SaveStatus>;
  load: () => Promise<void>;
  /** Writes any unsaved change. It never rejects: `saveStatus` holds the outcome. */
  flush: () => Promise<void>;
  /** Deletes the database file and then empties the tables. */
  erase: () => Promise<void>;
}

const SAVE_RETRY_DELAY_MS = 5000;

/** Keeps `tables` in storage as one JSON document. Nothing is written until a load has succeeded. */
export function createPersistence(
  tables: Tables,
  { storage, lifecycle }: Pick<Adapters, 'storage' | 'lifecycle'>,
): Persistence {
  const loadStatus = createObservable<LoadStatus>('loading');
  const saveStatus = createObservable<SaveStatus>('saved');
  let hasUnsavedChanges = false;
  let isErasing = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  const saveTask = createCoalescedTask(async () => {
    clearTimeout(retryTimeout);
    if (!hasUnsavedChanges || isErasing) return;
    hasUnsavedChanges = false;
    try {
      const storedDocument: StoredDocument = {
        formatVersion: FORMAT_VERSION,
        settings: tables.settings.get(),
        ...getPortableData(tables),
      };
      await storage.write(JSON.stringify(storedDocument));
      saveStatus.set(hasUnsavedChanges ? 'saving' : 'saved');
    } catch {
      hasUnsavedChanges = true;
      saveStatus.set('failed');
      retryTimeout = setTimeout(saveTask.run, SAVE_RETRY_DELAY_MS);
    }
  });

  tables.addChangeListener(() => {
    if (loadStatus.get() !== 'ready') return;
    hasUnsavedChanges = true;
    if (saveStatus.get() === 'saved') saveStatus.set('saving');
    void saveTask.run();
  });
  lifecycle.subscribe(() => void saveTask.run());

  async function readIntoTables(): Promise<LoadStatus> {
    const text = await storage.read();
    if (text === null) return 'ready';
    const json: unknown = JSON.parse(text);
    if (hasNewerFormat(json)) return 'newerFormat';
    const storedDocument = parseStoredDocument(json);
    tables.settings.put(storedDocument.settings);
    putPortableData(tables, storedDocument);
    return 'ready';
  }

  const loadTask = createCoalescedTask(async () => {
    if (loadStatus.get() === 'ready') return;
    loadStatus.set(await readIntoTables().catch((): LoadStatus => 'failed'));
  });

  async function erase(): Promise<void> {
    isErasing = true;
    try {
      await saveTask.waitUntilIdle();
      await storage.erase();
      tables.clearTables();
      hasUnsavedChanges = false;
      saveStatus.set('saved');
      loadStatus.set('ready');
    } finally {
      isErasing = false;
      void saveTask.run();
    }
  }

  return { loadStatus, saveStatus, load: loadTask.run, flush: saveTask.run, erase };
}
