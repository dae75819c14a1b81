import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../adapters/feedback';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // With `queue`, VoiceOver finishes its current speech first. Android ignores the option.
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
