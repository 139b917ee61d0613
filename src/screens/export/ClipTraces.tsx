import { Group, RoundedRect } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { STEP_DURATION_S } from '../../analysis/steps';
import type { PitchTrace } from '../../analysis/summaryTypes';
import { HorizontalAxisLabels } from '../../charts/AxisLabels';
import { ChartCanvas } from '../../charts/ChartCanvas';
import { LineDrawing } from '../../charts/lineDrawings';
import { buildLinePath, createScale, joinPaths } from '../../charts/paths';
import { createPitchAxis } from '../../charts/pitchAxis';
import type { Clip } from '../../export/clips';
import { clipSlotText, exportText } from '../../i18n/export';
import { colors, radii, spacing, useLayout } from '../../theme';

const TILE_PADDING = 8;

/** One tile per clip, with the pitch heard in it or a dash for none. All tiles share one pitch axis. */
export function ClipTraces({ clips, trace }: { clips: Clip[]; trace: PitchTrace }) {
  const width = useLayout().cardContentWidth;
  const height = Math.round(width / 4);
  const tileStride = (width + spacing.chip) / clips.length;
  const tileWidth = tileStride - spacing.chip;
  const pitches = clips.flatMap(clip => trace.runs[clip.step].flat().map(point => point.midi));
  if (pitches.length === 0) {
    return null;
  }
  const axis = createPitchAxis(
    { lowMidi: Math.min(...pitches), highMidi: Math.max(...pitches) },
    height - 2 * TILE_PADDING,
  );

  function buildTracePath({ step }: Clip): string {
    const getX = createScale([0, STEP_DURATION_S[step]], [TILE_PADDING, tileWidth - TILE_PADDING]);
    const lines = trace.runs[step].map(run =>
      buildLinePath(
        run.map(point => ({ x: getX(point.timeS), y: TILE_PADDING + axis.getY(point.midi) })),
      ),
    );
    const flatLine = [tileWidth / 3, (2 * tileWidth) / 3].map(x => ({ x, y: height / 2 }));
    return lines.length > 0 ? joinPaths(lines) : buildLinePath(flatLine);
  }

  return (
    <View accessible role="img" aria-label={exportText.tracesLabel}>
      <ChartCanvas width={width} height={height}>
        {clips.map((clip, index) => (
          <Group key={clip.slot} transform={[{ translateX: index * tileStride }]}>
            <RoundedRect
              x={0}
              y={0}
              width={tileWidth}
              height={height}
              r={radii.tile}
              color={colors.tile}
            />
            <LineDrawing
              path={buildTracePath(clip)}
              color={clip.invalidReason ? colors.textSecondary : colors.accent}
            />
          </Group>
        ))}
      </ChartCanvas>
      <HorizontalAxisLabels
        width={width}
        marks={clips.map((clip, index) => ({
          label: clipSlotText[clip.slot].shortName,
          x: index * tileStride + tileWidth / 2,
        }))}
      />
    </View>
  );
}
