import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from './metrics';

const MAX_CONTENT_WIDTH = 640;
const NARROW_BELOW_WIDTH = 360;
const SHORT_BELOW_HEIGHT = 700;
const TALL_ABOVE_HEIGHT = 1000;
const LARGE_TEXT_ABOVE_SCALE = 1.3;

export const CARD_INSET = 2 * (spacing.card + sizes.border);

export interface Layout {
  /** The width of the centred column that holds a screen's content. */
  contentWidth: number;
  /** The width inside a Card that spans the column. */
  cardContentWidth: number;
  isNarrow: boolean;
  isShort: boolean;
  isTall: boolean;
  /** When true, stack what would otherwise sit side by side. */
  isLargeText: boolean;
}

function getLayout(window: { width: number; height: number; fontScale: number }): Layout {
  const isNarrow = window.width < NARROW_BELOW_WIDTH;
  const screenPadding = isNarrow ? spacing.gap : spacing.screen;
  const contentWidth = Math.min(window.width - 2 * screenPadding, MAX_CONTENT_WIDTH);
  return {
    contentWidth,
    cardContentWidth: contentWidth - CARD_INSET,
    isNarrow,
    isShort: window.height < SHORT_BELOW_HEIGHT,
    isTall: window.height > TALL_ABOVE_HEIGHT,
    isLargeText: window.fontScale > LARGE_TEXT_ABOVE_SCALE,
  };
}

export function useLayout(): Layout {
  return getLayout(useWindowDimensions());
}
