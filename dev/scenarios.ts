import type { Language } from '../src/domain/language';
import { addDays, type LocalDate } from '../src/domain/localDate';
import type { DeviceState } from '../test/fakes/deviceState';
import { createSampleSchedule, type SampleData } from '../test/fakes/sampleData';
import { createHeavyData, createTypicalData, createTypicalDates } from './scenarioData';

export interface Scenario {
  /** Omitted for a fresh install. */
  createData?: (language: Language, today: LocalDate) => SampleData;
  settings?: SampleData['settings'];
  state?: Partial<DeviceState>;
  /** Adapter calls that always reject. */
  failingCalls?: string[];
  hasInvalidCatalog?: boolean;
  /** Subscribing to the clock throws, which trips Home's error boundary. */
  hasRenderError?: boolean;
}

function withTypicalData(scenario: Omit<Scenario, 'createData'>): Scenario {
  return { createData: createTypicalData, ...scenario };
}

function withReportDate(dayOffset: number, status?: 'unconfirmed'): Scenario {
  return {
    createData: (language, today) => ({
      ...createTypicalData(language, today),
      reportSchedule: createSampleSchedule(addDays(today, dayOffset), status),
    }),
  };
}

const ASSISTED_MODE_ON = { assistedConsent: 'accepted', assistedStatus: 'on' } as const;

export const SCENARIOS: Record<string, Scenario> = {
  fresh: {},
  empty: { createData: () => ({}) },
  typical: withTypicalData({}),
  heavy: { createData: (language, today) => createHeavyData(language, today, 1) },
  large: { createData: (language, today) => createHeavyData(language, today, 10) },
  datesOnly: { createData: (language, today) => ({ trackedDates: createTypicalDates(language, today) }) },
  passedDate: {
    createData: (language, today) => ({ trackedDates: createTypicalDates(language, addDays(today, -13)) }),
  },
  reportDueToday: withReportDate(0),
  reportStillToSend: withReportDate(-3),
  reportUnconfirmed: withReportDate(11, 'unconfirmed'),
  reportsMissed: withReportDate(-17),
  hibernationNotice: withTypicalData({ settings: { hasDismissedHibernationNotice: false } }),
  assistedOn: withTypicalData({
    settings: ASSISTED_MODE_ON,
    state: { pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: true } },
  }),
  assistedRevoked: withTypicalData({ settings: ASSISTED_MODE_ON }),
  assistedUnsupportedBrowser: withTypicalData({
    settings: ASSISTED_MODE_ON,
    state: { pageReaderStatus: { isServiceEnabled: true, isBrowserSupported: false } },
  }),
  assistedOmitted: withTypicalData({ state: { hasPageReader: false } }),
  locked: withTypicalData({ settings: { appLock: true }, state: { authenticationResult: 'pending' } }),
  unlockCancelled: withTypicalData({
    settings: { appLock: true },
    state: { authenticationResult: 'cancel' },
  }),
  noDeviceLock: withTypicalData({ state: { hasDeviceLock: false } }),
  deviceLockRemoved: withTypicalData({ settings: { appLock: true }, state: { hasDeviceLock: false } }),
  permissionDenied: withTypicalData({
    state: { permission: { isGranted: false, canAskAgain: false, isChannelBlocked: false } },
  }),
  permissionNotRequested: withTypicalData({
    state: { permission: { isGranted: false, canAskAgain: true, isChannelBlocked: false } },
  }),
  channelBlocked: withTypicalData({
    state: { permission: { isGranted: true, canAskAgain: true, isChannelBlocked: true } },
  }),
  offline: withTypicalData({ state: { isConnected: false } }),
  noVoice: withTypicalData({ state: { voiceLanguages: [] } }),
  noteKeyLost: withTypicalData({ state: { keys: {} } }),
  noBrowser: withTypicalData({ failingCalls: ['linking.openUrl'] }),
  schedulingFailed: withTypicalData({ failingCalls: ['notifications.schedule'] }),
  keyStoreFailed: withTypicalData({ failingCalls: ['keyStore.write'] }),
  saveFailed: withTypicalData({ failingCalls: ['storage.write'] }),
  loadFailed: withTypicalData({ failingCalls: ['storage.read'] }),
  newerFormat: { state: { storedDocument: '{"formatVersion":999}' } },
  invalidCatalog: withTypicalData({ hasInvalidCatalog: true }),
  unexpectedError: withTypicalData({ hasRenderError: true }),
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`);
  return scenario;
}
