import { createObservable } from '../../state/observable';
import { ignoreWhileLocked } from './ignoreWhileLocked';

test.each([
  ['unlocked', true],
  ['locked', false],
])('a confirmation while the app is %s resolves to %s', async (status, expected) => {
  const dialogs = ignoreWhileLocked({ confirm: async () => true }, { status: createObservable(status) });

  expect(await dialogs.confirm({})).toBe(expected);
});
