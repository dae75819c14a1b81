import { setImmediate } from 'node:timers/promises';
import { createCoalescedTask } from './coalescedTask';

function createLoggedTask() {
  const events: string[] = [];
  const task = createCoalescedTask(async () => {
    events.push('start');
    await setImmediate();
    events.push('end');
  });
  return { task, events };
}

test('shares one run between calls made before it starts', async () => {
  const { task, events } = createLoggedTask();

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(events).toEqual(['start', 'end']);
});

test('runs again, without overlap, for a call made during a run', async () => {
  const { task, events } = createLoggedTask();
  void task.run();
  await Promise.resolve();

  await task.run();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
