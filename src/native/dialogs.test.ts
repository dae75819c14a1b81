import { Alert } from 'react-native';
import { dialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const confirmation = {
  title: 'Delete?',
  message: 'This is permanent.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

test('shows a cancel button and a destructive button', () => {
  void dialogs.confirm(confirmation);

  expect(alert.mock.lastCall).toMatchObject([
    'Delete?',
    'This is permanent.',
    [
      { text: 'Keep', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ],
    { cancelable: true },
  ]);
});

test.each([
  ['Delete', true],
  ['Keep', false],
])('resolves the button %s to %s', async (label, expected) => {
  const result = dialogs.confirm(confirmation);

  alert.mock.lastCall?.[2]?.find(({ text }) => text === label)?.onPress?.();

  await expect(result).resolves.toBe(expected);
});

test('resolves to false when the alert is dismissed', async () => {
  const result = dialogs.confirm(confirmation);

  alert.mock.lastCall?.[3]?.onDismiss?.();

  await expect(result).resolves.toBe(false);
});
