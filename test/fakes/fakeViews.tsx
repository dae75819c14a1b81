import type { PropsWithChildren, ReactElement } from 'react';
import { Text, TextInput, View } from 'react-native';
import type { DateTimePickerProps } from '../../src/adapters/views';
import { toInstant, toLocalDate } from '../../src/domain/localDate';
import type { ViewAdapters } from './createFakeDevice';
import type { DeviceState } from './deviceState';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. Like the native pickers, it keeps the other part of `value`. */
function Picker({ mode, value, label, onChange }: DateTimePickerProps): ReactElement {
  function handleChangeText(text: string): void {
    const day = mode === 'date' ? toInstant(text) : toInstant(toLocalDate(value), text);
    onChange(day);
  }
  return <TextInput aria-label={`${label} picker`} onChangeText={handleChangeText} />;
}

export function createFakeViews(platform: DeviceState['platform']): ViewAdapters {
  return {
    layout: {
      DirectionRoot: ({ direction, children }) => (
        <View testID="direction-root" style={{ flex: 1, direction }}>
          {children}
        </View>
      ),
      startTextAlign: 'left',
      useWindowMetrics: () => ({ width: 390, height: 844, fontScale: 1 }),
      setRootBackgroundColor: () => undefined,
      hideSplashScreen: () => undefined,
    },
    sheet: {
      screenOptions: { presentation: 'formSheet' },
      Frame: ({ children }: PropsWithChildren) => <View>{children}</View>,
    },
    dateTimePicker: { presentation: platform === 'ios' ? 'inline' : 'dialog', Picker },
    AdSlot: () => <Text>Placeholder ad</Text>,
  };
}
