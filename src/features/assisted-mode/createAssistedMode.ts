import type { Adapters } from '../../adapters/adapters';
import type { PageReader, PageReaderEvent } from '../../adapters/pageReader';
import type { CatalogProvider } from '../../catalog/catalogProvider';
import { type LocalDate, toLocalDate } from '../../domain/localDate';
import type { Translator } from '../../i18n/translator';
import { DETECTED_DATE_NOTIFICATION_ID } from '../../reminders/reminderIds';
import { createObservable, type Observable } from '../../state/observable';
import type { AppStore } from '../../store/createAppStore';
import { findNextReportDate } from './findNextReportDate';
import { findQuestion } from './findQuestion';

export interface AssistedMode {
  isBrowserSupported: Observable<boolean>;
  /** Records the consent and opens the system's accessibility settings. */
  acceptConsent: () => Promise<void>;
  declineConsent: () => void;
  /** Withdraws the consent and disables the system service. */
  turnOff: () => void;
}

interface Dependencies extends Pick<Adapters, 'clock' | 'lifecycle' | 'notifications'> {
  pageReader: PageReader;
  store: AppStore;
  catalogProvider: CatalogProvider;
  translator: Observable<Translator>;
}

/**
 * Runs the page reader while the user consents. Page text exists only as the argument of `handleEvent`:
 * all that leaves it is a question id, which stays in memory, or a date.
 */
export function createAssistedMode(dependencies: Dependencies): AssistedMode {
  const { pageReader, store, catalogProvider, translator, clock, lifecycle, notifications } = dependencies;
  const { settings } = store;
  const isBrowserSupported = createObservable(true);
  /** A page is emitted again on every scroll. Each date is offered once, even after Discard. */
  const offeredDates = new Set<LocalDate>();

  function isReadingAllowed(): boolean {
    const { assistedConsent, assistedStatus } = settings.get();
    return assistedConsent === 'accepted' && (assistedStatus === 'on' || assistedStatus === 'waiting');
  }

  function offerDate(date: LocalDate, today: LocalDate): void {
    const { nextReportDate, status } = store.reportSchedule.get();
    const isKnown =
      date === settings.get().detectedDate || (date === nextReportDate && status === 'confirmed');
    if (isKnown || offeredDates.has(date)) return;
    offeredDates.add(date);
    settings.update({ detectedDate: date });
    const { t, formatLongDate } = translator.get();
    const formattedDate = formatLongDate(date, today);
    const text = settings.get().appLock
      ? {
          title: t('notifications.hiddenTitle'),
          body: t('notifications.hiddenBody', { date: formattedDate }),
        }
      : { title: t('assisted.detectedTitle'), body: t('assisted.detectedQuestion', { date: formattedDate }) };
    // The in-app sheet offers the date too, so a failed notification loses nothing.
    void Promise.allSettled([notifications.presentNow({ id: DETECTED_DATE_NOTIFICATION_ID, ...text })]);
  }

  function handleEvent(event: PageReaderEvent): void {
    if (!isReadingAllowed()) return;
    if (event.kind === 'stopped') {
      refreshStatus();
      return;
    }
    const catalog = catalogProvider.getCatalog();
    if (!catalog) return;
    const today = toLocalDate(clock.getNow());
    const date =
      event.kind === 'confirmation' ? findNextReportDate(event.text, catalog.nextReportTerms, today) : null;
    const question = date === null ? findQuestion(event.text, catalog.reportQuestions) : null;
    store.matchedQuestionId.set(question?.id ?? null);
    if (date !== null) offerDate(date, today);
  }

  function stopReading(): void {
    pageReader.stopPageReader();
    store.matchedQuestionId.set(null);
    offeredDates.clear();
  }

  /** A dead process emits nothing, so this also runs on each return to the foreground. */
  function refreshStatus(): void {
    const catalog = isReadingAllowed() ? catalogProvider.getCatalog() : null;
    if (!catalog) return;
    const status = pageReader.getStatus();
    isBrowserSupported.set(status.isBrowserSupported);
    if (!status.isServiceEnabled && settings.get().assistedStatus === 'on') {
      settings.update({ assistedStatus: 'revoked' });
      return;
    }
    if (status.isServiceEnabled && settings.get().assistedStatus === 'waiting')
      settings.update({ assistedStatus: 'on' });
    pageReader.startPageReader({ hosts: catalog.reportingHosts, confirmationTerms: catalog.nextReportTerms });
  }

  function turnOff(assistedConsent: 'none' | 'declined'): void {
    settings.update({ assistedConsent, assistedStatus: 'off' });
    pageReader.disableService();
  }

  pageReader.subscribe(handleEvent);
  settings.subscribe(() => {
    if (!isReadingAllowed()) stopReading();
  });
  store.persistence.loadStatus.subscribe(refreshStatus);
  lifecycle.subscribe((state) => {
    if (state === 'active') refreshStatus();
  });

  return {
    isBrowserSupported,
    async acceptConsent() {
      settings.update({ assistedConsent: 'accepted', assistedStatus: 'waiting' });
      refreshStatus();
      if (settings.get().assistedStatus === 'waiting') await pageReader.openAccessibilitySettings();
    },
    declineConsent: () => turnOff('declined'),
    turnOff: () => turnOff('none'),
  };
}
