import type { RandomSource } from '../../adapters/storage';
import { findNoteError } from '../../domain/textRules';
import { encryptText } from '../../store/cipher';
import type { Collection } from '../../store/collection';
import type { AppStore } from '../../store/createAppStore';
import type { PortableData } from '../../store/document';
import { decryptNote } from '../../store/notes';
import { ANSWER_TEXT_FIELDS } from '../../store/worksheetActions';
import type { ExportFile } from './exportFile';
import { mergeNote, type NoteCodec, pickNewer } from './mergeRecords';
import type { FileSection, RestoreError } from './parseExportFile';

export interface RestorePlan {
  /** The records to write: those that are new or changed, and the two single records as merged. */
  changes: PortableData;
  hasScheduleChange: boolean;
  hasReminderSettingsChange: boolean;
  restoredNoteCount: number;
  /** Notes in the file that the given recovery key, or its absence, leaves unreadable. */
  lockedNoteCount: number;
  /** When set, the plan must not be applied. */
  error: RestoreError | null;
}

type NoteTally = Pick<RestorePlan, 'restoredNoteCount' | 'lockedNoteCount' | 'error'>;

/** Merges `file` into the store's records by id, without writing anything. Rejects when the key store does. */
export async function planRestore(
  store: AppStore,
  file: ExportFile,
  recoveryKey: Uint8Array | null,
  random: RandomSource,
): Promise<RestorePlan> {
  const noteKey = await store.notes.key.loadOrCreate();
  const tally: NoteTally = { restoredNoteCount: 0, lockedNoteCount: 0, error: null };
  const codec: NoteCodec = {
    noteKey,
    encryptNote(text) {
      tally.restoredNoteCount += 1;
      return encryptText(text, noteKey, random);
    },
  };

  function readNote(cipher: string, section: FileSection, index: number): string | null {
    const text = decryptNote(cipher, recoveryKey);
    if (text === null) tally.lockedNoteCount += 1;
    const textError = findNoteError(text ?? '');
    const code = textError?.code === 'forbiddenNumber' ? 'forbiddenNumber' : 'invalidRecord';
    if (textError) tally.error ??= { code, record: { section, number: index + 1, title: null } };
    return text;
  }

  function listChangedRecords<Field extends string, Item extends Record<Field | 'id' | 'updatedAt', string>>(
    section: FileSection,
    collection: Collection<Item>,
    incomingRecords: Item[],
    cipherFields: readonly Field[],
  ): Item[] {
    return incomingRecords.flatMap((incoming, index) => {
      const local = collection.find(incoming.id);
      let merged = pickNewer(local, incoming);
      for (const field of cipherFields) {
        const localNote = local && { cipher: local[field], updatedAt: local.updatedAt };
        const incomingNote = {
          cipher: incoming[field],
          updatedAt: incoming.updatedAt,
          text: readNote(incoming[field], section, index),
        };
        const cipher = mergeNote(localNote, incomingNote, codec);
        if (cipher !== merged[field]) merged = { ...merged, [field]: cipher };
      }
      return merged === local ? [] : [merged];
    });
  }

  const changes: PortableData = {
    reminderSettings: pickNewer(store.reminderSettings.get(), file.reminderSettings),
    reportSchedule: pickNewer(store.reportSchedule.get(), file.reportSchedule),
    trackedDates: listChangedRecords('trackedDates', store.trackedDates, file.trackedDates, ['noteCipher']),
    worksheets: listChangedRecords('worksheets', store.worksheets, file.worksheets, []),
    worksheetAnswers: listChangedRecords(
      'worksheetAnswers',
      store.worksheetAnswers,
      file.worksheetAnswers,
      ANSWER_TEXT_FIELDS,
    ),
    checklistTicks: listChangedRecords('checklistTicks', store.checklistTicks, file.checklistTicks, []),
    savedItems: listChangedRecords('savedItems', store.savedItems, file.savedItems, []),
  };
  return {
    changes,
    hasScheduleChange: changes.reportSchedule === file.reportSchedule,
    hasReminderSettingsChange: changes.reminderSettings === file.reminderSettings,
    ...tally,
  };
}
