import { StyleSheet, View, type ViewStyle } from 'react-native';
import { getKeyboardSpan } from '../../charts/keyboardGeometry';
import { LegendItem } from '../../components/LegendItem';
import { Row } from '../../components/Row';
import { songsText } from '../../i18n/songs';
import type { NoteRange } from '../../music/notes';
import { colors, radii, spacing, type ColorName } from '../../theme';

interface RangeBarProps {
  range: NoteRange;
  melody: NoteRange;
  color: ColorName;
}

/** Each note has a width, so that a one-note melody is visible. */
function getBandPosition(band: NoteRange, span: NoteRange): ViewStyle {
  const noteWidthPercent = 100 / (span.highMidi - span.lowMidi + 1);
  return {
    left: `${(band.lowMidi - span.lowMidi) * noteWidthPercent}%`,
    width: `${(band.highMidi - band.lowMidi + 1) * noteWidthPercent}%`,
  };
}

/** A melody over the singer's range, on the keyboard strip's axis. The row's text says the same. */
export function RangeBar({ range, melody, color }: RangeBarProps) {
  const span = getKeyboardSpan([range, melody]);
  return (
    <View style={styles.bar}>
      <View style={styles.track} />
      <View style={[styles.range, getBandPosition(range, span)]} />
      <View
        style={[styles.melody, getBandPosition(melody, span), { backgroundColor: colors[color] }]}
      />
    </View>
  );
}

export function RangeBarLegend() {
  return (
    <Row gap={spacing.gap} isWrapping style={styles.legend}>
      <LegendItem color={colors.outline} label={songsText.rangeLegend} />
      <LegendItem color={colors.accent} label={songsText.melodyLegend} />
    </Row>
  );
}

const BAR_HEIGHT = 12;

function createBandStyle(height: number): ViewStyle {
  return {
    position: 'absolute',
    top: (BAR_HEIGHT - height) / 2,
    height,
    borderRadius: radii.capsule,
  };
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT },
  track: { ...createBandStyle(4), width: '100%', backgroundColor: colors.divider },
  range: { ...createBandStyle(BAR_HEIGHT), backgroundColor: colors.outline },
  melody: createBandStyle(6),
  legend: { justifyContent: 'center' },
});
