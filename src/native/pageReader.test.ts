import { requireOptionalNativeModule } from 'expo';
import { createPageReader } from './pageReader';

const mockSubscription = { remove: jest.fn() };
const mockModule = {
  getStatus: () => ({ isServiceEnabled: true, isBrowserSupported: false }),
  startPageReader: jest.fn(),
  stopPageReader: jest.fn(),
  disableService: jest.fn(),
  openAccessibilitySettings: jest.fn(),
  addListener: jest.fn(() => mockSubscription),
};

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn(() => mockModule) }));

test('is null when the module is not linked', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValueOnce(null);

  expect(createPageReader()).toBeNull();
});

test('returns the native status', () => {
  expect(createPageReader()?.getStatus()).toEqual({ isServiceEnabled: true, isBrowserSupported: false });
});

test('starts with the hosts and the confirmation terms', () => {
  createPageReader()?.startPageReader({ hosts: ['report.example'], confirmationTerms: ['next report'] });

  expect(mockModule.startPageReader).toHaveBeenCalledWith(['report.example'], ['next report']);
});

test.each(['stopPageReader', 'disableService', 'openAccessibilitySettings'] as const)(
  'forwards %s',
  async (name) => {
    await createPageReader()?.[name]();

    expect(mockModule[name]).toHaveBeenCalledTimes(1);
  },
);

test('subscribes to page events', () => {
  const listener = jest.fn();

  createPageReader()?.subscribe(listener);

  expect(mockModule.addListener).toHaveBeenCalledWith('onPageEvent', listener);
});

test('removes the native listener on unsubscribe', () => {
  createPageReader()?.subscribe(jest.fn())();

  expect(mockSubscription.remove).toHaveBeenCalled();
});
