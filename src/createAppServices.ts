import type { Adapters } from './adapters/adapters';
import { type CatalogProvider, createCatalogProvider } from './catalog/catalogProvider';
import { loadCatalog } from './catalog/loadCatalog';
import type { Catalog } from './catalog/schema';
import { findSupportedLanguage, type Language } from './domain/language';
import { type AppLock, createAppLock } from './features/app-lock/createAppLock';
import { ignoreWhileLocked } from './features/app-lock/ignoreWhileLocked';
import { type AssistedMode, createAssistedMode } from './features/assisted-mode/createAssistedMode';
import { createTranslator, type Translator } from './i18n/translator';
import { createLinkOpener, type LinkOpener } from './links/linkOpener';
import type { NavigationSources } from './navigation/observeNavigationRequests';
import { createReminderService, type ReminderService } from './reminders/createReminderService';
import { reloadOnTimeZoneChange } from './reminders/reloadOnTimeZoneChange';
import { createObservable, type Observable } from './state/observable';
import { type AppStore, createAppStore } from './store/createAppStore';
import { createSnackbarController, type SnackbarController } from './ui/snackbarController';

export interface AppServices {
  adapters: Adapters;
  store: AppStore;
  translator: Observable<Translator>;
  catalogProvider: CatalogProvider;
  reminders: ReminderService;
  appLock: AppLock;
  assistedMode: AssistedMode | null;
  linkOpener: LinkOpener;
  snackbar: SnackbarController;
  navigationSources: NavigationSources;
}

function observeTranslator({ settings }: AppStore, { device }: Adapters): Observable<Translator> {
  const getLanguage = (): Language =>
    settings.get().language ?? findSupportedLanguage(device.getLanguageCodes());
  const translator = createObservable(createTranslator(getLanguage()));
  settings.subscribe(() => {
    if (getLanguage() !== translator.get().language) translator.set(createTranslator(getLanguage()));
  });
  return translator;
}

/** Builds the store and starts its observers. They live outside React, so they outlive an Android activity. */
export function createAppServices(
  adapters: Adapters,
  readCatalog: () => Catalog = () => loadCatalog(),
): AppServices {
  const { pageReader, lifecycle, notifications } = adapters;
  const store = createAppStore(adapters);
  const translator = observeTranslator(store, adapters);
  const catalogProvider = createCatalogProvider(readCatalog);
  const appLock = createAppLock(store, translator, adapters);
  const tappedNotificationId = createObservable<string | null>(null);

  const services: AppServices = {
    adapters: { ...adapters, dialogs: ignoreWhileLocked(adapters.dialogs, appLock) },
    store,
    translator,
    catalogProvider,
    appLock,
    reminders: createReminderService(store, translator, adapters),
    assistedMode:
      pageReader && createAssistedMode({ ...adapters, pageReader, store, catalogProvider, translator }),
    linkOpener: createLinkOpener(adapters),
    snackbar: createSnackbarController(adapters.screenReader),
    navigationSources: { store, appLock, lifecycle, tappedNotificationId },
  };

  reloadOnTimeZoneChange(store.persistence, adapters);
  notifications.subscribeToTaps(tappedNotificationId.set);
  void store.notes.tryLoadKey();
  void store.persistence.load();
  return services;
}
