import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { commonText } from '../../i18n/common';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme';

const ACTION_WIDTH = 96;

/** Hidden from screen readers, which get the row's own delete action. */
function DeleteAction(props: { translation: SharedValue<number>; onPress(): void }) {
  const { translation, onPress } = props;
  // A card is translucent, so the action slides in beside it instead of lying under it.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ACTION_WIDTH + translation.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, slideStyle]}>
      <Touchable label={commonText.delete} tabIndex={-1} onPress={onPress} style={styles.button}>
        <Icon name="trash-2" size={20} color="onAccent" />
        <AppText variant="label" color="onAccent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {commonText.delete}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  isEnabled: boolean;
  /** The row closes when this turns false, so that a list has one open row at most. */
  isSwiped: boolean;
  /** Called with true when a drag starts, and with false once the row has closed. */
  onSwipeChange(isSwiped: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete(props: SwipeToDeleteProps) {
  const { isEnabled, isSwiped, onSwipeChange, onDelete, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasSwipedRef = useRef(false);

  useEffect(() => {
    if (wasSwipedRef.current && !isSwiped) {
      swipeableRef.current?.close();
    }
    wasSwipedRef.current = isSwiped;
  }, [isSwiped]);

  function renderAction(_progress: SharedValue<number>, translation: SharedValue<number>) {
    return <DeleteAction translation={translation} onPress={onDelete} />;
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { width: ACTION_WIDTH, paddingLeft: spacing.chip },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
