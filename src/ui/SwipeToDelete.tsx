import { type ReactElement, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTranslator } from '../i18n/translator';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 96;
const LARGE_TEXT_ACTION_WIDTH = 150;
const DELETE_DISTANCE = 220;
const ACTIVATION_DISTANCE = 12;
const SETTLE_DURATION_MS = 120;

interface SwipeToDeleteProps {
  /** The row must ignore presses while `isSwiped`. */
  children: (isSwiped: boolean) => ReactElement;
  onDelete: () => void;
  testID: string;
}

/** A short swipe toward the start edge shows a Delete button, and a long one deletes. */
export function SwipeToDelete({ children, onDelete, testID }: SwipeToDeleteProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { t, direction } = useTranslator();
  const [translation] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<'closed' | 'opening' | 'open'>('closed');
  const actionWidth = isTextLarge ? LARGE_TEXT_ACTION_WIDTH : ACTION_WIDTH;
  // Gestures and transforms use physical coordinates, whatever the layout direction is.
  const startSign = direction === 'rtl' ? 1 : -1;
  const getDistance = (translationX: number): number =>
    Math.max(0, translationX * startSign + (phase === 'open' ? actionWidth : 0));

  function settleRow(isOpen: boolean): void {
    if (isOpen) setPhase('open');
    const toValue = isOpen ? actionWidth * startSign : 0;
    Animated.timing(translation, { toValue, duration: SETTLE_DURATION_MS, useNativeDriver: false }).start(
      ({ finished }) => {
        if (finished && !isOpen) setPhase('closed');
      },
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .activeOffsetX(
      phase === 'open' ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : ACTIVATION_DISTANCE * startSign,
    )
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setPhase(phase === 'closed' ? 'opening' : phase))
    .onUpdate(({ translationX }) => translation.setValue(getDistance(translationX) * startSign))
    .onEnd(({ translationX }, isCompleted) => {
      const distance = isCompleted ? getDistance(translationX) : 0;
      if (distance >= DELETE_DISTANCE) onDelete();
      else settleRow(distance >= actionWidth / 2);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {phase !== 'closed' && (
          <View style={[StyleSheet.absoluteFill, styles.actionLayer, { backgroundColor: colors.danger }]}>
            <Touchable
              label={t('common.delete')}
              onPress={onDelete}
              style={[styles.action, { width: actionWidth }]}
            >
              <Icon name="trash-2" color="surface" />
              <Text variant="label" color="surface" isCentered>
                {t('common.delete')}
              </Text>
            </Touchable>
          </View>
        )}
        <Animated.View style={{ backgroundColor: colors.surface, transform: [{ translateX: translation }] }}>
          {children(phase !== 'closed')}
          {phase !== 'closed' && (
            <Pressable
              role="button"
              aria-label={t('common.close')}
              style={StyleSheet.absoluteFill}
              onPress={() => settleRow(false)}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  actionLayer: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
