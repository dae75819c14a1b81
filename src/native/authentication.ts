import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { Authentication } from '../adapters/authentication';

type SetHidden = Authentication['setHiddenInAppSwitcher'];

const MAX_BLUR_INTENSITY = 1;

function setHiddenOnIos(isHidden: boolean): Promise<void> {
  return isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android hides the preview with the window's FLAG_SECURE, which also blocks screenshots. */
function createSetHiddenOnAndroid(): SetHidden {
  let activeKey: string | null = null;
  let keyCount = 0;

  // The library skips a key that is already active, and clears the flag when its last key is released.
  async function setHidden(isHidden: boolean): Promise<void> {
    const previousKey = activeKey;
    keyCount += 1;
    activeKey = isHidden ? `appLock${keyCount}` : null;
    try {
      if (activeKey) await ScreenCapture.preventScreenCaptureAsync(activeKey);
    } finally {
      if (previousKey) await ScreenCapture.allowScreenCaptureAsync(previousKey);
    }
  }

  // JavaScript outlives an activity, and a new activity's window starts without the flag.
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && activeKey) void setHidden(true);
  });
  return setHidden;
}

export function createAuthentication(): Authentication {
  return {
    // `isEnrolledAsync` is false on a device that has a passcode and no biometrics.
    hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticate: async ({ message, cancelLabel }) =>
      (await authenticateAsync({ promptMessage: message, cancelLabel })).success,
    setHiddenInAppSwitcher: Platform.OS === 'ios' ? setHiddenOnIos : createSetHiddenOnAndroid(),
  };
}
