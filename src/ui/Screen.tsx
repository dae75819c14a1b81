import { HeaderHeightContext } from '@react-navigation/elements';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealingScrollView } from './RevealingScrollView';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';

/** App-wide notices, which the focused screen shows above its footer. */
export const ScreenNoticesContext = createContext<ReactNode>(null);

function ScreenNotices(): ReactNode {
  const notices = useContext(ScreenNoticesContext);
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  // Start-up screens render outside the navigator, where useIsFocused throws.
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  return isFocused ? notices : null;
}

/** Returns the style that centres content at a readable width, clear of the screen's edges. */
export function useContentColumnStyle(): ViewStyle {
  const { gutter } = useTheme();
  return { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: gutter };
}

interface ScreenFrameProps extends PropsWithChildren {
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Adds no space around `footer`, for one that may render nothing. */
  isFooterFlush?: boolean;
  isHeaderless?: boolean;
}

/** The safe areas, keyboard handling, notices and footer around content that scrolls by itself. */
export function ScreenFrame({
  children,
  footer,
  isFooterFlush,
  isHeaderless,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const columnStyle = useContentColumnStyle();
  const sideInset = Math.max(insets.left, insets.right);

  return (
    // Edge to edge, Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={(isHeaderless ? 0 : headerHeight) - insets.bottom}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: isHeaderless ? Math.max(insets.top, spacing.md) : 0,
          paddingHorizontal: sideInset,
        },
      ]}
    >
      <View style={styles.fill}>{children}</View>
      <ScrollView
        style={styles.notices}
        contentContainerStyle={columnStyle}
        keyboardShouldPersistTaps="handled"
      >
        <ScreenNotices />
      </ScrollView>
      <View
        style={[
          columnStyle,
          styles.footer,
          footer && !isFooterFlush ? styles.filledFooter : null,
          { marginBottom: insets.bottom },
        ]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Follows `footer`. Large text leaves no room to pin two buttons, so both then end the content. */
  secondaryFooter?: ReactNode;
}

export function Screen({ children, footer, secondaryFooter, ...frameProps }: ScreenProps): ReactElement {
  const { isTextLarge } = useTheme();
  const columnStyle = useContentColumnStyle();
  const actions = (footer || secondaryFooter) && (
    <>
      {footer}
      {secondaryFooter}
    </>
  );
  const isPinned = !(isTextLarge && secondaryFooter);

  return (
    <ScreenFrame footer={isPinned && actions} {...frameProps}>
      <RevealingScrollView contentStyle={[columnStyle, styles.content]}>
        {children}
        {!isPinned && actions}
      </RevealingScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  notices: { flexGrow: 0, maxHeight: '65%' },
  footer: { gap: spacing.sm },
  filledFooter: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
