import { screen } from '@testing-library/react-native';
import { countCalls } from '../deviceQueries';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceState } from '../fakes/deviceState';
import { renderApp, restartApp, runAction } from '../renderApp';
import {
  enterSearchQuery,
  getButton,
  getHeading,
  listControlNames,
  pressBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
} from '../userActions';

const GUIDE_NAME = /^Canada child benefit/;

async function openGuide(state: Partial<DeviceState> = {}): Promise<FakeDevice> {
  const device = await renderApp({}, { state });
  await pressButtons('Guides', GUIDE_NAME);
  return device;
}

test('a guide ends with the disclaimer', async () => {
  await openGuide();

  expect(screen.getByText(/^General information from an independent app, not advice/)).toBeOnTheScreen();
});

test('a topic chip filters the guides', async () => {
  await renderApp();
  await pressButton('Guides');

  await pressControl('radio', 'Laws');

  expect(getButton(/^Privacy Act/)).toBeOnTheScreen();
  expect(queryButton(GUIDE_NAME)).not.toBeOnTheScreen();
});

describe('read aloud', () => {
  test('reads the title and then each section, in the app’s language', async () => {
    const device = await openGuide();

    await pressButton('Read aloud');
    await runAction(device.speech.finishUtterance);

    expect(device.recorder.listArguments('speech.speak')).toEqual([
      [expect.stringMatching(/^Canada child benefit\./), 'en'],
      [expect.stringMatching(/^What it is and who applies\./), 'en'],
    ]);
  });

  test('"Stop reading" stops the voice and reads no further section', async () => {
    const device = await openGuide();

    await pressButtons('Read aloud', 'Stop reading');

    expect(countCalls(device, 'speech.stop')).toBe(1);
    expect(countCalls(device, 'speech.speak')).toBe(1);
    expect(getButton('Read aloud')).toBeOnTheScreen();
  });

  test('stops on going back', async () => {
    const device = await openGuide();
    await pressButton('Read aloud');

    await pressBack();

    expect(countCalls(device, 'speech.stop')).toBe(1);
  });

  test('stops when another screen opens on top', async () => {
    const device = await openGuide();

    await pressButtons('Read aloud', 'Add to My dates, File both tax returns');

    expect(countCalls(device, 'speech.stop')).toBe(1);
  });

  test('says when the language has no voice', async () => {
    const device = await openGuide({ voiceLanguages: ['fr'] });

    await pressButton('Read aloud');

    expect(screen.getByText(/^This phone has no English voice/)).toBeOnTheScreen();
    expect(countCalls(device, 'speech.speak')).toBe(0);
  });

  test('says when the voice fails', async () => {
    const device = await openGuide();
    device.recorder.failCalls('speech.speak');

    await pressButton('Read aloud');

    expect(screen.getByText('The voice stopped working. Try again.')).toBeOnTheScreen();
  });
});

describe('saved items', () => {
  test('a saved guide leads its list after a restart', async () => {
    const device = await renderApp();
    await pressButtons('Guides', /^Declaring a birth/, 'Save for later');

    await restartApp(device);
    await pressButton('Guides');

    expect(getHeading('Saved')).toBeOnTheScreen();
    expect(listControlNames('button', / min$/)[0]).toMatch(/^Declaring a birth/);
  });

  test('a removed guide leaves the Saved group', async () => {
    await openGuide();

    await pressButtons('Save for later', 'Remove from saved');
    await pressBack();

    expect(screen.queryByRole('heading', { name: 'Saved' })).not.toBeOnTheScreen();
  });

  test('a saved service leads its list', async () => {
    await renderApp();
    await pressButton('Services');
    await pressControl('checkbox', 'New baby');

    await pressButtons(/^Declaration of birth/, 'Save for later');
    await pressBack();

    expect(listControlNames('button', /^(Canada child benefit|Declaration of birth),/)).toEqual([
      expect.stringMatching(/^Declaration of birth/),
      expect.stringMatching(/^Canada child benefit/),
    ]);
  });
});

describe('search', () => {
  test('a life event filters the services', async () => {
    await renderApp();
    await pressButton('Services');

    await pressControl('checkbox', 'Job loss');

    expect(getButton(/^Employment Insurance regular benefits/)).toBeOnTheScreen();
    expect(queryButton(/^Declaration of birth/)).not.toBeOnTheScreen();
  });

  test('an empty result offers to clear the filters', async () => {
    await renderApp();
    await pressButton('Services');
    await pressControl('checkbox', 'Job loss');
    await enterSearchQuery('zzzzqq');

    await pressButton('Clear the filters');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox', { name: 'Job loss' })).not.toBeChecked();
  });

  test('a French term from a letter leads from Home to its English name', async () => {
    await renderApp();
    await pressButton('Search guides, services, terms');

    await enterSearchQuery('avis de cotisation');
    await pressButton(/^Avis de cotisation/);

    expect(getHeading('Avis de cotisation')).toBeOnTheScreen();
    expect(screen.getByText('Notice of assessment')).toBeOnTheScreen();
  });
});

describe('checklists', () => {
  const STEP_TITLE = 'Get a social insurance number';

  async function openChecklist(): Promise<FakeDevice> {
    const device = await renderApp();
    await pressButtons('Checklists', /^Arriving in Québec/);
    return device;
  }

  test('Home shows the checklist in progress after a restart', async () => {
    const device = await openChecklist();
    await pressControl('checkbox', STEP_TITLE);

    await restartApp(device);

    expect(getButton('Arriving in Québec, 1 of 14 done')).toBeOnTheScreen();
  });

  test('"Uncheck all steps" resets the progress', async () => {
    await openChecklist();
    await pressControl('checkbox', STEP_TITLE);

    await pressButton('Uncheck all steps');

    expect(screen.getByRole('progressbar', { name: '0 of 14 done' })).toBeOnTheScreen();
  });

  test('Undo brings cleared ticks back', async () => {
    await openChecklist();
    await pressControl('checkbox', STEP_TITLE);

    await pressButtons('Uncheck all steps', 'Undo');

    expect(screen.getByRole('checkbox', { name: STEP_TITLE })).toBeChecked();
  });

  test('an open step shows its source, service and phone', async () => {
    await openChecklist();

    await pressButton(STEP_TITLE);

    expect(screen.getByRole('link', { name: /^Open official page/ })).toBeOnTheScreen();
    expect(getButton(/^Service: /)).toBeOnTheScreen();
    expect(listControlNames('button', /^Call /)).not.toEqual([]);
  });

  test.each([
    ['Note when your work permit ends', 'Work permit expires'],
    ['Give an address for your resident card', 'Give an address for your resident card'],
  ])('the step "%s" starts a date titled "%s"', async (stepTitle, dateTitle) => {
    await openChecklist();

    await pressButtons(stepTitle, 'Add to My dates');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(dateTitle);
  });
});
