import type { Authentication } from '../../src/adapters/authentication';
import type { Clock, Connectivity, Lifecycle, LifecycleState } from '../../src/adapters/system';
import { createEmitter } from '../../src/state/observable';
import type { CallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';

export interface FakeClock extends Clock {
  setNow: (now: Date) => void;
}

export function createFakeClock(state: DeviceState): FakeClock {
  const ticks = createEmitter();
  return {
    getNow: () => new Date(state.now ?? Date.now()),
    subscribe: ticks.subscribe,
    setNow(now) {
      state.now = now.getTime();
      ticks.emit();
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  setState: (state: LifecycleState) => void;
}

export function createFakeLifecycle({ calls, wrapCall }: CallRecorder): FakeLifecycle {
  const changes = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    exitOnBackPress() {
      calls.push({ name: 'lifecycle.exitOnBackPress', args: [] });
      return () => undefined;
    },
    reloadApp: wrapCall('lifecycle.reloadApp', () => undefined),
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}

export interface FakeConnectivity extends Connectivity {
  setIsConnected: (isConnected: boolean | null) => void;
}

export function createFakeConnectivity(state: DeviceState, { wrapCall }: CallRecorder): FakeConnectivity {
  const changes = createEmitter<boolean | null>();
  return {
    fetchIsConnected: wrapCall('connectivity.fetchIsConnected', () => state.isConnected),
    subscribe: changes.subscribe,
    setIsConnected(isConnected) {
      state.isConnected = isConnected;
      changes.emit(isConnected);
    },
  };
}

export interface FakeAuthentication extends Authentication {
  /** Ends a prompt that `authenticationResult: 'pending'` left open. */
  answerPrompt: (isAuthenticated: boolean) => void;
}

export function createFakeAuthentication(state: DeviceState, { wrapCall }: CallRecorder): FakeAuthentication {
  let resolvePrompt: ((isAuthenticated: boolean) => void) | undefined;
  return {
    hasDeviceLock: wrapCall('authentication.hasDeviceLock', () => state.hasDeviceLock),
    authenticate: wrapCall('authentication.authenticate', () =>
      state.authenticationResult === 'pending'
        ? new Promise<boolean>((resolve) => (resolvePrompt = resolve))
        : state.authenticationResult === 'success',
    ),
    setHiddenInAppSwitcher: wrapCall('authentication.setHiddenInAppSwitcher', () => undefined),
    answerPrompt: (isAuthenticated) => resolvePrompt?.(isAuthenticated),
  };
}
