import type { AppDriver, LaunchOptions } from '../support/AppDriver';

export interface ScreenState extends LaunchOptions {
  /** The test's title and the screenshot's file name. */
  name: string;
  scenario: string;
  /** A pattern for the console errors that the scenario provokes on purpose. */
  expectedConsoleError?: RegExp;
  /** The user's steps from launch, ending with an assertion that the state is showing. */
  runSteps: (app: AppDriver, t: AppDriver['t']) => Promise<void>;
}
