import * as fc from 'fast-check';
import type { NotificationRequest } from '../../src/adapters/notifications';
import { describeReminder } from '../../src/reminders/describeReminder';
import { planReminders } from '../../src/reminders/planReminders';
import { HOUR_MS } from '../../src/reminders/triggerTimes';
import { getPortableData } from '../../src/store/tables';
import {
  reopenApp,
  restartServices,
  type StartedServices,
  startServices,
  waitUntilIdle,
} from '../startServices';
import { applyEdit, editArbitrary, PROPERTY_OPTIONS } from './edits';

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('edit'), edit: editArbitrary }) },
  fc.record({ kind: fc.constant('changeClock'), hourCount: fc.integer({ min: -48, max: 60 * 24 }) }),
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('undo', 'restart', 'forceStop') }) },
);

const indexById = (requests: NotificationRequest[]) =>
  new Map(requests.map((request) => [request.id, request]));

function listPlannedRequests({ store, device, translator }: StartedServices): NotificationRequest[] {
  return planReminders(getPortableData(store), device.clock.getNow()).map((reminder) =>
    describeReminder(reminder, translator.get(), false),
  );
}

function listFutureAlarms({ device: { state, clock } }: StartedServices): NotificationRequest[] {
  return state.scheduledRequests.filter(
    ({ id, triggerAt }) => state.alarmIds.includes(id) && triggerAt > clock.getNow().getTime(),
  );
}

test('after any edits, undos, clock changes and restarts, the future notifications equal the plan', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 15, size: 'max' }),
    async (steps) => {
      let services = await startServices();
      let undoEdit: (() => void) | null = null;

      for (const step of steps) {
        switch (step.kind) {
          case 'edit':
            undoEdit = (await applyEdit(services, step.edit)) ?? undoEdit;
            break;
          case 'undo':
            undoEdit?.();
            undoEdit = null;
            break;
          case 'changeClock':
            services.device.clock.setNow(
              new Date(services.device.clock.getNow().getTime() + step.hourCount * HOUR_MS),
            );
            await reopenApp(services);
            break;
          case 'restart':
          case 'forceStop':
            services = await restartServices(services, step.kind === 'forceStop' ? { alarmIds: [] } : {});
            undoEdit = null;
        }
      }
      await waitUntilIdle();

      expect(indexById(listFutureAlarms(services))).toEqual(indexById(listPlannedRequests(services)));
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});
