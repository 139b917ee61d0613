import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { compareText, formatColumnHeadings, spellOutUnits } from '../../i18n/compare';
import { MISSING_FIGURE } from '../../i18n/format';
import { useNow, useSettings } from '../../model/hooks';
import { colors, radii, spacing, useLayout, type ColorName } from '../../theme';
import type { Comparison } from './comparison';
import { createComparisonRows, type Cell, type Change, type ComparisonRow } from './comparisonRows';
import { SIDE_COLORS } from './RangeComparisonCard';

/** The width that a column needs at the default text size. */
const MIN_COLUMN_WIDTH = 70;

/** With room for three columns the label gets its own line, and with two the change does too. */
interface TableLayout {
  hasLabelColumn: boolean;
  hasChangeColumn: boolean;
}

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

function ChangeView({ change, isColumn }: Pick<ComparisonRow, 'change'> & { isColumn: boolean }) {
  const align = isColumn ? 'right' : 'left';
  const style = isColumn ? styles.changeColumn : styles.changeLine;
  if (typeof change === 'string') {
    return (
      <View style={style}>
        <AppText variant="detail" color="textSecondary" align={align}>
          {change}
        </AppText>
      </View>
    );
  }
  return <CellView cell={change} color={TREND_COLORS[change.trend]} align={align} style={style} />;
}

function FigureRow({ row, hasLabelColumn, hasChangeColumn }: TableLayout & { row: ComparisonRow }) {
  const label = (
    <AppText
      variant={hasLabelColumn ? 'detail' : 'overline'}
      color="textSecondary"
      style={hasLabelColumn && styles.labelColumn}
    >
      {row.label}
    </AppText>
  );
  const change = <ChangeView change={row.change} isColumn={hasChangeColumn} />;
  return (
    <View accessible role="group" aria-label={describeRow(row)} style={styles.row}>
      {!hasLabelColumn && label}
      <Row gap={spacing.tight} style={styles.cells}>
        {hasLabelColumn && label}
        <CellView cell={row.earlier} style={styles.valueColumn} />
        <CellView cell={row.later} style={styles.valueColumn} />
        {hasChangeColumn && change}
      </Row>
      {!hasChangeColumn && change}
    </View>
  );
}

function HeadingRow({ earlier, later, hasLabelColumn, hasChangeColumn }: Comparison & TableLayout) {
  const headings = formatColumnHeadings(earlier.createdAt, later.createdAt, useNow());
  return (
    <Row aria-hidden gap={spacing.tight} style={styles.headings}>
      {hasLabelColumn && <View style={styles.labelColumn} />}
      <AppText variant="overline" color={SIDE_COLORS.earlier} style={styles.valueColumn}>
        {headings[0]}
      </AppText>
      <AppText variant="overline" color={SIDE_COLORS.later} style={styles.valueColumn}>
        {headings[1]}
      </AppText>
      {hasChangeColumn && (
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
  const columnCount = useLayout().cardContentWidth / (MIN_COLUMN_WIDTH * fontScale);
  const layout = { hasLabelColumn: columnCount >= 4, hasChangeColumn: columnCount >= 3 };
  return (
    <Card style={styles.table}>
      <HeadingRow {...comparison} {...layout} />
      <Divider />
      {rows.map(row => (
        <Fragment key={row.label}>
          <FigureRow row={row} {...layout} />
          <Divider />
        </Fragment>
      ))}
      <AppText variant="detail" color="textSecondary" style={styles.note}>
        {compareText.unitNote}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0 },
  headings: { alignItems: 'flex-end', paddingBottom: 10 },
  row: { gap: spacing.tight, paddingVertical: 10 },
  cells: { alignItems: 'flex-start' },
  labelColumn: { flex: 0.92 },
  valueColumn: { flex: 1 },
  changeColumn: { flex: 1.15 },
  changeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.chip,
    marginTop: spacing.tight,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.chip,
    borderRadius: radii.small,
    backgroundColor: colors.tile,
  },
  note: { paddingTop: spacing.gap },
});
