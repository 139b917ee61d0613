import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AXIS_GUTTER } from '../../charts/AxisLabels';
import { layOutHistory, METRIC_FIGURES, type HistoryMetric } from '../../charts/historyGeometry';
import { FIGURE_COLORS, HistoryPlot } from '../../charts/historyPlot';
import { createHistoryPoints, type HistoryPoint } from '../../charts/historyPoints';
import { AppText } from '../../components/AppText';
import { Card, Tile } from '../../components/Card';
import { LegendItem } from '../../components/LegendItem';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  describeChart,
  describePointFigures,
  formatFigure,
  formatPointTime,
  getChartHint,
  historyText,
} from '../../i18n/history';
import { useNow, useSettings } from '../../model/hooks';
import type { Intake } from '../../records/types';
import { COMPACT_MAX_FONT_SCALE, spacing, useLayout } from '../../theme';
import { ChartScrubber } from './ChartScrubber';

const METRIC_OPTIONS = (['range', 'accuracy'] as const).map(value => ({
  value,
  label: historyText.metrics[value],
}));
const MIN_PLOT_HEIGHT = 150;
const SHORT_PLOT_HEIGHT = 112;
const PLOT_ASPECT_RATIO = 2.8;
/** The width, at the default text size, that two figures need side by side. */
const READOUT_LINE_WIDTH = 235;

/** The legend, with the values of `point`. Its height is constant, so the plot stays in position. */
function PointReadout(props: { point: HistoryPoint; metric: HistoryMetric; time: string }) {
  const { accidentals } = useSettings();
  const { fontScale } = useWindowDimensions();
  const fitsOneLine = useLayout().cardContentWidth >= READOUT_LINE_WIDTH * fontScale;
  return (
    <View aria-hidden style={styles.readout}>
      <AppText
        variant="overline"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {props.time}
      </AppText>
      <View style={fitsOneLine && styles.figureRow}>
        {METRIC_FIGURES[props.metric].map(figure => (
          <Row key={figure} gap={6}>
            <LegendItem color={FIGURE_COLORS[figure]} label={historyText.legends[figure]} />
            <AppText variant="title" isTabular style={styles.value}>
              {formatFigure(figure, props.point[figure], accidentals)}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

function TrendChart({ points, metric }: { points: HistoryPoint[]; metric: HistoryMetric }) {
  const { accidentals } = useSettings();
  const { cardContentWidth, isShort } = useLayout();
  const nowMs = useNow();
  const [touchedPoint, setTouchedPoint] = useState<HistoryPoint>();
  const width = cardContentWidth - AXIS_GUTTER;
  const height = isShort ? SHORT_PLOT_HEIGHT : Math.max(MIN_PLOT_HEIGHT, width / PLOT_ASPECT_RATIO);
  const geometry = useMemo(
    () => layOutHistory(points, metric, { width, height }),
    [points, metric, width, height],
  );

  if (!geometry) {
    return (
      <Tile style={[styles.placeholder, { minHeight: height }]}>
        <AppText color="textSecondary" align="center">
          {historyText.noValues[metric]}
        </AppText>
      </Tile>
    );
  }
  // New intakes or a new filter replace the points, which returns the marker to the latest one.
  const touchedIndex = touchedPoint ? points.indexOf(touchedPoint) : -1;
  const index = touchedIndex === -1 ? points.length - 1 : touchedIndex;
  const point = points[index];
  const time = formatPointTime(point, nowMs);
  return (
    <View style={styles.chart}>
      <PointReadout point={point} metric={metric} time={time} />
      <ChartScrubber
        label={describeChart(points, metric, accidentals)}
        valueText={`${time}. ${describePointFigures(point, metric, accidentals)}`}
        pointXs={geometry.pointXs}
        index={index}
        onChange={newIndex => setTouchedPoint(points[newIndex])}
      >
        <HistoryPlot
          points={points}
          geometry={geometry}
          size={{ width, height }}
          markedIndex={index}
        />
      </ChartScrubber>
      <AppText variant="detail" color="textSecondary">
        {getChartHint(points, metric)}
      </AppText>
    </View>
  );
}

/** The range or the accuracy of `intakes` over time. `intakes` must not be empty. */
export function TrendCard({ intakes }: { intakes: Intake[] }) {
  const { a4Hz } = useSettings();
  const [metric, setMetric] = useState<HistoryMetric>('range');
  const points = useMemo(() => createHistoryPoints(intakes, a4Hz), [intakes, a4Hz]);
  return (
    <Card>
      <SegmentedControl<HistoryMetric>
        label={historyText.chartPicker}
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <TrendChart points={points} metric={metric} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.chip },
  readout: { gap: spacing.tight, paddingTop: 2 },
  figureRow: { flexDirection: 'row', gap: spacing.gap },
  value: { minWidth: 38 },
  placeholder: { justifyContent: 'center' },
});
