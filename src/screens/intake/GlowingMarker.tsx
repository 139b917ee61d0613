import { BlurMask, Circle, Group } from '@shopify/react-native-skia';
import type { ComponentProps } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { MarkerDrawing } from '../../charts/figureDrawings';
import type { LiveReadings } from '../../take/liveReadings';
import { colors } from '../../theme';

export function getMarkerOpacity({ midi }: LiveReadings): number {
  return midi === null ? 0 : 1;
}

type GlowingMarkerProps = ComponentProps<typeof MarkerDrawing> & { opacity: SharedValue<number> };

/** The marker that follows the voice. */
export function GlowingMarker({ opacity, ...marker }: GlowingMarkerProps) {
  return (
    <Group opacity={opacity}>
      <Circle cx={marker.cx} cy={marker.cy} r={marker.radius * 1.3} color={colors.accentBorder}>
        <BlurMask blur={marker.radius * 0.5} style="normal" />
      </Circle>
      <MarkerDrawing {...marker} />
    </Group>
  );
}
