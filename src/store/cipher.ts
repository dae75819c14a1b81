import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { RandomSource } from '../adapters/storage';

const NONCE_BYTE_COUNT = 12;

/** Encrypts with AES-GCM and a fresh nonce. Returns hexadecimal nonce, ciphertext and tag. */
export function encryptText(text: string, key: Uint8Array, random: RandomSource): string {
  const nonce = random.getBytes(NONCE_BYTE_COUNT);
  return bytesToHex(nonce) + bytesToHex(gcm(key, nonce).encrypt(utf8ToBytes(text)));
}

/** Returns null when `cipher` is malformed or was not made with `key`. */
export function decryptText(cipher: string, key: Uint8Array): string | null {
  try {
    const bytes = hexToBytes(cipher);
    return bytesToUtf8(gcm(key, bytes.slice(0, NONCE_BYTE_COUNT)).decrypt(bytes.slice(NONCE_BYTE_COUNT)));
  } catch {
    return null;
  }
}
