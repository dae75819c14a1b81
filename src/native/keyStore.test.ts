import * as SecureStore from 'expo-secure-store';
import { keyStore } from './keyStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(async (name) => `value of ${name}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes a key for this device only', async () => {
  await keyStore.write('noteKey', '00ff');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('noteKey', '00ff', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('reads a key by name', async () => {
  await expect(keyStore.read('recoveryKey')).resolves.toBe('value of recoveryKey');
});

test('rejects when the key cannot be read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(keyStore.read('noteKey')).rejects.toThrow('Keychain is locked');
});

test('deletes a key by name', async () => {
  await keyStore.delete('noteKey');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('noteKey', expect.anything());
});
