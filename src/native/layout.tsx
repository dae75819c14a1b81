import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Layout } from '../adapters/views';
import type { Direction } from '../domain/language';

function DirectionRoot({ direction, children }: PropsWithChildren<{ direction: Direction }>): ReactElement {
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

/** Must be called before the first render, at which the splash screen would otherwise hide. */
export function createLayout(): Layout {
  void SplashScreen.preventAutoHideAsync();

  return {
    DirectionRoot,
    // React Native mirrors 'left' in a right-to-left layout.
    startTextAlign: 'left',
    useWindowMetrics: useWindowDimensions,
    setRootBackgroundColor: (color) => void setBackgroundColorAsync(color),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
