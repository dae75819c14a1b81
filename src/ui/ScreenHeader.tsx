import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets the native header's title and end controls from inside a screen. */
export function ScreenHeader({ title, children }: { title?: string; children?: ReactNode }): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const renderControls = (): ReactNode => (
      <View testID="header-controls" style={styles.controls}>
        {children}
      </View>
    );
    navigation.setOptions({
      ...(title !== undefined && { title }),
      headerRight: children ? renderControls : undefined,
    });
  }, [navigation, title, children]);
  return null;
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center' } });
