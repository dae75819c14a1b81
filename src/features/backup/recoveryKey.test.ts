import { hexToBytes } from '@noble/ciphers/utils.js';
import { formatRecoveryKey, parseRecoveryKey } from './recoveryKey';

const KEY = hexToBytes('0123456789abcdef0123456789abcdef');

test('formats the key as eight groups of four', () => {
  expect(formatRecoveryKey(KEY)).toBe('0123-4567-89AB-CDEF-0123-4567-89AB-CDEF');
});

test.each([
  '0123-4567-89AB-CDEF-0123-4567-89AB-CDEF',
  '0123456789abcdef0123456789abcdef',
  ' 0123 4567 89Ab cdEF\r\n0123\u00A04567\t89ab cdef\n',
  '\u20660123–4567—89AB‑CDEF-0123-4567-89AB-CDEF\u2069',
  'OI23-4567-89AB-CDEF-ol23-4567-89AB-CDEF',
  '٠١٢٣-٤٥٦٧-٨٩AB-CDEF-0123-4567-89AB-CDEF',
])('parses %j', (text) => {
  expect(parseRecoveryKey(text)).toEqual(KEY);
});

test.each(['', 'a'.repeat(31), 'a'.repeat(33), 'g'.repeat(32)])('rejects %j', (text) => {
  expect(parseRecoveryKey(text)).toBeNull();
});
