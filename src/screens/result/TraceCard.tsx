import { Circle } from '@shopify/react-native-skia';
import { View } from 'react-native';
import {
  getTotalDurationS,
  STEP_DURATION_S,
  SUNG_STEPS,
  type SungStep,
} from '../../analysis/steps';
import type { PitchTrace } from '../../analysis/summaryTypes';
import { AXIS_GUTTER, HorizontalAxisLabels, VerticalAxisLabels } from '../../charts/AxisLabels';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { GridDrawing, LineDrawing } from '../../charts/lineDrawings';
import { buildLinePath, createScale, joinPaths } from '../../charts/paths';
import { createPitchAxis } from '../../charts/pitchAxis';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/LegendItem';
import { describeNote } from '../../i18n/format';
import { resultText } from '../../i18n/result';
import { stepText } from '../../i18n/take';
import { useSettings } from '../../model/hooks';
import { formatNote } from '../../music/notes';
import { colors, useLayout } from '../../theme';

const HEIGHT = 140;
const MARKER_RADIUS = 5;

function getStepStartS(step: SungStep): number {
  return getTotalDurationS(SUNG_STEPS.slice(0, SUNG_STEPS.indexOf(step)));
}

/** The pitch of the whole take. It renders nothing when no pitch was heard. */
export function TraceCard({ trace: { runs, extremes } }: { trace: PitchTrace }) {
  const { accidentals } = useSettings();
  const width = useLayout().cardContentWidth;
  const pitches = SUNG_STEPS.flatMap(step => runs[step].flat().map(point => point.midi));
  if (pitches.length === 0) {
    return null;
  }

  const axis = createPitchAxis(
    { lowMidi: Math.min(...pitches), highMidi: Math.max(...pitches) },
    HEIGHT,
  );
  const scaleTime = createScale([0, getTotalDurationS(SUNG_STEPS)], [AXIS_GUTTER, width - 2]);
  const getX = (step: SungStep, timeS: number) => scaleTime(getStepStartS(step) + timeS);
  const lines = SUNG_STEPS.flatMap(step =>
    runs[step].map(run =>
      buildLinePath(run.map(point => ({ x: getX(step, point.timeS), y: axis.getY(point.midi) }))),
    ),
  );
  const description = extremes
    ? resultText.describeTrace(
        describeNote(extremes.lowest.midi, accidentals),
        describeNote(extremes.highest.midi, accidentals),
      )
    : resultText.describeTraceWithoutRange;

  return (
    <Card>
      <AppText variant="title" role="heading">
        {resultText.traceTitle}
      </AppText>
      <View accessible role="img" aria-label={description}>
        <ChartCanvas width={width} height={HEIGHT}>
          <GridDrawing marks={axis.marks} left={AXIS_GUTTER} right={width} />
          <LineDrawing path={joinPaths(lines)} strokeWidth={2} />
          {Object.entries(extremes ?? {}).map(([name, { step, timeS, midi }]) => (
            <Circle
              key={name}
              cx={getX(step, timeS)}
              cy={axis.getY(midi)}
              r={MARKER_RADIUS}
              color={colors.text}
            />
          ))}
        </ChartCanvas>
        <VerticalAxisLabels marks={axis.marks} />
        <HorizontalAxisLabels
          width={width}
          marks={SUNG_STEPS.map(step => ({
            label: stepText[step].shortName,
            x: getX(step, STEP_DURATION_S[step] / 2),
          }))}
        />
      </View>
      {extremes && (
        <LegendItem
          color={colors.text}
          label={resultText.traceLegend(
            formatNote(extremes.lowest.midi, accidentals),
            formatNote(extremes.highest.midi, accidentals),
          )}
        />
      )}
    </Card>
  );
}
