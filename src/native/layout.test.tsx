import { render, renderHook, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Dimensions } from 'react-native';
import { createLayout } from './layout';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen up on creation', () => {
  createLayout();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createLayout().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('sets the root background colour', () => {
  createLayout().setRootBackgroundColor('#0D1413');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0D1413');
});

test.each(['ltr', 'rtl'] as const)('fills its parent in the direction %s', (direction) => {
  const { DirectionRoot } = createLayout();

  render(<DirectionRoot direction={direction} />);

  expect(screen.root).toHaveStyle({ flex: 1, direction });
});

test('returns the window metrics', () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

  const { result } = renderHook(createLayout().useWindowMetrics);

  expect(result.current).toMatchObject({ width: 320, height: 568, fontScale: 2 });
});
