import { endsInDigitOrSeparator } from '../../domain/socialInsuranceNumber';
import type { TextRule } from '../../domain/textRules';

const AUTOSAVE_DELAY_MS = 600;

/** `pending` text will be saved. `invalid` and `failed` text will not, until something changes. */
export type DraftStatus = 'saved' | 'pending' | 'invalid' | 'failed';

interface AutosaveOptions {
  rule: TextRule;
  saveText: (text: string) => Promise<void>;
  onStatusChange: (status: DraftStatus) => void;
}

export interface Autosave {
  changeText: (text: string) => void;
  /** Saves valid text now. For blur, unmount and leaving the foreground. */
  flush: () => void;
}

export function createAutosave({ rule, saveText, onStatusChange }: AutosaveOptions): Autosave {
  let unsavedText: string | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timeout);
    const text = unsavedText;
    if (text === null || rule(text) !== null) return;
    const settleSave = (status: DraftStatus): void => {
      if (unsavedText !== text) return;
      if (status === 'saved') unsavedText = null;
      onStatusChange(status);
    };
    saveText(text).then(
      () => settleSave('saved'),
      () => settleSave('failed'),
    );
  }

  function changeText(text: string): void {
    clearTimeout(timeout);
    unsavedText = text;
    onStatusChange(rule(text) === null ? 'pending' : 'invalid');
    // The end of such text may be the start of a forbidden number, no part of which may be stored.
    if (!endsInDigitOrSeparator(text)) timeout = setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  return { changeText, flush };
}
