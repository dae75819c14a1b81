import type { Adapters } from '../adapters/adapters';
import type { Persistence } from '../store/persistence';

/**
 * Hermes caches the zone's offset for the life of its runtime, so after a flight "today" and every trigger
 * time would stay in the old zone. A reload is a cold start, which schedules everything again.
 */
export function reloadOnTimeZoneChange(
  persistence: Persistence,
  { device, lifecycle }: Pick<Adapters, 'device' | 'lifecycle'>,
): void {
  const startTimeZone = device.getTimeZone();

  async function reloadOnceSaved(): Promise<void> {
    await persistence.flush();
    if (persistence.saveStatus.get() === 'saved') await lifecycle.reloadApp();
  }

  lifecycle.subscribe((state) => {
    if (state === 'active' && device.getTimeZone() !== startTimeZone) void reloadOnceSaved();
  });
}
