import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Sheet } from '../adapters/views';

const ANDROID_CORNER_RADIUS = 24;
/** The outline colour, which has 3:1 contrast on the surfaces of both themes. */
const GRABBER_COLOR = '#7C8884';

/** `sheetGrabberVisible` is iOS only, so Android gets a grabber over the content's top padding. */
function AndroidFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <View testID="sheet-grabber" style={styles.grabber} />
    </>
  );
}

/**
 * react-native-screens resizes a scroll view that it finds by following first children, and keeps doing so
 * after that view is recycled for another screen. The empty first child ends its search.
 */
function IosFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View collapsable={false}>
      <View collapsable={false} />
      {children}
    </View>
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
  Frame: Platform.OS === 'ios' ? IosFrame : AndroidFrame,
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
