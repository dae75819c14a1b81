import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Extent, getRevealOffset } from './revealOffset';

/** Scrolls `view` into sight, and again whenever the keyboard resizes the viewport, until the user scrolls. */
type RevealView = (view: View | null) => void;

const RevealContext = createContext<RevealView | null>(null);

/** Returns null outside a `RevealingScrollView`. */
export function useRevealView(): RevealView | null {
  return useContext(RevealContext);
}

interface RevealedViewProps extends PropsWithChildren {
  isRevealed: boolean;
  style?: StyleProp<ViewStyle>;
}

/** While `isRevealed`, stays in sight as it grows or as the keyboard opens. */
export function RevealedView({ isRevealed, style, children }: RevealedViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();

  useEffect(() => {
    if (!isRevealed) return undefined;
    revealView?.(viewRef.current);
    return () => revealView?.(null);
  }, [isRevealed, revealView]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={style}
      onLayout={() => isRevealed && revealView?.(viewRef.current)}
    >
      {children}
    </View>
  );
}

export function RevealingScrollView({
  children,
  contentStyle,
}: PropsWithChildren<{ contentStyle: StyleProp<ViewStyle> }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View | null>(null);
  const viewportRef = useRef<Extent>({ top: 0, height: 0 });

  const revealView = useCallback<RevealView>((view) => {
    targetRef.current = view;
    if (!contentRef.current || viewportRef.current.height === 0) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({
        y: getRevealOffset({ top, height }, viewportRef.current),
        animated: false,
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (viewportRef.current.top = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (targetRef.current = null)}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(targetRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
