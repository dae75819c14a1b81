import type { ScreenReader } from '../adapters/feedback';
import { createRequiredContext } from '../state/createRequiredContext';
import { createObservable, type Observable } from '../state/observable';

const UNDO_TIMEOUT_MS = 10_000;
const MESSAGE_TIMEOUT_MS = 5000;

interface SnackbarMessage {
  text: string;
  undo?: () => void;
}

export interface SnackbarController extends Observable<SnackbarMessage | null> {
  /** Replaces the current message. With a screen reader on, an undo stays until it is dismissed. */
  show: (text: string, undo?: () => void) => void;
  dismiss: () => void;
}

export function createSnackbarController(screenReader: ScreenReader): SnackbarController {
  const currentMessage = createObservable<SnackbarMessage | null>(null);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function dismiss(): void {
    clearTimeout(timeout);
    currentMessage.set(null);
  }

  async function expireMessage(message: SnackbarMessage): Promise<void> {
    const mustStay = message.undo !== undefined && (await screenReader.isEnabled());
    if (!mustStay && currentMessage.get() === message) dismiss();
  }

  return {
    get: currentMessage.get,
    subscribe: currentMessage.subscribe,
    dismiss,
    show(text, undo) {
      const message = { text, undo };
      clearTimeout(timeout);
      timeout = setTimeout(() => void expireMessage(message), undo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
      currentMessage.set(message);
      screenReader.announce(text);
    },
  };
}

export const [SnackbarContext, useSnackbar] = createRequiredContext<SnackbarController>('SnackbarContext');
