import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { createAuthentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const prompt = { message: 'Unlock', cancelLabel: 'Cancel' };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['no lock', 0, false],
  ['a passcode only', 1, true],
  ['biometrics', 3, true],
])('detects the device lock with %s', async (_name, level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  await expect(createAuthentication().hasDeviceLock()).resolves.toBe(expected);
});

test('prompts with the labels and keeps the passcode fallback', async () => {
  await createAuthentication().authenticate(prompt);

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', cancelLabel: 'Cancel' });
});

test.each([{ success: true }, { success: false, error: 'user_cancel' }] as const)(
  'resolves to $success',
  async (result) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    await expect(createAuthentication().authenticate(prompt)).resolves.toBe(result.success);
  },
);

describe('app switcher on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('blurs the preview at full intensity', async () => {
    await createAuthentication().setHiddenInAppSwitcher(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  test('removes the blur', async () => {
    await createAuthentication().setHiddenInAppSwitcher(false);

    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
  });
});

describe('app switcher on Android', () => {
  const preventScreenCapture = jest.mocked(ScreenCapture.preventScreenCaptureAsync);
  const enterForeground = () => jest.mocked(AppState.addEventListener).mock.calls[0][1]('active');

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('sets the secure flag again on foreground, under a new key', async () => {
    await createAuthentication().setHiddenInAppSwitcher(true);

    enterForeground();

    expect(preventScreenCapture.mock.calls).toEqual([['appLock1'], ['appLock2']]);
  });

  test('releases every key when the preview is shown again', async () => {
    const authentication = createAuthentication();
    await authentication.setHiddenInAppSwitcher(true);
    await authentication.setHiddenInAppSwitcher(true);

    await authentication.setHiddenInAppSwitcher(false);

    expect(jest.mocked(ScreenCapture.allowScreenCaptureAsync).mock.calls).toEqual([
      ['appLock1'],
      ['appLock2'],
    ]);
  });

  test('sets no flag on foreground while the preview is shown', () => {
    createAuthentication();

    enterForeground();

    expect(preventScreenCapture).not.toHaveBeenCalled();
  });
});
