import { AppState } from 'react-native';
import type { Clock } from '../adapters/system';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function handleTick(): void {
      clearTimeout(timer);
      scheduleTick();
      listener();
    }

    scheduleTick();
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') handleTick();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
