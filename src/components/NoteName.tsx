import { StyleSheet, Text, View } from 'react-native';
import { describeNote, describeRange } from '../i18n/format';
import { useSettings } from '../model/hooks';
import { spellNote, type NoteRange } from '../music/notes';
import { colors, fonts, OCTAVE_SCALE, radii, useLayout } from '../theme';
import { AppText } from './AppText';
import { Row } from './Row';

const ACCIDENTAL_SCALE = 0.85;
export const NOTE_LINE_HEIGHT_SCALE = 1.15;

/** A large note name with an amber octave digit. At this size it does not scale with the text. */
export function NoteName({ midi, size }: { midi: number; size: number }) {
  const { accidentals } = useSettings();
  const { pitchClass, octave } = spellNote(midi, accidentals);
  const [letter, accidental] = pitchClass;
  return (
    <AppText
      allowFontScaling={false}
      accessibilityLabel={describeNote(midi, accidentals)}
      style={[styles.letter, { fontSize: size, lineHeight: size * NOTE_LINE_HEIGHT_SCALE }]}
    >
      {letter}
      <Text style={[styles.accidental, { fontSize: size * ACCIDENTAL_SCALE }]}>{accidental}</Text>
      <Text style={[styles.octave, { fontSize: size * OCTAVE_SCALE }]}>{octave}</Text>
    </AppText>
  );
}

/** The lowest and highest note, as the headline of a card. */
export function RangeHeadline({ range }: { range: NoteRange }) {
  const { accidentals } = useSettings();
  const size = useLayout().isNarrow ? 52 : 60;
  return (
    <Row gap={12} accessible role="img" aria-label={describeRange(range, accidentals)}>
      <NoteName midi={range.lowMidi} size={size} />
      <View style={styles.dash} />
      <NoteName midi={range.highMidi} size={size} />
    </Row>
  );
}

const styles = StyleSheet.create({
  letter: { fontFamily: fonts.black },
  accidental: { fontFamily: fonts.accidental },
  octave: { color: colors.accent },
  dash: {
    width: 26,
    height: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.textSecondary,
  },
});
