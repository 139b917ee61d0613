import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { compareText, formatColumnHeadings, spellOutUnits } from '../../i18n/compare';
import { MISSING_FIGURE } from '../../i18n/format';
import { useNow, useSettings } from '../../model/hooks';
import { spacing, useLayout, type ColorName } from '../../theme';
import type { Comparison } from './comparison';
import { createComparisonRows, type Cell, type Change, type ComparisonRow } from './comparisonRows';
import { SIDE_COLORS } from './RangeComparisonCard';

/** The width, at the default text size, that four columns need. */
const MIN_FOUR_COLUMN_WIDTH = 280;

const TREND_COLORS: Record<Change['trend'], ColorName> = {
  better: 'success',
  changed: 'text',
  same: 'textSecondary',
};

function describeCell(cell: Cell | null): string {
  return cell ? [cell.value, cell.detail].filter(Boolean).join(', ') : compareText.notMeasured;
}

function describeRow({ label, earlier, later, change }: ComparisonRow): string {
  const sentences = [
    label,
    `${compareText.earlier}: ${describeCell(earlier)}`,
    `${compareText.later}: ${describeCell(later)}`,
    typeof change === 'string' ? change : `${compareText.change}: ${describeCell(change)}`,
  ];
  return spellOutUnits(sentences.join('. '));
}

interface CellViewProps {
  cell: Cell | null;
  color?: ColorName;
  align?: 'left' | 'right';
  style: ViewProps['style'];
}

function CellView({ cell, color = 'text', align, style }: CellViewProps) {
  return (
    <View style={style}>
      <AppText variant="label" color={cell ? color : 'textSecondary'} align={align}>
        {cell?.value ?? MISSING_FIGURE}
      </AppText>
      {cell?.detail !== undefined && (
        <AppText variant="detail" color="textSecondary" align={align}>
          {cell.detail}
        </AppText>
      )}
    </View>
  );
}

function FourColumnRow({ label, earlier, later, change }: ComparisonRow) {
  return (
    <Row gap={spacing.tight} style={styles.topAligned}>
      <AppText variant="detail" color="textSecondary" style={styles.labelColumn}>
        {label}
      </AppText>
      <CellView cell={earlier} style={styles.valueColumn} />
      <CellView cell={later} style={styles.valueColumn} />
      {typeof change === 'string' ? (
        <AppText variant="detail" color="textSecondary" align="right" style={styles.changeColumn}>
          {change}
        </AppText>
      ) : (
        <CellView
          cell={change}
          color={TREND_COLORS[change.trend]}
          align="right"
          style={styles.changeColumn}
        />
      )}
    </Row>
  );
}

/** For a narrow screen or large text: the label and the change, over the two values. */
function StackedRow({ label, earlier, later, change }: ComparisonRow) {
  return (
    <>
      <Row isSpread isWrapping style={styles.stackedHeading}>
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        {typeof change === 'string' ? (
          <AppText variant="detail" color="textSecondary">
            {change}
          </AppText>
        ) : (
          <AppText variant="label" color={TREND_COLORS[change.trend]}>
            {describeCell(change)}
          </AppText>
        )}
      </Row>
      <Row style={styles.topAligned}>
        <CellView cell={earlier} color={SIDE_COLORS.earlier} style={styles.valueColumn} />
        <CellView cell={later} color={SIDE_COLORS.later} align="right" style={styles.valueColumn} />
      </Row>
    </>
  );
}

function HeadingRow({ earlier, later, isStacked }: Comparison & { isStacked: boolean }) {
  const headings = formatColumnHeadings(earlier.createdAt, later.createdAt, useNow());
  return (
    <Row aria-hidden gap={spacing.tight} style={styles.headings}>
      {!isStacked && <View style={styles.labelColumn} />}
      <AppText variant="overline" color={SIDE_COLORS.earlier} style={styles.valueColumn}>
        {headings[0]}
      </AppText>
      <AppText
        variant="overline"
        color={SIDE_COLORS.later}
        align={isStacked ? 'right' : 'left'}
        style={styles.valueColumn}
      >
        {headings[1]}
      </AppText>
      {!isStacked && (
        <AppText variant="overline" color="textSecondary" align="right" style={styles.changeColumn}>
          {compareText.change}
        </AppText>
      )}
    </Row>
  );
}

export function ComparisonTable(comparison: Comparison) {
  const rows = createComparisonRows(comparison, useSettings().accidentals);
  const { fontScale } = useWindowDimensions();
  const isStacked = useLayout().cardContentWidth < MIN_FOUR_COLUMN_WIDTH * fontScale;
  return (
    <Card style={styles.table}>
      <HeadingRow {...comparison} isStacked={isStacked} />
      {rows.map(row => (
        <Fragment key={row.label}>
          <Divider />
          <View accessible role="group" aria-label={describeRow(row)} style={styles.row}>
            {isStacked ? <StackedRow {...row} /> : <FourColumnRow {...row} />}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingBottom: spacing.chip },
  headings: { alignItems: 'flex-end', paddingBottom: 10 },
  row: { gap: spacing.tight, paddingVertical: 10 },
  topAligned: { alignItems: 'flex-start' },
  stackedHeading: { rowGap: 0 },
  labelColumn: { flex: 0.92 },
  valueColumn: { flex: 1 },
  changeColumn: { flex: 1.15 },
});
