import type { Unsubscribe } from '../state/observable';

export interface PageReaderConfig {
  /** Exact host names whose pages may be read. */
  hosts: string[];
  /** A page that contains one of these terms is emitted as `confirmation`, any other as `question`. */
  confirmationTerms: string[];
}

export type PageReaderEvent = { kind: 'question' | 'confirmation'; text: string } | { kind: 'stopped' };

export interface PageReaderStatus {
  /** From the system's enabled-services setting, which does not lag as binding does. */
  isServiceEnabled: boolean;
  isBrowserSupported: boolean;
}

/** The Android accessibility service of assisted mode. */
export interface PageReader {
  getStatus: () => PageReaderStatus;
  startPageReader: (config: PageReaderConfig) => void;
  stopPageReader: () => void;
  /** Turns the service off in the system settings. */
  disableService: () => void;
  openAccessibilitySettings: () => Promise<void>;
  subscribe: (listener: (event: PageReaderEvent) => void) => Unsubscribe;
}
