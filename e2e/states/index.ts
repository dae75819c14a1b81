import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { ASSISTED_MODE_STATES } from './assistedMode';
import { CHECKLIST_STATES } from './checklists';
import { DATE_EDITOR_STATES } from './dateEditor';
import { DATE_LIST_STATES } from './dateList';
import { GUIDE_STATES } from './guides';
import { HOME_STATES } from './home';
import { REPORT_STATES } from './reports';
import type { ScreenState } from './screenState';
import { SEARCH_STATES } from './search';
import { SETTINGS_STATES } from './settings';
import { STARTUP_STATES } from './startup';
import { WORKSHEET_STATES } from './worksheets';

const STATES: ScreenState[] = [
  ...STARTUP_STATES,
  ...HOME_STATES,
  ...GUIDE_STATES,
  ...SEARCH_STATES,
  ...REPORT_STATES,
  ...WORKSHEET_STATES,
  ...DATE_LIST_STATES,
  ...DATE_EDITOR_STATES,
  ...CHECKLIST_STATES,
  ...ASSISTED_MODE_STATES,
  ...SETTINGS_STATES,
];

/** Declares one test for each state, which reaches the state and then calls `inspectState`. */
export function testEachState(inspectState: (app: AppDriver, stateName: string) => Promise<void>): void {
  for (const { name, expectedConsoleError, runSteps, ...launchOptions } of STATES) {
    test.describe(() => {
      test.use({ expectedConsoleError });

      test(name, async ({ app }) => {
        await app.launch(launchOptions);
        await runSteps(app, app.t);
        await inspectState(app, name);
      });
    });
  }
}
