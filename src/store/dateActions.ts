import { assertValidText, cleanTitle, findNoteError, findTitleError } from '../domain/textRules';
import type { AppStore } from './createAppStore';
import type { TrackedDate } from './records';

export interface TrackedDateInput extends Omit<
  TrackedDate,
  'id' | 'noteCipher' | 'completedAt' | 'updatedAt'
> {
  /** Omitted for a new date. */
  id?: string;
  /** When omitted, the stored ciphertext is kept, whether or not it can be decrypted. */
  note?: string;
}

/** Validates, encrypts and writes a date. Rejects, with nothing written, when the note key is unavailable. */
export async function saveTrackedDate(
  store: AppStore,
  { id = store.createId(), note, ...fields }: TrackedDateInput,
): Promise<TrackedDate> {
  assertValidText('title', fields.title, findTitleError);
  assertValidText('note', note ?? '', findNoteError);
  const newNoteCipher = note === undefined ? undefined : await store.notes.encrypt(note);
  const previous = store.trackedDates.find(id);
  const isRescheduled = previous?.date !== fields.date || previous.repeat !== fields.repeat;

  const trackedDate: TrackedDate = {
    ...fields,
    id,
    title: cleanTitle(fields.title),
    remindOffsetsDays: [...new Set(fields.remindOffsetsDays)].sort((left, right) => right - left),
    noteCipher: newNoteCipher ?? previous?.noteCipher ?? '',
    completedAt: isRescheduled ? null : previous.completedAt,
    updatedAt: store.getTimestamp(),
  };
  store.trackedDates.put(trackedDate);
  return trackedDate;
}

export function setDateCompleted(store: AppStore, id: string, isCompleted: boolean): void {
  const trackedDate = store.trackedDates.find(id);
  if (!trackedDate) return;
  const updatedAt = store.getTimestamp();
  store.trackedDates.put({ ...trackedDate, completedAt: isCompleted ? updatedAt : null, updatedAt });
}

/** Returns the function that undoes the deletion. */
export function deleteTrackedDate(store: AppStore, trackedDate: TrackedDate): () => void {
  store.trackedDates.delete(trackedDate.id);
  return () => store.trackedDates.put(trackedDate);
}
