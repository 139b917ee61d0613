import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layOutKeys } from '../../charts/keyboardGeometry';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Row, RowFill } from '../../components/Row';
import { songFormText } from '../../i18n/songForm';
import { useSettings } from '../../model/hooks';
import { SEMITONES_PER_OCTAVE } from '../../music/notes';
import { MELODY_NOTE_LIMITS } from '../../music/parseNote';
import { spacing, useLayout } from '../../theme';
import { PianoKeyButton, type PianoKeyState } from './PianoKeyButton';

/** Seven white keys, each wider than a touch target. */
const OCTAVE_WIDTH = 7 * 52;
const OCTAVE_COUNT =
  (MELODY_NOTE_LIMITS.highMidi - MELODY_NOTE_LIMITS.lowMidi) / SEMITONES_PER_OCTAVE;
const PIANO_SIZE = { width: (OCTAVE_COUNT + 1 / 7) * OCTAVE_WIDTH, height: 132 };
const KEYS = layOutKeys(MELODY_NOTE_LIMITS, PIANO_SIZE);
const MIDDLE_C_MIDI = 60;

interface PianoInputProps {
  lowMidi: number | null;
  highMidi: number | null;
  /** The value of the field that a press sets. The piano scrolls to it. */
  selectedMidi: number | null;
  onPress(midi: number): void;
}

function getKeyState(midi: number, lowMidi: number | null, highMidi: number | null): PianoKeyState {
  if (midi === lowMidi || midi === highMidi) {
    return 'end';
  }
  const isInside = lowMidi !== null && highMidi !== null && midi > lowMidi && midi < highMidi;
  return isInside ? 'inside' : 'outside';
}

function getCaption(lowMidi: number | null, highMidi: number | null): string {
  return lowMidi !== null && highMidi !== null && lowMidi <= highMidi
    ? songFormText.melodySpan(highMidi - lowMidi)
    : songFormText.pianoHint;
}

/** A scrolling piano keyboard inside a Card, with the melody's notes marked. */
export function PianoInput({ lowMidi, highMidi, selectedMidi, onPress }: PianoInputProps) {
  const { accidentals } = useSettings();
  const visibleWidth = useLayout().cardContentWidth;
  const isAnimated = !useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const scrollX = useRef(0);

  const scrollTo = useCallback(
    (x: number, animated: boolean) => {
      const clampedX = Math.max(0, Math.min(x, PIANO_SIZE.width - visibleWidth));
      scrollView.current?.scrollTo({ x: clampedX, animated });
    },
    [visibleWidth],
  );

  /** A key that is at least partly visible stays where it is, under the finger that pressed it. */
  const revealNote = useCallback(
    (midi: number, animated: boolean) => {
      const { x, width } = KEYS[midi - MELODY_NOTE_LIMITS.lowMidi];
      if (x + width <= scrollX.current || x >= scrollX.current + visibleWidth) {
        scrollTo(x + (width - visibleWidth) / 2, animated);
      }
    },
    [scrollTo, visibleWidth],
  );

  useEffect(() => {
    if (selectedMidi !== null) {
      revealNote(selectedMidi, isAnimated);
    }
  }, [selectedMidi, isAnimated, revealNote]);

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollX.current = event.nativeEvent.contentOffset.x;
        }}
        onContentSizeChange={() => revealNote(selectedMidi ?? MIDDLE_C_MIDI, false)}
        style={styles.scrollView}
      >
        <View role="radiogroup" aria-label={songFormText.piano} style={PIANO_SIZE}>
          {KEYS.map(key => (
            <PianoKeyButton
              key={key.midi}
              pianoKey={key}
              state={getKeyState(key.midi, lowMidi, highMidi)}
              isSelected={key.midi === selectedMidi}
              accidentals={accidentals}
              onPress={onPress}
            />
          ))}
        </View>
      </ScrollView>
      <Row style={styles.controls}>
        <IconButton
          icon="chevrons-left"
          label={songFormText.octaveDown}
          onPress={() =>
            scrollTo(scrollX.current - Math.min(OCTAVE_WIDTH, visibleWidth), isAnimated)
          }
        />
        <RowFill>
          <AppText variant="detail" color="textSecondary" align="center">
            {getCaption(lowMidi, highMidi)}
          </AppText>
        </RowFill>
        <IconButton
          icon="chevrons-right"
          label={songFormText.octaveUp}
          onPress={() =>
            scrollTo(scrollX.current + Math.min(OCTAVE_WIDTH, visibleWidth), isAnimated)
          }
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderTopLeftRadius: spacing.chip, borderTopRightRadius: spacing.chip },
  controls: {
    marginHorizontal: -spacing.chip,
    marginTop: spacing.tight,
    marginBottom: -spacing.gap,
  },
});
