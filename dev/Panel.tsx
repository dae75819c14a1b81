import { type ReactElement, useEffect, useReducer } from 'react';
import { addDays, toLocalDate, toLocalTime } from '../src/domain/localDate';
import type { FakeDevice } from '../test/fakes/createFakeDevice';
import {
  createConfirmationPage,
  TRAINING_QUESTION_PAGE,
  WORK_QUESTION_PAGE,
} from '../test/fakes/scriptedPages';
import { type PreviewOptions, reloadWithOption } from './previewOptions';
import { SCENARIOS } from './scenarios';

const OUTBOUND_CALLS = [
  'linking.openUrl',
  'linking.openAppSettings',
  'clipboard.copyText',
  'pageReader.openAccessibilitySettings',
  'speech.speak',
];

function ReloadSelect({
  name,
  value,
  options,
}: {
  name: string;
  value: string;
  options: string[];
}): ReactElement {
  return (
    <label>
      {name}
      <select value={value} onChange={(event) => reloadWithOption(name, event.target.value)}>
        {options.map((option) => (
          <option key={option} value={option}>
            {option || '(keep my data)'}
          </option>
        ))}
      </select>
    </label>
  );
}

function formatInstant(instant: Date): string {
  return `${toLocalDate(instant)}T${toLocalTime(instant)}`;
}

/** Sets the stand-ins, and shows what the app asked the device to do. */
export function Panel({ device, options }: { device: FakeDevice; options: PreviewOptions }): ReactElement {
  const { state, recorder, clock, lifecycle, connectivity, notifications, authentication, pageReader } =
    device;
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => recorder.callEnds.subscribe(refresh), [recorder]);

  /** The user leaves the app, does `action`, and comes back. */
  function runOutsideApp(action: () => void): void {
    lifecycle.setState('background');
    action();
    lifecycle.setState('active');
    refresh();
  }

  function renderSwitch(label: string, isOn: boolean, setIsOn: (isOn: boolean) => void): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={isOn}
          onChange={(event) => runOutsideApp(() => setIsOn(event.target.checked))}
        />
      </label>
    );
  }

  const scriptedPages = {
    'Work question': WORK_QUESTION_PAGE,
    'Training question': TRAINING_QUESTION_PAGE,
    Confirmation: createConfirmationPage(addDays(toLocalDate(clock.getNow()), 14)),
  };
  const lastOutboundCall = recorder.calls.findLast(({ name }) => OUTBOUND_CALLS.includes(name));

  return (
    <aside className="panel" lang="en">
      <h2>Device stand-ins</h2>
      <ReloadSelect
        name="scenario"
        value={options.scenario ?? ''}
        options={['', ...Object.keys(SCENARIOS)]}
      />
      <ReloadSelect name="platform" value={options.platform} options={['android', 'ios']} />
      <ReloadSelect name="textScale" value={String(options.textScale)} options={['1', '1.3', '2']} />
      <ReloadSelect name="ad" value={options.hasAd ? 'on' : 'off'} options={['off', 'on']} />
      <label>
        Clock
        <input
          type="datetime-local"
          defaultValue={formatInstant(clock.getNow())}
          onChange={({ target }) => target.value && runOutsideApp(() => clock.setNow(new Date(target.value)))}
        />
      </label>
      {renderSwitch('Offline', state.isConnected === false, (isOn) => connectivity.setIsConnected(!isOn))}
      {renderSwitch('Notifications allowed', state.permission.isGranted, (isGranted) =>
        Object.assign(state, { permission: { isGranted, canAskAgain: false, isChannelBlocked: false } }),
      )}
      {state.authenticationResult === 'pending' && (
        <button onClick={() => authentication.answerPrompt(true)}>Pass the unlock prompt</button>
      )}
      {pageReader && (
        <>
          <h2>Scripted browser</h2>
          {renderSwitch(
            'Accessibility service enabled',
            state.pageReaderStatus.isServiceEnabled,
            pageReader.setServiceEnabled,
          )}
          <p>
            {Object.entries(scriptedPages).map(([name, text]) => (
              <button key={name} onClick={() => runOutsideApp(() => pageReader.showPage(text))}>
                {name}
              </button>
            ))}
          </p>
        </>
      )}
      <h2>Last request to the device</h2>
      <p>
        {lastOutboundCall
          ? `${lastOutboundCall.name} ${lastOutboundCall.args.join(' ').slice(0, 160)}`
          : 'None'}
      </p>
      <h2>Scheduled notifications ({state.scheduledRequests.length})</h2>
      {[...state.scheduledRequests]
        .sort((left, right) => left.triggerAt - right.triggerAt)
        .map(({ id, title, body, triggerAt }) => (
          <button key={id} className="notification" onClick={() => notifications.tapNotification(id)}>
            <small>{formatInstant(new Date(triggerAt)).replace('T', ' ')}</small>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
    </aside>
  );
}
