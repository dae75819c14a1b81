import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

test('reports an enabled screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  await expect(screenReader.isEnabled()).resolves.toBe(true);
});

test('queues an announcement', () => {
  screenReader.announce('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});
