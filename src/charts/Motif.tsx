import { Circle, Group } from '@shopify/react-native-skia';
import { colors, useLayout } from '../theme';
import { ChartCanvas } from './ChartCanvas';
import { MarkerDrawing } from './figureDrawings';
import { KeyboardDrawing } from './KeyboardDrawing';
import { layOutKeys } from './keyboardGeometry';
import { AreaDrawing, GridDrawing, LineDrawing } from './lineDrawings';
import { buildAreaPath, buildCurvePoints, buildLinePath, type Size } from './paths';

const MARGIN = 12;
const POINT_COUNT = 120;

/** A rising glide with vibrato near its top. */
function buildGlidePoints({ width, height }: Size) {
  return buildCurvePoints(POINT_COUNT, fraction => {
    const rise = (1 - Math.cos(Math.PI * fraction)) / 2;
    const vibrato = 0.035 * fraction ** 3 * Math.sin(fraction * 24 * Math.PI);
    return {
      x: MARGIN + fraction * (width - 2 * MARGIN),
      y: height - MARGIN - (rise + vibrato) * (height - 2 * MARGIN),
    };
  });
}

function getGridMarks(height: number) {
  return [MARGIN, height / 2, height - MARGIN].map(y => ({ y }));
}

function TraceMotif(size: Size) {
  const points = buildGlidePoints(size);
  const [start, end] = [points[0], points[POINT_COUNT - 1]];
  return (
    <>
      <GridDrawing marks={getGridMarks(size.height)} left={0} right={size.width} />
      <AreaDrawing path={buildAreaPath(points, size.height)} height={size.height} />
      <LineDrawing path={buildLinePath(points)} strokeWidth={3} />
      <Circle cx={start.x} cy={start.y} r={5} color={colors.text} />
      <MarkerDrawing cx={end.x} cy={end.y} radius={9} />
    </>
  );
}

function BrokenTraceMotif(size: Size) {
  const points = buildGlidePoints(size);
  const drawnPoints = points.slice(0, POINT_COUNT / 2);
  const end = drawnPoints[drawnPoints.length - 1];
  const missingPoints = points.filter((_, index) => index > POINT_COUNT / 2 && index % 5 === 0);
  return (
    <>
      <GridDrawing marks={getGridMarks(size.height)} left={0} right={size.width} />
      <LineDrawing path={buildLinePath(drawnPoints)} strokeWidth={3} />
      {missingPoints.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={2} color={colors.outline} />
      ))}
      <Circle cx={end.x} cy={end.y} r={7} color={colors.danger} />
    </>
  );
}

function NoiseMotif({ width, height }: Size) {
  const points = buildCurvePoints(POINT_COUNT, fraction => {
    const envelope = Math.sin(Math.PI * fraction) * (0.65 + 0.35 * Math.sin(fraction * 23));
    const sample = (Math.sin(fraction * 187) + Math.sin(fraction * 311)) / 2;
    return { x: 2 + fraction * (width - 4), y: (height / 2) * (1 + 0.95 * envelope * sample) };
  });
  return (
    <>
      <GridDrawing marks={getGridMarks(height)} left={0} right={width} />
      <LineDrawing path={buildLinePath(points)} color={colors.warning} strokeWidth={2} />
    </>
  );
}

function KeyboardMotif({ width, height }: Size) {
  const keys = layOutKeys({ lowMidi: 48, highMidi: 76 }, { width, height: height - MARGIN });
  return (
    <Group transform={[{ translateY: MARGIN / 2 }]}>
      <KeyboardDrawing
        keys={keys}
        bands={[
          { range: { lowMidi: 53, highMidi: 71 }, tone: 'range' },
          { range: { lowMidi: 59, highMidi: 65 }, tone: 'accent' },
        ]}
      />
    </Group>
  );
}

const MOTIFS = {
  trace: TraceMotif,
  brokenTrace: BrokenTraceMotif,
  noise: NoiseMotif,
  keyboard: KeyboardMotif,
};

export type MotifName = keyof typeof MOTIFS;

/** The decorative drawing of an empty or failed state. */
export function Motif({ name, width }: { name: MotifName; width: number }) {
  const Drawing = MOTIFS[name];
  const { isShort, isTall } = useLayout();
  const height = isShort ? 72 : Math.min(width / 2.6, isTall ? 240 : 120);
  return (
    <ChartCanvas width={width} height={height}>
      <Drawing width={width} height={height} />
    </ChartCanvas>
  );
}
