import { random } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

test('returns byteCount bytes from getRandomValues', () => {
  expect(random.getBytes(3)).toEqual(new Uint8Array([7, 7, 7]));
});
