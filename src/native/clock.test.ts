import { AppState } from 'react-native';
import { clock } from './clock';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:45') });
});
afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  expect(clock.getNow()).toEqual(new Date('2027-01-11T08:00:45'));
});

test('notifies at the start of each minute', () => {
  const tickTimes: Date[] = [];
  clock.subscribe(() => tickTimes.push(new Date()));

  jest.advanceTimersByTime(80_000);

  expect(tickTimes).toEqual([new Date('2027-01-11T08:01:00'), new Date('2027-01-11T08:02:00')]);
});

test('notifies when the app returns to the foreground', () => {
  const listener = jest.fn();
  clock.subscribe(listener);

  addEventListener.mock.calls[0][1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('leaves no timer after unsubscribing', () => {
  const unsubscribe = clock.subscribe(jest.fn());
  addEventListener.mock.calls[0][1]('active');

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
