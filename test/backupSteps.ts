import { createExportText } from '../src/features/backup/exportFile';
import { parseExportText } from '../src/features/backup/parseExportFile';
import { planRestore, type RestorePlan } from '../src/features/backup/planRestore';
import type { PortableData } from '../src/store/document';
import { decryptNote } from '../src/store/notes';
import { getPortableData, putPortableData } from '../src/store/tables';
import { ANSWER_TEXT_FIELDS } from '../src/store/worksheetActions';
import { type StartedServices, waitUntilIdle } from './startServices';

export interface Backup {
  text: string;
  recoveryKey: Uint8Array | null;
}

export async function createBackup({ store, device }: StartedServices): Promise<Backup> {
  const text = await createExportText(store, device.random);
  return { text, recoveryKey: store.recoveryKey.get() };
}

/** Parses, plans and applies a restore. Throws when the text does not parse. */
export async function restoreBackup(
  { store, device }: StartedServices,
  { text, recoveryKey }: Backup,
): Promise<RestorePlan> {
  const { file, error } = parseExportText(text);
  if (error) throw new Error(`The export does not parse: ${JSON.stringify(error)}`);
  const plan = await planRestore(store, file, recoveryKey, device.random);
  if (!plan.error) putPortableData(store, plan.changes);
  await waitUntilIdle();
  return plan;
}

/** Returns the portable records with each ciphertext replaced by its text, or by "(unavailable)". */
export function getDecryptedData({ store }: StartedServices): PortableData {
  const data = getPortableData(store);
  const decryptField = (cipher: string) => decryptNote(cipher, store.notes.key.get()) ?? '(unavailable)';
  return {
    ...data,
    trackedDates: data.trackedDates.map((date) => ({ ...date, noteCipher: decryptField(date.noteCipher) })),
    worksheetAnswers: data.worksheetAnswers.map((answer) => ({
      ...answer,
      ...Object.fromEntries(ANSWER_TEXT_FIELDS.map((field) => [field, decryptField(answer[field])])),
    })),
  };
}
