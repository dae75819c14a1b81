const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

const consoleCalls: unknown[][] = [];

/** Collects console output in place of printing it, until `jest.restoreAllMocks`. */
export function recordConsoleCalls(): void {
  for (const method of CONSOLE_METHODS) {
    jest.spyOn(console, method).mockImplementation((...args: unknown[]) => void consoleCalls.push(args));
  }
}

/** Returns one string per console call since the previous drain. */
export function drainConsoleMessages(): string[] {
  return consoleCalls.splice(0).map((args) => args.map(String).join(' '));
}
