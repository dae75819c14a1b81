import * as fc from 'fast-check';
import { createBackup, getDecryptedData, restoreBackup } from '../backupSteps';
import { restartServices, startServices, waitUntilIdle } from '../startServices';
import { applyEdit, editListArbitrary, NOTE_PREFIX, PROPERTY_OPTIONS } from './edits';

test('export then restore on a new phone gives the same data', async () => {
  const property = fc.asyncProperty(editListArbitrary, fc.boolean(), async (editList, isKeyOmittedFirst) => {
    const oldPhone = await startServices();
    for (const edit of editList) await applyEdit(oldPhone, edit);
    const backup = await createBackup(oldPhone);
    const newPhone = await startServices({}, { keys: {} });

    if (isKeyOmittedFirst) await restoreBackup(newPhone, { ...backup, recoveryKey: null });
    await restoreBackup(newPhone, backup);

    expect(getDecryptedData(await restartServices(newPhone))).toEqual(getDecryptedData(oldPhone));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no note appears in raw storage, a notification or an export', async () => {
  const property = fc.asyncProperty(editListArbitrary, async (editList) => {
    const services = await startServices();
    for (const edit of editList) await applyEdit(services, edit);
    const { text } = await createBackup(services);
    await waitUntilIdle();

    const writtenText = text + JSON.stringify(services.device.recorder.calls);

    expect(writtenText).not.toContain(NOTE_PREFIX);
    expect(writtenText).not.toContain(Buffer.from(NOTE_PREFIX).toString('hex'));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
