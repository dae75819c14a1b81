import { impactAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => undefined),
}));

test('plays a light impact', () => {
  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('handles the rejection on a device with no vibrator', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  haptics.playLightImpact();

  expect(catchSpy).toHaveBeenCalled();
});
