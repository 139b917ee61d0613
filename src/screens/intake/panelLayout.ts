import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useLayout } from '../../theme';

/** The height that the rest of the guide takes: header, pills, instruction, meter and footer. */
const GUIDE_HEIGHT = { regular: 352, short: 270 };
const LARGE_TEXT_EXTRA_HEIGHT = 90;
const MIN_PANEL_HEIGHT = 224;
const MAX_PANEL_HEIGHT = 800;

/** The height inside the live panel's card. It is the same in every step, so nothing jumps. */
export function usePanelContentHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isShort, isLargeText } = useLayout();
  const availableHeight =
    height -
    insets.top -
    Math.max(insets.bottom, spacing.gap) -
    GUIDE_HEIGHT[isShort ? 'short' : 'regular'] -
    (isLargeText ? LARGE_TEXT_EXTRA_HEIGHT : 0);
  return Math.min(Math.max(availableHeight, MIN_PANEL_HEIGHT), MAX_PANEL_HEIGHT) - 2 * spacing.card;
}

export const panelStyles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
