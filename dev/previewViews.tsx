import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import type { DateTimePickerProps, WindowMetrics } from '../src/adapters/views';
import type { Direction } from '../src/domain/language';
import { toInstant, toLocalDate, toLocalTime } from '../src/domain/localDate';
import { useTranslator } from '../src/i18n/translator';
import { useTheme } from '../src/ui/theme';
import { typography } from '../src/ui/tokens';
import type { ViewAdapters } from '../test/fakes/createFakeDevice';
import type { FakeDialogs } from '../test/fakes/fakeFeedback';
import { PreviewDialog } from './PreviewDialog';
import type { PreviewOptions } from './previewOptions';

/** From this window width, preview.css frames the app at phone size beside the panel. */
export const MIN_PANEL_WINDOW_WIDTH = 1000;
const PHONE_SIZE = { width: 390, height: 844 };

function SheetFrame({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <div
      className="scrim sheet-scrim"
      onClick={(event) => event.target === event.currentTarget && navigation.goBack()}
    >
      <div className="sheet">{children}</div>
    </div>
  );
}

function Picker({ mode, value, label, onChange }: DateTimePickerProps): ReactElement {
  function handleChange(text: string): void {
    if (text !== '') onChange(mode === 'date' ? toInstant(text) : toInstant(toLocalDate(value), text));
  }
  const defaultValue = mode === 'date' ? toLocalDate(value) : toLocalTime(value);
  return (
    <input
      className="picker"
      type={mode}
      aria-label={label}
      defaultValue={defaultValue}
      onChange={(event) => handleChange(event.target.value)}
    />
  );
}

function PlaceholderAd(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 50,
        marginVertical: 8,
        borderRadius: 8,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceMuted,
      }}
    >
      <Text style={[typography.label, { color: colors.textMuted }]}>Placeholder ad</Text>
    </View>
  );
}

export function createPreviewViews(options: PreviewOptions, dialogs: FakeDialogs): ViewAdapters {
  function DirectionRoot({ direction, children }: PropsWithChildren<{ direction: Direction }>): ReactElement {
    const { language } = useTranslator();
    useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
    // react-native-web takes the direction from `dir`, which React Native's types do not have.
    const webProps = { dir: direction };
    return (
      <View {...webProps} style={{ flex: 1 }}>
        {children}
        <PreviewDialog dialogs={dialogs} />
      </View>
    );
  }

  function useWindowMetrics(): WindowMetrics {
    const { width, height } = useWindowDimensions();
    return {
      ...(width >= MIN_PANEL_WINDOW_WIDTH ? PHONE_SIZE : { width, height }),
      fontScale: options.textScale,
    };
  }

  return {
    layout: {
      DirectionRoot,
      startTextAlign: 'auto',
      useWindowMetrics,
      setRootBackgroundColor: (color) => document.documentElement.style.setProperty('--background', color),
      hideSplashScreen: () => undefined,
    },
    sheet: { screenOptions: { presentation: 'transparentModal' }, Frame: SheetFrame },
    dateTimePicker: { presentation: 'inline', Picker },
    AdSlot: options.hasAd ? PlaceholderAd : () => null,
  };
}
