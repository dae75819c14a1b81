import { findNoteError } from '../../domain/textRules';
import { createAutosave, type DraftStatus } from './autosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createNoteAutosave() {
  const saveText = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  const statuses: DraftStatus[] = [];
  const autosave = createAutosave({
    rule: findNoteError,
    saveText,
    onStatusChange: (status) => statuses.push(status),
  });
  return { autosave, saveText, statuses };
}

test('saves only the last text, after a pause', async () => {
  const { autosave, saveText } = createNoteAutosave();

  autosave.changeText('Two');
  autosave.changeText('Two shifts');
  await jest.runAllTimersAsync();

  expect(saveText.mock.calls).toEqual([['Two shifts']]);
});

test('saves no part of a forbidden number that is typed slowly', async () => {
  const { autosave, saveText } = createNoteAutosave();
  const typedText = 'N 123 456-789 ok';

  for (let length = 1; length <= typedText.length; length += 1) {
    autosave.changeText(typedText.slice(0, length));
    await jest.runAllTimersAsync();
  }
  autosave.flush();

  expect(saveText.mock.calls).toEqual([['N']]);
});

test('flushes valid text that ends in a digit at once', () => {
  const { autosave, saveText } = createNoteAutosave();

  autosave.changeText('514 555 0123');
  autosave.flush();

  expect(saveText.mock.calls).toEqual([['514 555 0123']]);
});

test('reports a failed save, and repeats it at the next flush', async () => {
  const { autosave, saveText, statuses } = createNoteAutosave();
  saveText.mockRejectedValueOnce(new Error('The key is unavailable'));

  autosave.changeText('Two shifts');
  await jest.runAllTimersAsync();
  autosave.flush();
  await jest.runAllTimersAsync();

  expect(statuses).toEqual(['pending', 'failed', 'saved']);
});

test('stays pending when the text changes during a save', async () => {
  const { autosave, statuses } = createNoteAutosave();

  autosave.changeText('Shifts');
  autosave.flush();
  autosave.changeText('Shifts: 2');
  await jest.runAllTimersAsync();

  expect(statuses).toEqual(['pending', 'pending']);
});
