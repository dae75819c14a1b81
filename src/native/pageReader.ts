import { requireOptionalNativeModule } from 'expo';
import type { PageReader, PageReaderEvent, PageReaderStatus } from '../adapters/pageReader';

/** The definition in modules/assisted-mode's AssistedModeModule.kt. */
interface AssistedModeModule {
  getStatus: () => PageReaderStatus;
  startPageReader: (hosts: string[], confirmationTerms: string[]) => void;
  stopPageReader: () => void;
  disableService: () => void;
  openAccessibilitySettings: () => Promise<void>;
  addListener: (
    eventName: 'onPageEvent',
    listener: (event: PageReaderEvent) => void,
  ) => { remove: () => void };
}

/** Returns null when the module is not linked: on iOS, and in a build with `ASSISTED_MODE=off`. */
export function createPageReader(): PageReader | null {
  const nativeModule = requireOptionalNativeModule<AssistedModeModule>('AssistedMode');
  if (!nativeModule) return null;

  return {
    getStatus: () => nativeModule.getStatus(),
    startPageReader: ({ hosts, confirmationTerms }) => nativeModule.startPageReader(hosts, confirmationTerms),
    stopPageReader: () => nativeModule.stopPageReader(),
    disableService: () => nativeModule.disableService(),
    openAccessibilitySettings: () => nativeModule.openAccessibilitySettings(),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onPageEvent', listener);
      return () => subscription.remove();
    },
  };
}
