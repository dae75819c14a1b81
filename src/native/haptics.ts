import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from '../adapters/feedback';

export const haptics: Haptics = {
  playLightImpact() {
    // The call can reject on a device with no vibrator, where there is nothing to report.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
