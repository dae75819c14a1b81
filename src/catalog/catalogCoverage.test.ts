import { loadCatalog } from './loadCatalog';
import { listSteps } from './lookup';
import { GUIDE_TOPICS, LIFE_EVENT_IDS } from './schema';

const catalog = loadCatalog();
const checklistLifeEventIds = LIFE_EVENT_IDS.filter((id) => id !== 'general');

test.each([
  [32, 'guides'],
  [120, 'services'],
  [15, 'dateTemplates'],
  [60, 'glossary'],
] as const)('has at least %i entries in %s', (minimumCount, collection) => {
  expect(catalog[collection].length).toBeGreaterThanOrEqual(minimumCount);
});

test.each(GUIDE_TOPICS)('has a guide on the topic %s', (topic) => {
  expect(catalog.guides.map((guide) => guide.topic)).toContain(topic);
});

test('has 3 to 7 sections in each guide, or fewer in the PEQ guide', () => {
  const invalidGuides = catalog.guides.filter(
    ({ id, sections }) => sections.length > 7 || (sections.length < 3 && id !== 'peq'),
  );

  expect(invalidGuides.map(({ id }) => id)).toEqual([]);
});

test.each(checklistLifeEventIds)('has at least 15 services for %s', (lifeEventId) => {
  const services = catalog.services.filter(({ lifeEvents }) => lifeEvents.includes(lifeEventId));

  expect(services.length).toBeGreaterThanOrEqual(15);
});

test('has general services', () => {
  expect(catalog.services.flatMap(({ lifeEvents }) => lifeEvents)).toContain('general');
});

test.each(checklistLifeEventIds)('has one checklist for %s', (lifeEventId) => {
  expect(catalog.checklists.filter(({ lifeEvent }) => lifeEvent === lifeEventId)).toHaveLength(1);
});

test.each(catalog.checklists)('has 8 to 14 steps in the checklist $id', (checklist) => {
  const stepCount = listSteps(checklist).length;

  expect(stepCount).toBeGreaterThanOrEqual(8);
  expect(stepCount).toBeLessThanOrEqual(14);
});

test('links each glossary term to a guide or a service', () => {
  const unlinkedTerms = catalog.glossary.filter(({ guideId, serviceId }) => !guideId && !serviceId);

  expect(unlinkedTerms.map(({ id }) => id)).toEqual([]);
});

test('has the 8 report questions in order', () => {
  expect(catalog.reportQuestions.map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
