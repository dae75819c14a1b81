import type { Language } from '../domain/language';

export interface Speech {
  maxTextLength: number;
  hasVoice: (language: Language) => Promise<boolean>;
  /** Resolves when the utterance ends or is stopped. Rejects on an engine error. */
  speak: (text: string, language: Language) => Promise<void>;
  stop: () => Promise<void>;
}

export interface Haptics {
  /** Never throws: a device may have no vibrator. */
  playLightImpact: () => void;
}

export interface ScreenReader {
  isEnabled: () => Promise<boolean>;
  announce: (message: string) => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Shows the system alert for a destructive action. Resolves to false when it is cancelled or dismissed. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}
