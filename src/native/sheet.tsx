import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Sheet } from '../adapters/views';

const ANDROID_CORNER_RADIUS = 24;
/** The outline colour, which has 3:1 contrast on the surfaces of both themes. */
const GRABBER_COLOR = '#7C8884';

/** `sheetGrabberVisible` is iOS only, so Android gets a grabber over the content's top padding. */
function Frame({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      {Platform.OS === 'android' && <View testID="sheet-grabber" style={styles.grabber} />}
    </>
  );
}

export const sheet: Sheet = {
  screenOptions: {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    // iOS matches the display's corners by default; Android's default is square.
    sheetCornerRadius: Platform.OS === 'android' ? ANDROID_CORNER_RADIUS : undefined,
  },
  Frame,
};

const styles = StyleSheet.create({
  grabber: {
    position: 'absolute',
    pointerEvents: 'none',
    top: 8,
    alignSelf: 'center',
    width: 32,
    height: 4,
    borderRadius: 2,
    backgroundColor: GRABBER_COLOR,
  },
});
