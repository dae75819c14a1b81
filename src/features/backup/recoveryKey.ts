import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { normalizeText } from '../../domain/textNormalization';
import { RECOVERY_KEY_BYTE_COUNT } from '../../store/createAppStore';

/** Returns eight groups of four hexadecimal digits. */
export function formatRecoveryKey(key: Uint8Array): string {
  return bytesToHex(key)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1-');
}

/** Accepts any case, spaces and dashes, and the letters O, I and L for the digits that they resemble. */
export function parseRecoveryKey(text: string): Uint8Array | null {
  const hex = normalizeText(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return /^[0-9a-f]*$/.test(hex) && hex.length === RECOVERY_KEY_BYTE_COUNT * 2 ? hexToBytes(hex) : null;
}
