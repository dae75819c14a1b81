import { AppState, type AppStateStatus } from 'react-native';
import type { Lifecycle, LifecycleState } from '../adapters/system';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  // iOS reports 'unknown' during launch.
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
};
