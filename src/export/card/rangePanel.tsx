import { RoundedRect } from '@shopify/react-native-skia';
import { getIntakeBands, KeyboardDrawing } from '../../charts/KeyboardDrawing';
import { getKeyboardSpan, getOctaveMarks, layOutKeys } from '../../charts/keyboardGeometry';
import { describeMissingKey } from '../../i18n/figures';
import { formatKeyName, MISSING_FIGURE } from '../../i18n/format';
import { resultText, voiceTypeText } from '../../i18n/result';
import { shareCardText } from '../../i18n/shareCard';
import { formatNoteRange, spellNote, type NoteRange } from '../../music/notes';
import { findClosestVoiceType } from '../../music/voiceTypes';
import { getRange, getTessitura } from '../../records/figures';
import { colors, keyColors, OCTAVE_SCALE, spacing } from '../../theme';
import {
  CONTENT_WIDTH,
  PANEL_PADDING,
  PanelDrawing,
  Translation,
  type CardContext,
  type Frame,
} from './cardLayout';
import { TextDrawing, type TextLine } from './typesetter';

const INNER_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;
const BASELINES = { overline: 32, headline: 93, legend: 235 };
const KEYBOARD = { y: 113, width: INNER_WIDTH, height: 78 };
const NOTE_SIZE = 60;
const ACCIDENTAL_SIZE = 40;
const DASH = { width: 24, height: 5, margin: 10, y: BASELINES.headline - 24 };
const SWATCH = { size: 10, margin: 6 };

function typesetNote({ typeset, accidentals }: CardContext, midi: number): TextLine {
  const { pitchClass, octave } = spellNote(midi, accidentals);
  return typeset(
    { text: pitchClass[0], variant: 'headline', fontSize: NOTE_SIZE },
    { text: pitchClass.slice(1), variant: 'headline', fontSize: ACCIDENTAL_SIZE },
    { text: `${octave}`, variant: 'headline', fontSize: NOTE_SIZE * OCTAVE_SCALE, color: 'accent' },
  );
}

function drawNotes(context: CardContext, range: NoteRange) {
  const lowNote = typesetNote(context, range.lowMidi);
  const highNote = typesetNote(context, range.highMidi);
  const dashX = lowNote.width + DASH.margin;
  return (
    <>
      <TextDrawing line={lowNote} x={0} baselineY={BASELINES.headline} />
      <RoundedRect
        x={dashX}
        y={DASH.y}
        width={DASH.width}
        height={DASH.height}
        r={DASH.height / 2}
        color={colors.textSecondary}
      />
      <TextDrawing
        line={highNote}
        x={dashX + DASH.width + DASH.margin}
        baselineY={BASELINES.headline}
      />
    </>
  );
}

/** Stands for a headline that was not measured: `value` above its reason. */
function drawMissing(
  { typeset }: CardContext,
  { value, reason, align }: { value: string; reason: string; align: 'left' | 'right' },
) {
  const position = { x: align === 'left' ? 0 : INNER_WIDTH, align };
  return (
    <>
      <TextDrawing
        {...position}
        line={typeset({ text: value, variant: 'headline', color: 'textSecondary' })}
        baselineY={BASELINES.headline - 24}
      />
      <TextDrawing
        {...position}
        line={typeset({ text: reason, variant: 'detail', color: 'textSecondary' })}
        baselineY={BASELINES.headline}
      />
    </>
  );
}

function drawRange(context: CardContext) {
  const range = getRange(context.intake);
  const heading = shareCardText.rangeHeading(context.intake.rangeSemitones);
  return (
    <>
      <TextDrawing
        line={context.typeset({ text: heading, variant: 'overline', color: 'textSecondary' })}
        x={0}
        baselineY={BASELINES.overline}
      />
      {range
        ? drawNotes(context, range)
        : drawMissing(context, {
            value: resultText.notMeasured,
            reason: resultText.needsGlides,
            align: 'left',
          })}
    </>
  );
}

