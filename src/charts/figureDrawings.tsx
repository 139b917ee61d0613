import {
  Circle,
  LinearGradient,
  Path,
  RoundedRect,
  type AnimatedProp,
} from '@shopify/react-native-skia';
import { BRIGHT_ABOVE_HZ, DARK_BELOW_HZ } from '../analysis/timbre';
import { colors, timbreGradient } from '../theme';
import { buildCurvePoints, buildLinePath, clampFraction, createScale, type Size } from './paths';

/** A gauge is empty at this deviation: half a semitone is as far as a pitch can be from a note. */
const GAUGE_EMPTY_CENTS = 50;
const GAUGE_MIN_FILL = 0.02;
const GAUGE_STROKE_RATIO = 0.095;

/** The filled fraction of a gauge. A smaller deviation fills more. */
export function getGaugeFill(deviationCents: number): number {
  return Math.max(GAUGE_MIN_FILL, 1 - deviationCents / GAUGE_EMPTY_CENTS);
}

export function getGaugeHeight(width: number): number {
  return (width * (1 + GAUGE_STROKE_RATIO)) / 2;
}

/** A half-circle gauge. With a null `fill` only its track is drawn. */
export function GaugeDrawing({
  width,
  fill,
}: {
  width: number;
  fill: AnimatedProp<number> | null;
}) {
  const strokeWidth = width * GAUGE_STROKE_RATIO;
  const radius = (width - strokeWidth) / 2;
  const arc = `M${strokeWidth / 2} ${width / 2}a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
  const stroke = { path: arc, style: 'stroke', strokeCap: 'round', strokeWidth } as const;
  return (
    <>
      <Path {...stroke} color={colors.divider} />
      {fill !== null && <Path {...stroke} color={colors.accent} end={fill} />}
    </>
  );
}

/** A dot with a light rim, which marks a value on a track or a trace. */
export function MarkerDrawing(props: {
  cx: AnimatedProp<number>;
  cy: AnimatedProp<number>;
  radius: number;
}) {
  return (
    <>
      <Circle cx={props.cx} cy={props.cy} r={props.radius} color={colors.text} />
      <Circle cx={props.cx} cy={props.cy} r={props.radius * 0.75} color={colors.accent} />
    </>
  );
}

/** A dark-to-bright track on which each timbre label takes a third. */
export function TimbreDrawing({ width, height, centroidHz }: Size & { centroidHz: number | null }) {
  const radius = height / 2;
  const trackHeight = height * 0.4;
  const track = { x: 0, y: radius - trackHeight / 2, width, height: trackHeight, r: trackHeight };
  if (centroidHz === null) {
    return <RoundedRect {...track} color={colors.divider} />;
  }
  const getFraction = createScale([DARK_BELOW_HZ, BRIGHT_ABOVE_HZ], [1 / 3, 2 / 3]);
  const markerX = radius + clampFraction(getFraction(centroidHz)) * (width - 2 * radius);
  return (
    <>
      <RoundedRect {...track}>
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: width, y: 0 }} colors={timbreGradient} />
      </RoundedRect>
      <MarkerDrawing cx={markerX} cy={radius} radius={radius} />
    </>
  );
}

/** The extent at which the vibrato wave takes the full height. */
const FULL_HEIGHT_EXTENT_CENTS = 60;

interface VibratoDrawingProps extends Size {
  rateHz: number | null;
  extentCents: number | null;
}

/** One second of the vibrato, or a flat line when there is none. */
export function VibratoDrawing({ width, height, rateHz, extentCents }: VibratoDrawingProps) {
  const strokeWidth = height / 8;
  const amplitude =
    clampFraction((extentCents ?? 0) / FULL_HEIGHT_EXTENT_CENTS) * ((height - strokeWidth) / 2);
  const points = buildCurvePoints(160, timeS => ({
    x: strokeWidth + timeS * (width - 2 * strokeWidth),
    y: height / 2 + amplitude * Math.sin(2 * Math.PI * (rateHz ?? 0) * timeS),
  }));
  return (
    <Path
      path={buildLinePath(points)}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
      color={rateHz === null ? colors.outline : colors.accent}
    />
  );
}
