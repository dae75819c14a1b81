import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAdapters } from '../adapters/adapters';
import { CatalogGate } from '../catalog/components/CatalogGate';
import { AssistedModeScreen } from '../features/assisted-mode/AssistedModeScreen';
import { DetectedDateSheet } from '../features/assisted-mode/DetectedDateSheet';
import { ExportScreen } from '../features/backup/ExportScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { ChecklistScreen } from '../features/checklists/ChecklistScreen';
import { ChecklistsScreen } from '../features/checklists/ChecklistsScreen';
import { DatesScreen } from '../features/dates/DatesScreen';
import { DateEditorScreen } from '../features/dates/editor/DateEditorScreen';
import { GlossaryScreen } from '../features/glossary/GlossaryScreen';
import { TermScreen } from '../features/glossary/TermScreen';
import { GuideScreen } from '../features/guides/GuideScreen';
import { GuidesScreen } from '../features/guides/GuidesScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { DisclaimerScreen } from '../features/onboarding/DisclaimerScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { ReportDateScreen } from '../features/reports/ReportDateScreen';
import { ReportHubScreen } from '../features/reports/ReportHubScreen';
import { ReportRemindersScreen } from '../features/reports/ReportRemindersScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { ServiceScreen } from '../features/services/ServiceScreen';
import { ServicesScreen } from '../features/services/ServicesScreen';
import { DeleteAllDataScreen } from '../features/settings/DeleteAllDataScreen';
import { LanguageSheet } from '../features/settings/LanguageSheet';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SourcesScreen } from '../features/settings/SourcesScreen';
import { NewWorksheetScreen } from '../features/worksheets/NewWorksheetScreen';
import { WorksheetReviewScreen } from '../features/worksheets/WorksheetReviewScreen';
import { WorksheetScreen } from '../features/worksheets/WorksheetScreen';
import { WorksheetsScreen } from '../features/worksheets/WorksheetsScreen';
import { useTranslator } from '../i18n/translator';
import { ReminderHourSheet } from '../reminders/ReminderHourSheet';
import { useSetting } from '../store/hooks';
import { ScreenErrorBoundary } from '../ui/ErrorBoundary';
import { useTheme } from '../ui/theme';
import { typography } from '../ui/tokens';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function renderScreenLayout({
  children,
  route,
}: {
  children: ReactElement;
  route: { name: keyof RouteParams };
}): ReactElement {
  return (
    <ScreenErrorBoundary isHeaderless={route.name === 'Home' || route.name === 'Welcome'}>
      {children}
    </ScreenErrorBoundary>
  );
}

function renderCatalogScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenErrorBoundary isHeaderless={false}>
      <CatalogGate>{children}</CatalogGate>
    </ScreenErrorBoundary>
  );
}

/** With `getComponent` and Metro's inline requires, a screen's module runs only when the screen first opens. */
export function RootStack(): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { sheet } = useAdapters();
  const isOnboarded = useSetting('disclaimerAcceptedAt') !== null;
  const { fontFamily, fontSize } = typography.heading;
  const untitled = { title: '' };

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        // The long-press menu can pop several screens natively, past a discard confirmation.
        headerBackButtonMenuEnabled: false,
        headerBackTitle: t('common.back'),
        headerTintColor: colors.text,
        headerTitleStyle: { fontFamily, fontSize },
      }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen
            name="Home"
            getComponent={() => HomeScreen}
            options={{ headerShown: false, title: t('app.name') }}
          />
          <Stack.Screen name="Dates" getComponent={() => DatesScreen} options={{ title: t('dates.title') }} />
          <Stack.Screen name="DateEditor" getComponent={() => DateEditorScreen} options={untitled} />
          <Stack.Screen
            name="ReportHub"
            getComponent={() => ReportHubScreen}
            options={{ title: t('reports.hubTitle') }}
          />
          <Stack.Screen name="ReportDate" getComponent={() => ReportDateScreen} options={untitled} />
          <Stack.Screen
            name="ReportReminders"
            getComponent={() => ReportRemindersScreen}
            options={{ title: t('reports.remindersTitle') }}
          />
          <Stack.Screen
            name="AssistedMode"
            getComponent={() => AssistedModeScreen}
            options={{ title: t('assisted.title') }}
          />
          <Stack.Screen
            name="Settings"
            getComponent={() => SettingsScreen}
            options={{ title: t('settings.title') }}
          />
          <Stack.Screen
            name="Export"
            getComponent={() => ExportScreen}
            options={{ title: t('backup.title') }}
          />
          <Stack.Screen
            name="Restore"
            getComponent={() => RestoreScreen}
            options={{ title: t('restore.shortTitle') }}
          />
          <Stack.Screen
            name="DeleteAllData"
            getComponent={() => DeleteAllDataScreen}
            options={{ title: t('deleteAll.title') }}
          />
          <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} options={untitled} />
          <Stack.Screen
            name="Privacy"
            getComponent={() => PrivacyScreen}
            options={{ title: t('privacy.title') }}
          />
          <Stack.Group screenLayout={renderCatalogScreenLayout}>
            <Stack.Screen
              name="Search"
              getComponent={() => SearchScreen}
              options={{ title: t('search.title') }}
            />
            <Stack.Screen
              name="Guides"
              getComponent={() => GuidesScreen}
              options={{ title: t('guides.title') }}
            />
            <Stack.Screen name="Guide" getComponent={() => GuideScreen} options={untitled} />
            <Stack.Screen
              name="Glossary"
              getComponent={() => GlossaryScreen}
              options={{ title: t('glossary.title') }}
            />
            <Stack.Screen name="Term" getComponent={() => TermScreen} options={untitled} />
            <Stack.Screen
              name="Services"
              getComponent={() => ServicesScreen}
              options={{ title: t('services.title') }}
            />
            <Stack.Screen name="Service" getComponent={() => ServiceScreen} options={untitled} />
            <Stack.Screen
              name="Checklists"
              getComponent={() => ChecklistsScreen}
              options={{ title: t('checklists.title') }}
            />
            <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} options={untitled} />
            <Stack.Screen
              name="Worksheets"
              getComponent={() => WorksheetsScreen}
              options={{ title: t('worksheets.title') }}
            />
            <Stack.Screen
              name="NewWorksheet"
              getComponent={() => NewWorksheetScreen}
              options={{ title: t('worksheets.new') }}
            />
            <Stack.Screen name="Worksheet" getComponent={() => WorksheetScreen} options={untitled} />
            <Stack.Screen
              name="WorksheetReview"
              getComponent={() => WorksheetReviewScreen}
              options={{ title: t('worksheets.reviewTitle') }}
            />
            <Stack.Screen
              name="Sources"
              getComponent={() => SourcesScreen}
              options={{ title: t('sources.title') }}
            />
          </Stack.Group>
          <Stack.Group screenOptions={{ headerShown: false, ...sheet.screenOptions }}>
            <Stack.Screen name="Language" getComponent={() => LanguageSheet} />
            <Stack.Screen name="ReminderHour" getComponent={() => ReminderHourSheet} />
            <Stack.Screen name="DetectedDate" getComponent={() => DetectedDateSheet} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen
            name="Welcome"
            getComponent={() => WelcomeScreen}
            options={{ headerShown: false, title: t('settings.language') }}
          />
          <Stack.Screen name="FirstDisclaimer" getComponent={() => DisclaimerScreen} options={untitled} />
        </>
      )}
    </Stack.Navigator>
  );
}
