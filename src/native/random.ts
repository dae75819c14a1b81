import { getRandomValues } from 'expo-crypto';
import type { RandomSource } from '../adapters/storage';

export const random: RandomSource = {
  // `getRandomBytes` can fall back to `Math.random` in development; `getRandomValues` cannot.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
