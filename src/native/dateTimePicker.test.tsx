import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../adapters/views';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: NativePicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const { Picker } = dateTimePicker;
const pickedDate = new Date('2027-03-14T21:30');
const props: DateTimePickerProps = {
  mode: 'date',
  value: new Date('2027-01-11T08:00'),
  label: 'Date',
  language: 'ar',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  accentColor: '#0B6154',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('is a dialog on Android and inline on iOS', () => {
  expect(dateTimePicker.presentation).toBe(Platform.select({ android: 'dialog', ios: 'inline' }));
});

if (Platform.OS === 'android') {
  describe('dialog', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test('opens on mount with the value and the labels', () => {
      render(<Picker {...props} />);

      expect(getDialogOptions()).toMatchObject({
        mode: 'date',
        value: new Date('2027-01-11T08:00'),
        positiveButton: { label: 'OK' },
        negativeButton: { label: 'Cancel' },
      });
    });

    test('does not reopen on a render with new props', () => {
      const { rerender } = render(<Picker {...props} />);

      rerender(<Picker {...props} value={pickedDate} onChange={jest.fn()} onDismiss={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('reports the date to the latest onChange', () => {
      const onChange = jest.fn();
      render(<Picker {...props} />).rerender(<Picker {...props} onChange={onChange} />);

      getDialogOptions().onValueChange({}, pickedDate);

      expect(onChange).toHaveBeenCalledWith(pickedDate);
    });

    test.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
      render(<Picker {...props} />);

      getDialogOptions()[callbackName]();

      expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    test('closes on unmount', () => {
      render(<Picker {...props} />).unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });

    test('reports nothing after unmount', () => {
      render(<Picker {...props} />).unmount();

      getDialogOptions().onDismiss();

      expect(props.onDismiss).not.toHaveBeenCalled();
    });
  });
} else {
  describe('inline picker', () => {
    const getNativeProps = () => NativePicker.mock.lastCall[0];

    test('uses the Gregorian calendar and Latin digits in Arabic', () => {
      render(<Picker {...props} />);

      expect(getNativeProps().locale).toBe('ar@calendar=gregorian;numbers=latn');
    });

    test.each([
      ['date', 'inline'],
      ['time', 'spinner'],
    ] as const)('displays the mode %s as %s', (mode, expectedDisplay) => {
      render(<Picker {...props} mode={mode} />);

      expect(getNativeProps().display).toBe(expectedDisplay);
    });

    test('reports a change', () => {
      render(<Picker {...props} />);

      getNativeProps().onValueChange({}, pickedDate);

      expect(props.onChange).toHaveBeenCalledWith(pickedDate);
    });
  });
}
