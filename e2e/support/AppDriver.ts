import { expect, type Locator, type Page } from '@playwright/test';
import type { NotificationRequest } from '../../src/adapters/notifications';
import type { Language } from '../../src/domain/language';
import type { LocalDate } from '../../src/domain/localDate';
import { createTranslator, type Translator } from '../../src/i18n/translator';
import { scrollDown, waitForStableLayout } from './scrolling';

/** A Monday. */
export const TODAY = '2027-01-11';

type Role = Parameters<Page['getByRole']>[0];

export interface DeviceSettings {
  language: Language;
  textScale: number;
}

export interface LaunchOptions {
  /** A key of `SCENARIOS`. Without one, the app starts as a fresh install that keeps its data across reloads. */
  scenario?: string;
  platform?: 'android' | 'ios';
  ad?: 'on';
  now?: string;
}

/** Matches an accessible name whose first comma-separated parts are `label`. */
function createNamePattern(label: string): RegExp {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+');
  return new RegExp(`^${escapedLabel}(, |$)`);
}

/** Operates the preview as a user does: by role, accessible name and visible text. */
export class AppDriver {
  readonly translator: Translator;
  readonly t: Translator['t'];
  readonly language: Language;
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly settings: DeviceSettings,
  ) {
    this.language = settings.language;
    this.translator = createTranslator(settings.language);
    this.t = this.translator.t;
  }

  async launch(options: LaunchOptions = {}): Promise<void> {
    const { language, textScale } = this.settings;
    const query = new URLSearchParams({ language, textScale: String(textScale), now: TODAY, ...options });
    await this.page.goto(`/?${query}`);
  }

  /** Waits until the data is stored, then starts the app again on Home, at `now`. */
  async restart(now: string = TODAY): Promise<void> {
    await this.page.evaluate(() => window.preview.services.store.persistence.flush());
    await this.launch({ now });
  }

  getControl(label: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: createNamePattern(label) });
  }

  getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapLocator(locator: Locator): Promise<void> {
    this.tapCount += 1;
    await locator.click();
  }

  /** Taps the first control named `label`. */
  async tap(label: string, role: Role = 'button'): Promise<void> {
    await this.tapLocator(this.getControl(label, role).first());
  }

  /** Taps a row of a virtualized list, which renders the row only once it is near the viewport. */
  async tapListRow(label: string): Promise<void> {
    await waitForStableLayout(this.page);
    const row = this.getControl(label);
    // More rows render on a timer, and a row outside the viewport can be unmounted again.
    await expect(async () => {
      if ((await row.count()) === 0) await scrollDown(this.page);
      await row.evaluateAll((elements) => elements[0]?.scrollIntoView({ block: 'center' }));
      await waitForStableLayout(this.page);
      expect(await row.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [0], timeout: 40_000 });
    await this.tap(label);
  }

  async goBack(): Promise<void> {
    // React Navigation's web header names its back button in English, whatever the app's language is.
    await this.tapLocator(this.page.getByLabel(/back$/).filter({ visible: true }));
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
    await expect(this.page.getByRole('progressbar', { name: this.t('search.busy') })).toBeHidden();
  }

  /** Counts three taps, as on a phone: the field, the day and OK. */
  async pickDate(label: string, date: LocalDate): Promise<void> {
    await this.tap(label);
    this.tapCount += 1;
    await this.page.locator('input[type=date]').fill(date);
    await this.tap(this.t('common.ok'));
  }

  /** Asserts that `text` is shown, and scrolls to it. */
  async expectText(text: string): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
    // A snackbar is remounted when the screen under it closes, which detaches the element mid-scroll.
    await expect(() => this.getText(text).scrollIntoViewIfNeeded()).toPass({ timeout: 10_000 });
  }

  async expectControl(label: string, role: Role = 'button'): Promise<void> {
    await expect(this.getControl(label, role).first()).toBeVisible();
  }

  /** Returns the first argument of each call of the adapter method `callName`, such as `linking.openUrl`. */
  listCallArguments(callName: string): Promise<unknown[]> {
    return this.page.evaluate(
      (name) => window.preview.device.recorder.listArguments(name).map(([argument]) => argument),
      callName,
    );
  }

  /** Returns the scheduled notifications, earliest first. */
  listNotifications(): Promise<NotificationRequest[]> {
    return this.page.evaluate(() =>
      [...window.preview.device.state.scheduledRequests].sort(
        (left, right) => left.triggerAt - right.triggerAt,
      ),
    );
  }

  /** Returns the days on which a notification whose title contains `title` will fire, earliest first. */
  async listReminderDays(title: string): Promise<LocalDate[]> {
    const requests = (await this.listNotifications()).filter((request) => request.title.includes(title));
    return this.page.evaluate(
      (instants) => instants.map((instant) => new Date(instant).toLocaleDateString('en-CA')),
      requests.map(({ triggerAt }) => triggerAt),
    );
  }
}
