import { createEmitter, type Emitter } from '../../src/state/observable';

export interface RecordedCall {
  /** `<adapter>.<method>`, such as `storage.write`. */
  name: string;
  args: unknown[];
}

/** Records the asynchronous adapter calls, and makes chosen ones reject. */
export interface CallRecorder {
  calls: RecordedCall[];
  /** Emits after each call has run. */
  callEnds: Emitter<void>;
  listArguments: (name: string) => unknown[][];
  /** Makes the next `count` calls of `name` reject. */
  failCalls: (name: string, count?: number) => void;
  clearFailures: () => void;
  wrapCall: <Args extends unknown[], Result>(
    name: string,
    run: (...args: Args) => Result | Promise<Result>,
  ) => (...args: Args) => Promise<Result>;
}

export function createCallRecorder(): CallRecorder {
  const calls: RecordedCall[] = [];
  const callEnds = createEmitter();
  const remainingFailureCounts = new Map<string, number>();

  return {
    calls,
    callEnds,
    listArguments: (name) => calls.filter((call) => call.name === name).map(({ args }) => args),
    failCalls: (name, count = Infinity) => void remainingFailureCounts.set(name, count),
    clearFailures: () => remainingFailureCounts.clear(),
    wrapCall:
      (name, run) =>
      async (...args) => {
        calls.push({ name, args });
        const failureCount = remainingFailureCounts.get(name) ?? 0;
        remainingFailureCounts.set(name, failureCount - 1);
        if (failureCount > 0) throw new Error(`${name} failed on demand`);
        const result = await run(...args);
        callEnds.emit();
        return result;
      },
  };
}
