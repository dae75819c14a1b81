import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../adapters/system';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
