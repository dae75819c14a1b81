import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import type { Direction, Language } from '../domain/language';

export interface WindowMetrics {
  width: number;
  height: number;
  fontScale: number;
}

export interface Layout {
  /** Lays its subtree out in `direction`, whatever the device's direction is. It fills its parent. */
  DirectionRoot: ComponentType<PropsWithChildren<{ direction: Direction }>>;
  /** The `textAlign` value that aligns a Text with the start edge of the layout direction. */
  startTextAlign: 'left' | 'auto';
  useWindowMetrics: () => WindowMetrics;
  /** Sets the colour that shows behind screens during transitions and behind the keyboard. */
  setRootBackgroundColor: (color: string) => void;
  hideSplashScreen: () => void;
}

export interface Sheet {
  /** The options that present a route as a bottom sheet fitted to its content. */
  screenOptions: NativeStackNavigationOptions;
  /** Wraps the content of such a route. */
  Frame: ComponentType<PropsWithChildren>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A local date and time. Only the part that `mode` names is meaningful. */
  value: Date;
  label: string;
  language: Language;
  confirmLabel: string;
  cancelLabel: string;
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called by a dialog when it closes without a value. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A `dialog` opens on mount and closes on its one change. An `inline` picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

/** Renders nothing when it has no ad. */
export type AdSlot = ComponentType<{ isPersonalized: false }>;
