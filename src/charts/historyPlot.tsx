import { Circle, Group, Path, Rect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Row } from '../components/Row';
import { formatPeriodEnds } from '../i18n/history';
import { useNow } from '../model/hooks';
import { colors, spacing } from '../theme';
import { AXIS_GUTTER, VerticalAxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import type { HistoryGeometry } from './historyGeometry';
import type { HistoryFigure, HistoryPoint } from './historyPoints';
import { GridDrawing, LineDrawing } from './lineDrawings';
import type { Size } from './paths';

export const FIGURE_COLORS: Record<HistoryFigure, string> = {
  highestMidi: colors.accent,
  lowestMidi: colors.secondSeries,
  accuracyCents: colors.accent,
};

const DOT_RADIUS = 3.5;
const MARKER_RADIUS = 7;
const MARKER_RIM_WIDTH = 2;
const AREA_OPACITY = 0.1;

interface HistoryPlotProps {
  points: HistoryPoint[];
  geometry: HistoryGeometry;
  /** The size that `geometry` was laid out for. The axis labels add AXIS_GUTTER to its width. */
  size: Size;
  markedIndex?: number;
}

function MarkersDrawing({ geometry, index }: { geometry: HistoryGeometry; index: number }) {
  return geometry.series.map(({ figure, positions }) => {
    const position = positions[index];
    return (
      position && (
        <Group key={figure}>
          <Circle c={position} r={MARKER_RADIUS} color={colors.text} />
          <Circle c={position} r={MARKER_RADIUS - MARKER_RIM_WIDTH} color={FIGURE_COLORS[figure]} />
        </Group>
      )
    );
  });
}

/** The lines of a history chart with both axes. Its parent gives the text equivalent. */
export function HistoryPlot({ points, geometry, size, markedIndex }: HistoryPlotProps) {
  const dateLabels = formatPeriodEnds(points, useNow());
  return (
    <View aria-hidden style={styles.plot}>
      <ChartCanvas {...size}>
        <GridDrawing marks={geometry.marks} left={0} right={size.width} />
        <Path path={geometry.areaPath} color={colors.accent} opacity={AREA_OPACITY} />
        {markedIndex !== undefined && (
          <Rect
            x={geometry.pointXs[markedIndex] - 0.5}
            y={0}
            width={1}
            height={size.height}
            color={colors.outline}
          />
        )}
        {geometry.series.map(({ figure, linePath, dots }) => (
          <Group key={figure} color={FIGURE_COLORS[figure]}>
            <LineDrawing path={linePath} color={FIGURE_COLORS[figure]} />
            {dots.map(dot => (
              <Circle key={dot.x} c={dot} r={DOT_RADIUS} />
            ))}
          </Group>
        ))}
        {markedIndex !== undefined && <MarkersDrawing geometry={geometry} index={markedIndex} />}
      </ChartCanvas>
      <View style={styles.gutter}>
        <VerticalAxisLabels marks={geometry.marks} />
      </View>
      <Row isSpread style={dateLabels.length === 1 && styles.centered}>
        {dateLabels.map((label, index) => (
          <AppText key={index} variant="axis" color="textSecondary">
            {label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: spacing.tight, paddingLeft: AXIS_GUTTER, pointerEvents: 'none' },
  gutter: { position: 'absolute', left: 0, top: 0, bottom: 0, width: AXIS_GUTTER },
  centered: { justifyContent: 'center' },
});
