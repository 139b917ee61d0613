import { Group, LinearGradient, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { Point, Size } from '../../charts/paths';
import type { Accidentals } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';
import { colors, radii, sizes } from '../../theme';
import type { Typeset } from './typesetter';

/** The card is laid out in points, so that the theme's type sizes apply, and scaled to pixels. */
export const CARD_SIZE: Size = { width: 540, height: 675 };
export const CARD_MARGIN = 32;
export const CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;
export const PANEL_PADDING = 22;

export interface CardContent {
  intake: IntakeDraft;
  accidentals: Accidentals;
}

export interface CardContext extends CardContent {
  typeset: Typeset;
}

export type Frame = Point & Size;

/** Moves the origin of `children` to `x`, `y`. */
export function Translation({ x, y, children }: Point & { children: ReactNode }) {
  return <Group transform={[{ translateX: x }, { translateY: y }]}>{children}</Group>;
}

/** The Skia counterpart of Card. The origin of `children` is its top left corner. */
export function PanelDrawing({ frame, children }: { frame: Frame; children: ReactNode }) {
  const shape = { ...frame, x: 0, y: 0, r: radii.card };
  return (
    <Translation x={frame.x} y={frame.y}>
      <RoundedRect {...shape} color={colors.card} />
      <RoundedRect {...shape} style="stroke" strokeWidth={sizes.border}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: radii.card }}
          colors={[colors.cardTopBorder, colors.cardBorder]}
        />
      </RoundedRect>
      {children}
    </Translation>
  );
}
