import { render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';
import { sheet } from './sheet';

test('presents a form sheet that is fitted to its contents', () => {
  expect(sheet.screenOptions).toMatchObject({
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
  });
});

test('renders its content', () => {
  render(
    <sheet.Frame>
      <Text>Confirm</Text>
    </sheet.Frame>,
  );

  expect(screen.getByText('Confirm')).toBeOnTheScreen();
});

test('draws a grabber on Android only', () => {
  render(<sheet.Frame />, { wrapper: View });

  expect(screen.queryByTestId('sheet-grabber') !== null).toBe(Platform.OS === 'android');
});
