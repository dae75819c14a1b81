import { getDecryptedData } from '../../test/backupSteps';
import { createSampleAnswer, createSampleSchedule, createSampleWorksheet } from '../../test/fakes/sampleData';
import { restartServices, startServices, waitUntilIdle } from '../../test/startServices';
import {
  createWorksheet,
  deleteWorksheet,
  saveAnswerText,
  setAnswer,
  setWorksheetStatus,
} from './worksheetActions';

const worksheet = createSampleWorksheet('january', '2027-01-10');
const answerKey = { worksheetId: 'january', questionId: 'work' };

test('rejects a period of 15 days', async () => {
  const { store } = await startServices();

  expect(() => createWorksheet(store, { periodStart: '2027-01-10', periodEnd: '2027-01-24' })).toThrow();
});

test('keeps concurrent edits of one answer across a restart', async () => {
  const services = await startServices({ worksheets: [worksheet] });

  void saveAnswerText(services.store, answerKey, 'noteCipher', 'Two shifts');
  void saveAnswerText(services.store, answerKey, 'week1HoursCipher', '37,5');
  setAnswer(services.store, answerKey, 'yes');
  await waitUntilIdle();

  expect(getDecryptedData(await restartServices(services)).worksheetAnswers).toMatchObject([
    { answer: 'yes', noteCipher: 'Two shifts', week1HoursCipher: '37,5' },
  ]);
});

test('keeps a field empty when it is cleared while the earlier text waits for the key', async () => {
  const services = await startServices({ worksheets: [worksheet] }, { keys: {} });

  await Promise.all([
    saveAnswerText(services.store, answerKey, 'noteCipher', 'Two shifts'),
    saveAnswerText(services.store, answerKey, 'noteCipher', ''),
  ]);

  expect(getDecryptedData(services).worksheetAnswers).toMatchObject([{ noteCipher: '' }]);
});

test('rejects a forbidden number in a work detail', async () => {
  const { store } = await startServices({ worksheets: [worksheet] });

  await expect(saveAnswerText(store, answerKey, 'employerPhoneCipher', '123456789')).rejects.toThrow(
    'forbiddenNumber',
  );
});

test('deletes only the answers of the deleted worksheet', async () => {
  const { store } = await startServices({
    worksheets: [worksheet, createSampleWorksheet('february', '2027-02-07')],
    worksheetAnswers: [createSampleAnswer('january', 'work'), createSampleAnswer('february', 'work')],
  });

  deleteWorksheet(store, 'january');

  expect(store.worksheetAnswers.get()).toMatchObject([{ id: 'february/work' }]);
});

test('drops text that is saved after its worksheet was deleted', async () => {
  const { store } = await startServices({ worksheets: [worksheet] });

  const pendingSave = saveAnswerText(store, answerKey, 'noteCipher', 'Two shifts');
  deleteWorksheet(store, 'january');
  await pendingSave;

  expect(store.worksheetAnswers.get()).toEqual([]);
});

test('finishing a worksheet does not advance the report date', async () => {
  const { store } = await startServices({
    worksheets: [worksheet],
    reportSchedule: createSampleSchedule('2027-01-08'),
  });

  setWorksheetStatus(store, worksheet, 'done');

  expect(store.reportSchedule.get().nextReportDate).toBe('2027-01-08');
});
