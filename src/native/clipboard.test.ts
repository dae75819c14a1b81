import { setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await clipboard.copyText('1-800-206-7218');

  expect(setStringAsync).toHaveBeenCalledWith('1-800-206-7218');
});
