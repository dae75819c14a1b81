import { setImmediate } from 'node:timers/promises';
import { type AppServices, createAppServices } from '../src/createAppServices';
import type { TrackedDateInput } from '../src/store/dateActions';
import { decryptNote } from '../src/store/notes';
import { createFakeDevice, type FakeDevice, type ViewAdapters } from './fakes/createFakeDevice';
import { createDeviceState, type DeviceState } from './fakes/deviceState';
import { createOnboardedState, type SampleData } from './fakes/sampleData';

export interface StartedServices extends AppServices {
  device: FakeDevice;
}

// The services pass the view adapters on to the screens and never call them.
const UNUSED_VIEW_ADAPTERS = {} as ViewAdapters;

/** The fakes resolve in microtasks, so all work that needs no timer ends before the next macrotask. */
export async function waitUntilIdle(): Promise<void> {
  await setImmediate();
}

/** Returns a phone whose user has finished the first launch, allows notifications and holds `data`. */
export function createDevice(data: SampleData = {}, overrides: Partial<DeviceState> = {}): FakeDevice {
  return createFakeDevice(createDeviceState({ ...createOnboardedState(data), ...overrides }));
}

export async function startServicesOn(device: FakeDevice): Promise<StartedServices> {
  const services = createAppServices({ ...UNUSED_VIEW_ADAPTERS, ...device });
  await waitUntilIdle();
  return { ...services, device };
}

export function startServices(data?: SampleData, overrides?: Partial<DeviceState>): Promise<StartedServices> {
  return startServicesOn(createDevice(data, overrides));
}

/** Starts a new process on a copy of what the phone holds now, without waiting for pending writes. */
export function restartServices(
  { device }: StartedServices,
  overrides: Partial<DeviceState> = {},
): Promise<StartedServices> {
  return startServicesOn(createFakeDevice({ ...structuredClone(device.state), ...overrides }));
}

/** Leaves the foreground and returns to it, at the local time `returnTime` when that is given. */
export async function reopenApp({ device }: StartedServices, returnTime?: string): Promise<void> {
  device.lifecycle.setState('background');
  if (returnTime) device.clock.setNow(new Date(returnTime));
  device.lifecycle.setState('active');
  await waitUntilIdle();
}

export function listScheduledIds({ device }: StartedServices): string[] {
  return device.state.scheduledRequests.map(({ id }) => id).sort();
}

/** Returns null when the note cannot be decrypted. Throws when no date has `dateId`. */
export function readDateNote({ store }: StartedServices, dateId: string): string | null {
  const trackedDate = store.trackedDates.find(dateId);
  if (!trackedDate) throw new Error(`No tracked date has the id ${dateId}`);
  return decryptNote(trackedDate.noteCipher, store.notes.key.get());
}

export function createDateInput(overrides: Partial<TrackedDateInput> = {}): TrackedDateInput {
  return {
    id: 'permit',
    title: 'Permit expiry',
    category: 'immigration',
    date: '2027-02-10',
    time: null,
    remindOffsetsDays: [7, 1],
    repeat: 'none',
    templateId: null,
    ...overrides,
  };
}
