import * as v from 'valibot';
import type { RandomSource } from '../../adapters/storage';
import { decryptText, encryptText } from '../../store/cipher';
import type { AppStore } from '../../store/createAppStore';
import { FORMAT_VERSION, type PortableData, portableDataSchema } from '../../store/document';
import { decryptNote } from '../../store/notes';
import { timestampSchema } from '../../store/records';
import { getPortableData } from '../../store/tables';
import { ANSWER_TEXT_FIELDS } from '../../store/worksheetActions';

export const EXPORT_FILE_TYPE = 'government-benefits-guide-export';

export const exportFileSchema = v.object({
  type: v.literal(EXPORT_FILE_TYPE),
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  /** `type`, encrypted under the recovery key, so that a wrong key can be told from a damaged note. */
  keyCheck: v.string(),
  ...portableDataSchema.entries,
});

export type ExportFile = v.InferOutput<typeof exportFileSchema>;

export function isRecoveryKeyOf(file: ExportFile, recoveryKey: Uint8Array): boolean {
  return decryptText(file.keyCheck, recoveryKey) === EXPORT_FILE_TYPE;
}

export function hasEncryptedText({ trackedDates, worksheetAnswers }: PortableData): boolean {
  return (
    trackedDates.some(({ noteCipher }) => noteCipher !== '') ||
    worksheetAnswers.some((answer) => ANSWER_TEXT_FIELDS.some((field) => answer[field] !== ''))
  );
}

/** Returns the export's JSON, with every note encrypted under the recovery key. Rejects when the key store does. */
export async function createExportText(store: AppStore, random: RandomSource): Promise<string> {
  const noteKey = await store.notes.key.load();
  const recoveryKey = await store.recoveryKey.loadOrCreate();
  const data = getPortableData(store);

  // A note that this device cannot decrypt is exported as it is, and so stays marked as unavailable.
  function reencryptNote(cipher: string): string {
    const text = decryptNote(cipher, noteKey);
    return text ? encryptText(text, recoveryKey, random) : cipher;
  }

  const file: ExportFile = {
    type: EXPORT_FILE_TYPE,
    formatVersion: FORMAT_VERSION,
    exportedAt: store.getTimestamp(),
    keyCheck: encryptText(EXPORT_FILE_TYPE, recoveryKey, random),
    ...data,
    trackedDates: data.trackedDates.map((trackedDate) => ({
      ...trackedDate,
      noteCipher: reencryptNote(trackedDate.noteCipher),
    })),
    worksheetAnswers: data.worksheetAnswers.map((answer) => ({
      ...answer,
      ...Object.fromEntries(ANSWER_TEXT_FIELDS.map((field) => [field, reencryptNote(answer[field])])),
    })),
  };
  // Restore takes a literal U+FFFD as the sign of a wrong text encoding.
  return JSON.stringify(file, null, 1).replaceAll('\uFFFD', '\\ufffd');
}
