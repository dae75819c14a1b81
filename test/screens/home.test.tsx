import { screen } from '@testing-library/react-native';
import { createSampleDate, createSampleSchedule, createSampleWorksheet } from '../fakes/sampleData';
import { renderApp } from '../renderApp';
import { enterSearchQuery, getButton, pressButton, pressControl, queryButton } from '../userActions';

test('a late report does not show as confirmed', async () => {
  await renderApp({ reportSchedule: createSampleSchedule('2027-01-08') });

  expect(screen.queryByText('Date confirmed')).toBeNull();
});

test('a report that is due links its worksheet', async () => {
  await renderApp({
    reportSchedule: createSampleSchedule('2027-01-10'),
    worksheets: [createSampleWorksheet('due', '2026-12-27'), createSampleWorksheet('next', '2027-01-10')],
  });

  expect(getButton('My worksheet, Dec 27 – Jan 9 · 0 of 8 answered')).toBeOnTheScreen();
});

test('the next date shows its time', async () => {
  await renderApp({ trackedDates: [createSampleDate({ time: '14:30' })] });

  expect(screen.getByText('Wednesday, February 10 · 2:30 p.m.')).toBeOnTheScreen();
});

test('a topic chip leaves the guides of other topics out', async () => {
  await renderApp();
  await pressButton('Guides');

  await pressControl('radio', 'Immigration');

  expect(queryButton(/^Canada child benefit/)).toBeNull();
});

test('"Show more" lists the rest of a group of search results', async () => {
  await renderApp();
  await pressButton('Search guides, services, terms');
  await enterSearchQuery('naissance');
  const initialCount = screen.getAllByRole('button').length;

  await pressButton(/^Show more/);

  expect(screen.getAllByRole('button').length).toBeGreaterThan(initialCount);
});