function drawKeyName({ intake, accidentals, typeset }: CardContext, keyName: string) {
  const range = getRange(intake);
  const voiceType = range && voiceTypeText[findClosestVoiceType(range, getTessitura(intake))];
  const text = formatKeyName(keyName, accidentals);
  return (
    <>
      <TextDrawing
        line={typeset({ text, variant: 'headline', fontSize: 32, color: 'accent' })}
        x={INNER_WIDTH}
        baselineY={BASELINES.headline - 24}
        align="right"
      />
      {voiceType && (
        <TextDrawing
          line={typeset(
            { text: `${resultText.closestTo} `, variant: 'detail', color: 'textSecondary' },
            { text: voiceType, variant: 'label', fontSize: 13 },
          )}
          x={INNER_WIDTH}
          baselineY={BASELINES.headline}
          align="right"
        />
      )}
    </>
  );
}

function drawKey(context: CardContext) {
  const { intake, typeset } = context;
  return (
    <>
      <TextDrawing
        line={typeset({
          text: resultText.comfortableKey,
          variant: 'overline',
          color: 'textSecondary',
        })}
        x={INNER_WIDTH}
        baselineY={BASELINES.overline}
        align="right"
      />
      {intake.comfortableKey
        ? drawKeyName(context, intake.comfortableKey)
        : drawMissing(context, {
            value: MISSING_FIGURE,
            reason: describeMissingKey(intake),
            align: 'right',
          })}
    </>
  );
}

function drawKeyboard({ intake, typeset }: CardContext) {
  const bands = getIntakeBands(getRange(intake), getTessitura(intake));
  const keys = layOutKeys(getKeyboardSpan(bands.map(band => band.range)), KEYBOARD);
  return (
    <Translation x={0} y={KEYBOARD.y}>
      <KeyboardDrawing keys={keys} bands={bands} />
      {getOctaveMarks(keys).map(({ label, x }) => {
        const line = typeset({ text: label, variant: 'axis', color: 'textSecondary' });
        const left = Math.max(0, Math.min(x - line.width / 2, INNER_WIDTH - line.width));
        return <TextDrawing key={label} line={line} x={left} baselineY={KEYBOARD.height + 17} />;
      })}
    </Translation>
  );
}

function drawLegend({ intake, accidentals, typeset }: CardContext) {
  const tessitura = getTessitura(intake);
  const items = [
    getRange(intake) && { color: keyColors.range.whiteKey, text: resultText.fullRange },
    tessitura && {
      color: keyColors.accent.whiteKey,
      text: resultText.comfortable(formatNoteRange(tessitura, accidentals)),
    },
  ];
  let nextX = 0;
  return items
    .filter(item => item !== null)
    .map(({ color, text }) => {
      const line = typeset({ text, variant: 'detail', color: 'textSecondary' });
      const x = nextX;
      nextX += SWATCH.size + SWATCH.margin + line.width + spacing.card;
      return (
        <Translation key={text} x={x} y={BASELINES.legend - SWATCH.size}>
          <RoundedRect x={0} y={0} width={SWATCH.size} height={SWATCH.size} r={3} color={color} />
          <TextDrawing line={line} x={SWATCH.size + SWATCH.margin} baselineY={SWATCH.size} />
        </Translation>
      );
    });
}

export function drawRangePanel(context: CardContext, frame: Frame) {
  const { intake, typeset } = context;
  const reference = resultText.reference(intake.a4Hz);
  return (
    <PanelDrawing frame={frame}>
      <Translation x={PANEL_PADDING} y={0}>
        {drawRange(context)}
        {drawKey(context)}
        {drawKeyboard(context)}
        {drawLegend(context)}
        <TextDrawing
          line={typeset({ text: reference, variant: 'detail', color: 'textSecondary' })}
          x={INNER_WIDTH}
          baselineY={BASELINES.legend}
          align="right"
        />
      </Translation>
    </PanelDrawing>
  );
}
