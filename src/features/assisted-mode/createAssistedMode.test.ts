import { createSampleSchedule, type SampleData } from '../../../test/fakes/sampleData';
import { createConfirmationPage, WORK_QUESTION_PAGE } from '../../../test/fakes/scriptedPages';
import { reopenApp, restartServices, startServices, waitUntilIdle } from '../../../test/startServices';

const CONFIRMATION_PAGE = createConfirmationPage('2027-01-24');

async function startOnAndroid(data: SampleData = {}) {
  const services = await startServices(data);
  const { assistedMode, device } = services;
  if (!assistedMode || !device.pageReader) throw new Error('The Android fake has no page reader');
  return { ...services, assistedMode, pageReader: device.pageReader };
}

type AndroidServices = Awaited<ReturnType<typeof startOnAndroid>>;

async function turnOn(services: AndroidServices): Promise<AndroidServices> {
  await services.assistedMode.acceptConsent();
  services.pageReader.setServiceEnabled(true);
  await reopenApp(services);
  return services;
}

const startReading = async (data?: SampleData) => turnOn(await startOnAndroid(data));

describe('consent', () => {
  test('declining leaves the mode off and opens no system settings', async () => {
    const { assistedMode, store, device } = await startOnAndroid();

    assistedMode.declineConsent();

    expect(store.settings.get()).toMatchObject({ assistedConsent: 'declined', assistedStatus: 'off' });
    expect(device.recorder.listArguments('pageReader.openAccessibilitySettings')).toEqual([]);
  });

  test('accepting waits for the system service', async () => {
    const services = await startOnAndroid();

    await services.assistedMode.acceptConsent();
    await reopenApp(services);

    expect(services.store.settings.get().assistedStatus).toBe('waiting');
  });

  test('an enabled service is not started without it', async () => {
    const services = await startOnAndroid();

    services.pageReader.setServiceEnabled(true);
    await reopenApp(services);

    expect(services.pageReader.getConfig()).toBeNull();
  });

  test('turning off stops the reader and disables the service', async () => {
    const { assistedMode, pageReader } = await startReading();

    assistedMode.turnOff();

    expect(pageReader.getConfig()).toBeNull();
    expect(pageReader.getStatus().isServiceEnabled).toBe(false);
  });

  test('an event that arrives after turning off is ignored', async () => {
    const { assistedMode, pageReader, store } = await startReading();

    assistedMode.turnOff();
    pageReader.emitEvent({ kind: 'confirmation', text: CONFIRMATION_PAGE });

    expect(store.settings.get().detectedDate).toBeNull();
  });
});

describe('revocation', () => {
  test('is noticed from a stopped event', async () => {
    const { pageReader, store } = await startReading();

    pageReader.setServiceEnabled(false);

    expect(store.settings.get().assistedStatus).toBe('revoked');
  });

  test('is noticed at a cold start', async () => {
    const { store } = await restartServices(await startReading(), {
      pageReaderStatus: { isServiceEnabled: false, isBrowserSupported: true },
    });

    expect(store.settings.get().assistedStatus).toBe('revoked');
  });

  test('is not assumed while the system setting is still on', async () => {
    const { pageReader, store } = await startReading();

    pageReader.emitEvent({ kind: 'stopped' });

    expect(store.settings.get().assistedStatus).toBe('on');
  });
});

test('matches the question on the page', async () => {
  const { pageReader, store } = await startReading();

  pageReader.showPage(WORK_QUESTION_PAGE);

  expect(store.matchedQuestionId.get()).toBe('work');
});

describe('a detected date', () => {
  test('is kept across a restart and leaves the schedule as it was', async () => {
    const services = await startReading({ reportSchedule: createSampleSchedule('2027-01-10') });

    services.pageReader.showPage(CONFIRMATION_PAGE);
    await waitUntilIdle();

    const { store } = await restartServices(services);
    expect(store.settings.get().detectedDate).toBe('2027-01-24');
    expect(store.reportSchedule.get().nextReportDate).toBe('2027-01-10');
  });

  test('is offered once for 50 events, also after Discard', async () => {
    const { pageReader, store, device } = await startReading();

    for (let index = 0; index < 50; index += 1) {
      pageReader.showPage(CONFIRMATION_PAGE);
      store.settings.update({ detectedDate: null });
    }

    expect(device.state.deliveredNotifications).toHaveLength(1);
  });

  test('is offered again after the mode was turned off and on', async () => {
    const services = await startReading();
    services.pageReader.showPage(CONFIRMATION_PAGE);
    services.store.settings.update({ detectedDate: null });
    services.assistedMode.turnOff();
    await turnOn(services);

    services.pageReader.showPage(CONFIRMATION_PAGE);

    expect(services.store.settings.get().detectedDate).toBe('2027-01-24');
  });

  test('is not offered when it is already the confirmed date', async () => {
    const { pageReader, store } = await startReading({ reportSchedule: createSampleSchedule('2027-01-24') });

    pageReader.showPage(CONFIRMATION_PAGE);

    expect(store.settings.get().detectedDate).toBeNull();
  });

  test('has a neutral notification title with app lock on', async () => {
    const { pageReader, device } = await startReading({ settings: { appLock: true } });

    pageReader.showPage(CONFIRMATION_PAGE);

    expect(device.state.deliveredNotifications).toMatchObject([{ title: 'Your reminder' }]);
  });
});

test('passes no page text to storage or any other adapter', async () => {
  const { pageReader, device } = await startReading();

  pageReader.showPage(WORK_QUESTION_PAGE);
  pageReader.showPage(CONFIRMATION_PAGE);
  await waitUntilIdle();

  expect(JSON.stringify([device.state, device.recorder.calls])).not.toMatch(/zebra|earnings/i);
});
