import type { Confirmation, Dialogs, Speech } from '../../src/adapters/feedback';
import type { Language } from '../../src/domain/language';
import { createObservable, type Observable } from '../../src/state/observable';
import type { CallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';

export interface FakeSpeech extends Speech {
  /** An utterance lasts until this is called. */
  finishUtterance: () => void;
}

export function createFakeSpeech(state: DeviceState, { wrapCall }: CallRecorder): FakeSpeech {
  let resolveUtterance: (() => void) | undefined;
  const finishUtterance = (): void => resolveUtterance?.();
  return {
    maxTextLength: 4000,
    hasVoice: wrapCall('speech.hasVoice', (language: Language) => state.voiceLanguages.includes(language)),
    speak: wrapCall('speech.speak', () => new Promise<void>((resolve) => (resolveUtterance = resolve))),
    stop: wrapCall('speech.stop', finishUtterance),
    finishUtterance,
  };
}

interface OpenDialog extends Confirmation {
  answerDialog: (isConfirmed: boolean) => void;
}

export interface FakeDialogs extends Dialogs {
  openDialog: Observable<OpenDialog | null>;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialog = createObservable<OpenDialog | null>(null);
  return {
    openDialog,
    confirm: (confirmation) =>
      new Promise((resolve) => {
        function answerDialog(isConfirmed: boolean): void {
          openDialog.set(null);
          resolve(isConfirmed);
        }
        openDialog.set({ ...confirmation, answerDialog });
      }),
  };
}
