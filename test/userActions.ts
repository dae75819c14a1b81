import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeDevice } from './fakes/createFakeDevice';
import { advanceTimers, runAction } from './renderApp';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): Element | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name): Element {
  return screen.getByRole('heading', { name });
}

/** Returns the accessible names of the matching controls, in screen order. */
export function listControlNames(role: string, name?: Name): string[] {
  return screen.queryAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

export async function pressElement(element: Element | undefined): Promise<void> {
  if (!element) throw new Error('pressElement: element is undefined');
  await runAction(() => fireEvent.press(element));
}

export async function pressControl(role: string, name: Name): Promise<void> {
  await pressElement(screen.getByRole(role, { name }));
}

/** Presses each named button in turn. */
export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export async function pressButton(name: Name): Promise<void> {
  await pressControl('button', name);
}

/** Replaces the text of the field whose accessible name is `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

/** Waits longer than the delays of autosave and of field warnings. */
export async function pauseTyping(): Promise<void> {
  await advanceTimers(1000);
}

/** Picks `value`, as `YYYY-MM-DD` or `HH:mm`, in the date or time field named `label`. */
export async function pickValue(label: string, value: string): Promise<void> {
  await pressElement(screen.getByLabelText(`${label},`, { exact: false }));
  await enterText(`${label} picker`, value);
  // The inline picker of iOS stays open until it is confirmed.
  if (queryButton('OK')) await pressButton('OK');
}

export async function enterSearchQuery(query: string): Promise<void> {
  await runAction(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
  // The search index is built in slices, with a timer between them.
  await pauseTyping();
}

/** Swipes the row of the date `title` by `translationX` points. A negative value is leftward. */
export async function swipeRow(title: string, translationX: number): Promise<void> {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${title}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

/** Emits the event that the native stack sends for the header's back button, which Jest does not render. */
export async function pressBack(): Promise<void> {
  const topScreen = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && 'onHeaderBackButtonClicked' in props,
  ).at(-1);
  if (!topScreen) throw new Error('pressBack: no native stack screen is mounted');
  const iosEventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  const eventName = Platform.OS === 'ios' ? iosEventName : 'headerBackButtonClicked';
  await runAction(() => fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } }));
}

/** Presses the button `label` of the open system dialog. */
export async function answerDialog({ dialogs }: FakeDevice, label: string): Promise<void> {
  const dialog = dialogs.openDialog.get();
  if (!dialog || ![dialog.confirmLabel, dialog.cancelLabel].includes(label))
    throw new Error(`answerDialog: no open dialog has a button with label "${label}"`);
  await runAction(() => dialog.answerDialog(label === dialog.confirmLabel));
}

export async function moveToBackground({ lifecycle }: FakeDevice): Promise<void> {
  await runAction(() => lifecycle.setState('background'));
}

export async function moveToForeground({ lifecycle }: FakeDevice): Promise<void> {
  await runAction(() => lifecycle.setState('active'));
}

/** Leaves the app and returns after `durationMs` on the device's clock. */
export async function leaveAndReturn(device: FakeDevice, durationMs = 0): Promise<void> {
  await moveToBackground(device);
  await runAction(() => device.clock.setNow(new Date(device.clock.getNow().getTime() + durationMs)));
  await moveToForeground(device);
}

/** Fills in the open date editor and saves it. */
export async function saveDate(title: string, date: string): Promise<void> {
  await enterText('Title', title);
  await pickValue('Date', date);
  await pressButton('Save');
}

/** Presses `answer` under the worksheet question that matches `question`. */
export async function answerQuestion(question: RegExp, answer: string): Promise<void> {
  await pressElement(getAnswerOption(question, answer));
}

export function getAnswerOption(question: RegExp, answer: string): Element {
  return within(screen.getByLabelText(question)).getByRole('radio', { name: answer });
}
