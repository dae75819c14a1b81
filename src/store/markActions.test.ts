import { SAMPLE_TIMESTAMP } from '../../test/fakes/sampleData';
import { startServices } from '../../test/startServices';
import { resetChecklist } from './markActions';

const checklistTicks = ['moving/address', 'moving-abroad/address'].map((id) => ({
  id,
  updatedAt: SAMPLE_TIMESTAMP,
}));

test('resets only the ticks of the given checklist', async () => {
  const { store } = await startServices({ checklistTicks });

  resetChecklist(store, 'moving');

  expect(store.checklistTicks.get()).toMatchObject([{ id: 'moving-abroad/address' }]);
});

test('undoes a reset', async () => {
  const { store } = await startServices({ checklistTicks });
  const undoReset = resetChecklist(store, 'moving');

  undoReset();

  expect(store.checklistTicks.get()).toHaveLength(2);
});
