import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { AXIS_GUTTER, VerticalAxisLabels } from '../../charts/AxisLabels';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { AreaDrawing, GridDrawing, LineDrawing } from '../../charts/lineDrawings';
import { buildAreaPath, buildLinePath, joinPaths, type Size } from '../../charts/paths';
import { createPitchAxis, type PitchAxis } from '../../charts/pitchAxis';
import { intakeText } from '../../i18n/take';
import { useLiveReading } from '../../model/hooks';
import type { NoteRange } from '../../music/notes';
import type { LiveReadings } from '../../take/liveReadings';
import { getMarkerOpacity, GlowingMarker } from './GlowingMarker';
import { useLiveValue } from './useLiveValue';

/** The trace scrolls once it is this long. */
const VISIBLE_DURATION_S = 7;
const MARKER_RADIUS = 10;
/** The axis changes in steps of this size, so that it does not move with every note. */
const AXIS_STEP_SEMITONES = 4;
const DEFAULT_AXIS_RANGE: NoteRange = { lowMidi: 48, highMidi: 64 };

function getAxisRange({ heldRange, midi }: LiveReadings): NoteRange {
  const range = heldRange ?? (midi === null ? null : { lowMidi: midi, highMidi: midi });
  if (!range) {
    return DEFAULT_AXIS_RANGE;
  }
  return {
    lowMidi: Math.floor(range.lowMidi / AXIS_STEP_SEMITONES) * AXIS_STEP_SEMITONES,
    highMidi: Math.ceil(range.highMidi / AXIS_STEP_SEMITONES) * AXIS_STEP_SEMITONES,
  };
}

function layOutTrace({ runs, elapsedS, midi }: LiveReadings, axis: PitchAxis, size: Size) {
  const startS = Math.max(0, elapsedS - VISIBLE_DURATION_S);
  const widthPerSecond = (size.width - AXIS_GUTTER - 2.5 * MARKER_RADIUS) / VISIBLE_DURATION_S;
  const getX = (timeS: number) => AXIS_GUTTER + (timeS - startS) * widthPerSecond;
  const lines = runs
    .map(run =>
      run
        .filter(point => point.timeS >= startS)
        .map(point => ({ x: getX(point.timeS), y: axis.getY(point.midi) })),
    )
    .filter(points => points.length > 1);
  return {
    line: joinPaths(lines.map(buildLinePath)),
    area: joinPaths(lines.map(points => buildAreaPath(points, size.height))),
    markerX: getX(elapsedS),
    markerY: axis.getY(midi ?? 0),
  };
}

export function LiveTrace({ width, height }: Size) {
  const axisRange = useLiveReading(useShallow(getAxisRange));
  const axis = useMemo(() => createPitchAxis(axisRange, height), [axisRange, height]);
  const trace = useLiveValue(
    useCallback(
      (readings: LiveReadings) => layOutTrace(readings, axis, { width, height }),
      [axis, width, height],
    ),
  );
  const line = useDerivedValue(() => trace.get().line);
  const area = useDerivedValue(() => trace.get().area);
  const markerX = useDerivedValue(() => trace.get().markerX);
  const markerY = useDerivedValue(() => trace.get().markerY);
  const opacity = useLiveValue(getMarkerOpacity);

  return (
    <View accessible role="img" aria-label={intakeText.traceLabel}>
      <ChartCanvas width={width} height={height}>
        <GridDrawing marks={axis.marks} left={AXIS_GUTTER} right={width} />
        <AreaDrawing path={area} height={height} />
        <LineDrawing path={line} />
        <GlowingMarker cx={markerX} cy={markerY} radius={MARKER_RADIUS} opacity={opacity} />
      </ChartCanvas>
      <VerticalAxisLabels marks={axis.marks} />
    </View>
  );
}
