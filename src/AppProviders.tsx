import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { AdaptersContext } from './adapters/adapters';
import { CatalogContext } from './catalog/hooks';
import type { AppServices } from './createAppServices';
import { AppLockContext } from './features/app-lock/createAppLock';
import { AssistedModeContext } from './features/assisted-mode/assistedModeContext';
import { TranslatorContext } from './i18n/translator';
import { LinkOpenerContext } from './links/linkOpener';
import { LinkProblemBanner } from './links/LinkProblemBanner';
import { RemindersContext } from './reminders/hooks';
import { useObservable } from './state/useObservable';
import { StoreContext } from './store/hooks';
import { SaveFailureBanner } from './store/SaveFailureBanner';
import { ScreenNoticesContext } from './ui/Screen';
import { Snackbar } from './ui/Snackbar';
import { SnackbarContext } from './ui/snackbarController';
import { createTheme, ThemeContext } from './ui/theme';

const SCREEN_NOTICES = (
  <>
    <SaveFailureBanner />
    <LinkProblemBanner />
    <Snackbar />
  </>
);

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const translator = useObservable(services.translator);
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = services.adapters.layout.useWindowMetrics();
  const theme = useMemo(() => createTheme(isDark, width, fontScale), [isDark, width, fontScale]);

  return (
    <AdaptersContext value={services.adapters}>
      <StoreContext value={services.store}>
        <CatalogContext value={services.catalogProvider}>
          <RemindersContext value={services.reminders}>
            <AppLockContext value={services.appLock}>
              <AssistedModeContext value={services.assistedMode}>
                <LinkOpenerContext value={services.linkOpener}>
                  <SnackbarContext value={services.snackbar}>
                    <TranslatorContext value={translator}>
                      <ThemeContext value={theme}>
                        <ScreenNoticesContext value={SCREEN_NOTICES}>{children}</ScreenNoticesContext>
                      </ThemeContext>
                    </TranslatorContext>
                  </SnackbarContext>
                </LinkOpenerContext>
              </AssistedModeContext>
            </AppLockContext>
          </RemindersContext>
        </CatalogContext>
      </StoreContext>
    </AdaptersContext>
  );
}
