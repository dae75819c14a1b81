export interface Authentication {
  /** Resolves to true when the device has a passcode, with or without biometrics. */
  hasDeviceLock: () => Promise<boolean>;
  /** Resolves to false when the user cancels or fails. */
  authenticate: (prompt: { message: string; cancelLabel: string }) => Promise<boolean>;
  setHiddenInAppSwitcher: (isHidden: boolean) => Promise<void>;
}
