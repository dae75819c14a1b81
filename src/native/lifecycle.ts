import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';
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
  exitOnBackPress() {
    // The listener that was added last is called first, and true stops the navigator's from running.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  },
  reloadApp: () => reloadAppAsync(),
};
