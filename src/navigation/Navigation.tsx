import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslator } from '../i18n/translator';
import { useLinkOpener } from '../links/linkOpener';
import { type Theme, useTheme } from '../ui/theme';
import { typography } from '../ui/tokens';
import { type NavigationSources, observeNavigationRequests } from './observeNavigationRequests';
import { RootStack } from './RootStack';
import type { RouteParams } from './routes';

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  // Android selects a loaded font by family name only, and a bold weight would fall back to the system font.
  const font = { fontFamily: typography.heading.fontFamily, fontWeight: 'normal' } as const;
  return {
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

export function Navigation({ sources }: { sources: NavigationSources }): ReactElement {
  const { t, direction } = useTranslator();
  const theme = useTheme();
  const linkOpener = useLinkOpener();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  useEffect(
    () => (isReady ? observeNavigationRequests(navigationRef, sources) : undefined),
    [isReady, navigationRef, sources],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setIsReady(true)}
      // A link that waits for a connection belongs to the screen that it was opened from.
      onStateChange={linkOpener.dismissProblem}
    >
      <RootStack />
    </NavigationContainer>
  );
}
