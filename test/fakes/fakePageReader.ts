import type { PageReader, PageReaderConfig, PageReaderEvent } from '../../src/adapters/pageReader';
import { normalizeText } from '../../src/domain/textNormalization';
import { createEmitter } from '../../src/state/observable';
import type { CallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';

export interface FakePageReader extends PageReader {
  /** Null while the reader is stopped. */
  getConfig: () => PageReaderConfig | null;
  /** Shows a page of the reporting site. Like the service, it emits only while started and enabled. */
  showPage: (text: string) => void;
  /** Emits `event` whatever the state is, as a late native event would. */
  emitEvent: (event: PageReaderEvent) => void;
  /** The user's switch in the system settings. */
  setServiceEnabled: (isEnabled: boolean) => void;
}

export function createFakePageReader(state: DeviceState, { wrapCall }: CallRecorder): FakePageReader {
  const events = createEmitter<PageReaderEvent>();
  let config: PageReaderConfig | null = null;

  function setServiceEnabled(isServiceEnabled: boolean): void {
    const wasEnabled = state.pageReaderStatus.isServiceEnabled;
    state.pageReaderStatus = { ...state.pageReaderStatus, isServiceEnabled };
    if (wasEnabled && !isServiceEnabled) events.emit({ kind: 'stopped' });
  }

  return {
    getStatus: () => state.pageReaderStatus,
    startPageReader: (newConfig) => void (config = newConfig),
    stopPageReader: () => void (config = null),
    disableService: () => setServiceEnabled(false),
    openAccessibilitySettings: wrapCall('pageReader.openAccessibilitySettings', () => undefined),
    subscribe: events.subscribe,
    getConfig: () => config,
    emitEvent: events.emit,
    setServiceEnabled,
    showPage(text) {
      if (!config || !state.pageReaderStatus.isServiceEnabled) return;
      const isConfirmation = config.confirmationTerms.some((term) =>
        normalizeText(text).includes(normalizeText(term)),
      );
      events.emit({ kind: isConfirmation ? 'confirmation' : 'question', text });
    },
  };
}
