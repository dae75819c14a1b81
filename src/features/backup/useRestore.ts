import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { useStore } from '../../store/hooks';
import { putPortableData } from '../../store/tables';
import { type ExportFile, isRecoveryKeyOf } from './exportFile';
import { type ParseResult, readExportFile } from './parseExportFile';
import { planRestore, type RestorePlan } from './planRestore';
import { describeRestoreError } from './restoreText';

export interface RestorePreview {
  file: ExportFile;
  recoveryKey: Uint8Array | null;
  plan: RestorePlan;
}

interface Restore {
  preview: RestorePreview | null;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  /** Previews the chosen file again, with its notes. */
  applyRecoveryKey: (recoveryKey: Uint8Array) => Promise<void>;
  /** Resolves to true when the records were written. */
  restoreFile: () => Promise<boolean>;
}

export function useRestore(): Restore {
  const translator = useTranslator();
  const { files, random } = useAdapters();
  const store = useStore();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Returns null after showing why the file cannot be restored. */
  async function previewFile(file: ExportFile, recoveryKey: Uint8Array | null): Promise<RestorePlan | null> {
    const plan = await planRestore(store, file, recoveryKey, random).catch(() => null);
    if (!plan) {
      setErrorMessage(translator.t('notes.keyFailed'));
      return null;
    }
    setErrorMessage(plan.error && describeRestoreError(plan.error, translator));
    setPreview(plan.error ? null : { file, recoveryKey, plan });
    return plan.error ? null : plan;
  }

  async function chooseFile(): Promise<void> {
    const result = await files.pick().then(
      (pickedFile) => pickedFile && readExportFile(pickedFile),
      (): ParseResult => ({ error: { code: 'unreadable' } }),
    );
    if (!result) return;
    setPreview(null);
    if (result.error) {
      setErrorMessage(describeRestoreError(result.error, translator));
      return;
    }
    // An export made by this install needs no typed key.
    const ownKey = await store.recoveryKey.load().catch(() => null);
    await previewFile(result.file, ownKey && isRecoveryKeyOf(result.file, ownKey) ? ownKey : null);
  }

  return {
    preview,
    errorMessage,
    chooseFile,
    async applyRecoveryKey(recoveryKey) {
      if (preview) await previewFile(preview.file, recoveryKey);
    },
    async restoreFile() {
      // Planned again, because a record may have changed since the preview.
      const plan = preview && (await previewFile(preview.file, preview.recoveryKey));
      if (plan) putPortableData(store, plan.changes);
      return plan !== null;
    },
  };
}
