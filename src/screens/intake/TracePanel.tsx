import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { SungStep } from '../../analysis/steps';
import type { KeyboardBand } from '../../charts/KeyboardDrawing';
import { KeyboardStrip } from '../../charts/KeyboardStrip';
import type { Size } from '../../charts/paths';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { MISSING_FIGURE } from '../../i18n/format';
import { intakeText } from '../../i18n/take';
import { useLiveReading, useSettings } from '../../model/hooks';
import { formatNote, formatNoteRange, roundNoteRange } from '../../music/notes';
import { COMPACT_MAX_FONT_SCALE, useLayout } from '../../theme';
import { getNearestNote, LiveNote } from './LiveNote';
import { LiveTrace } from './LiveTrace';
import { usePanelContentHeight } from './panelLayout';

type TraceStep = Exclude<SungStep, 'vowel'>;

const HEADING_HEIGHT = 52;
/** The keyboard's octave labels and the space above the keyboard. */
const KEYBOARD_MARGIN = 28;

function useHeldRange() {
  return useLiveReading(useShallow(({ heldRange }) => heldRange && roundNoteRange(heldRange)));
}

function NotesSoFar({ step }: { step: TraceStep }) {
  const { accidentals } = useSettings();
  const range = useHeldRange();
  const notesByStep = range && {
    glideUp: formatNote(range.highMidi, accidentals),
    glideDown: formatNote(range.lowMidi, accidentals),
    phrase: formatNoteRange(range, accidentals),
  };
  return (
    <View accessible style={styles.soFar}>
      <AppText
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {intakeText.soFar[step]}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {notesByStep?.[step] ?? MISSING_FIGURE}
      </AppText>
    </View>
  );
}

function LiveKeyboard(size: Size) {
  const range = useHeldRange();
  const midi = useLiveReading(getNearestNote);
  const bands: KeyboardBand[] = [];
  if (range) {
    bands.push({ range, tone: 'accent' });
  }
  if (midi !== null) {
    bands.push({ range: { lowMidi: midi, highMidi: midi }, tone: 'current' });
  }
  return <KeyboardStrip bands={bands} {...size} />;
}

export function TracePanel({ step }: { step: TraceStep }) {
  const { cardContentWidth, isShort } = useLayout();
  const height = usePanelContentHeight();
  const keyboardHeight = isShort ? 28 : Math.max(42, cardContentWidth / 8);
  const traceHeight = height - HEADING_HEIGHT - keyboardHeight - KEYBOARD_MARGIN;
  return (
    <Card>
      <View style={[styles.content, { height }]}>
        <Row isSpread style={styles.heading}>
          <LiveNote size={44} />
          <NotesSoFar step={step} />
        </Row>
        <LiveTrace width={cardContentWidth} height={traceHeight} />
        <LiveKeyboard width={cardContentWidth} height={keyboardHeight} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between' },
  heading: { height: HEADING_HEIGHT },
  soFar: { alignItems: 'flex-end' },
});
