import { Linking } from 'react-native';
import { linking } from './linking';

test('opens a URL for which canOpenURL is false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await linking.openUrl('tel:18002067218');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:18002067218');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(linking.openUrl('https://example.com')).rejects.toThrow('No activity found');
});

test("opens the app's system settings", async () => {
  await linking.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
