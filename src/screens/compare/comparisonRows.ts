import { compareText, formatDelta, type DirectionWords } from '../../i18n/compare';
import { describeMissingKey } from '../../i18n/figures';
import { formatCents, formatKeyName, formatSigned } from '../../i18n/format';
import { resultText, timbreText } from '../../i18n/result';
import { formatNote, type Accidentals } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';
import { getDisplayedDelta, getPitchDelta, splitPitch, type Comparison } from './comparison';

export interface Cell {
  value: string;
  detail?: string;
}

export interface Change extends Cell {
  trend: 'better' | 'changed' | 'same';
}

/** A cell is null when its figure was not measured; `change` is then the reason. */
export interface ComparisonRow {
  label: string;
  earlier: Cell | null;
  later: Cell | null;
  change: Change | string;
}

/** How one figure is read from an intake, shown and compared. */
interface RowDefinition<Value> {
  label: string;
  getValue(intake: IntakeDraft): Value | null;
  describeMissing(intake: IntakeDraft): string;
  formatValue(value: Value): Cell;
  compareValues(earlier: Value, later: Value): Change;
}

const { units, directions } = compareText;
const NO_CHANGE: Change = { value: compareText.same, trend: 'same' };

function createRow<Value>(comparison: Comparison, row: RowDefinition<Value>): ComparisonRow {
  const earlier = row.getValue(comparison.earlier);
  const later = row.getValue(comparison.later);
  const incompleteIntake = earlier === null ? comparison.earlier : comparison.later;
  return {
    label: row.label,
    earlier: earlier === null ? null : row.formatValue(earlier),
    later: later === null ? null : row.formatValue(later),
    change:
      earlier === null || later === null
        ? row.describeMissing(incompleteIntake)
        : row.compareValues(earlier, later),
  };
}

function describeDelta(delta: number, unit: string, [fall, rise]: DirectionWords): Change {
  if (delta === 0) {
    return NO_CHANGE;
  }
  return { value: formatDelta(delta) + unit, detail: delta < 0 ? fall : rise, trend: 'changed' };
}

function defineNoteRow(end: 'highest' | 'lowest', accidentals: Accidentals): RowDefinition<number> {
  return {
    label: compareText[end],
    getValue: intake => intake[`${end}Midi`],
    describeMissing: () => resultText.needsGlides,
    formatValue(midi) {
      const { noteMidi, offsetCents } = splitPitch(midi);
      return {
        value: formatNote(noteMidi, accidentals),
        detail: offsetCents === 0 ? formatCents(0) : formatSigned(offsetCents) + units.cents,
      };
    },
    compareValues(earlierMidi, laterMidi) {
      const { semitones, cents } = getPitchDelta(earlierMidi, laterMidi);
      const detail = cents === 0 ? undefined : compareText.pitchDistance(cents);
      if (semitones === 0) {
        return { value: compareText.sameNote, detail, trend: 'same' };
      }
      const isWider = end === 'highest' ? semitones > 0 : semitones < 0;
      const value = formatSigned(semitones) + units.semitones;
      return { value, detail, trend: isWider ? 'better' : 'changed' };
    },
  };
}

function defineDeviationRow(figure: 'accuracy' | 'stability'): RowDefinition<number> {
  return {
    label: resultText[figure],
    getValue: intake => intake[`${figure}Cents`],
    describeMissing: () => resultText.needsVowel,
    formatValue: cents => ({ value: formatCents(cents) }),
    compareValues(earlierCents, laterCents) {
      const delta = getDisplayedDelta(earlierCents, laterCents);
      const change = describeDelta(delta, units.cents, directions[figure]);
      return delta < 0 ? { ...change, trend: 'better' } : change;
    },
  };
}

const VIBRATO_ROW: RowDefinition<Pick<IntakeDraft, 'vibratoRateHz' | 'vibratoExtentCents'>> = {
  label: resultText.vibrato,
  getValue: intake => (intake.validSteps.includes('vowel') ? intake : null),
  describeMissing: () => resultText.needsVowel,
  formatValue: ({ vibratoRateHz, vibratoExtentCents }) =>
    vibratoRateHz === null || vibratoExtentCents === null
      ? { value: compareText.noVibrato }
      : {
          value: resultText.vibratoRate(vibratoRateHz),
          detail: `±${formatCents(vibratoExtentCents)}`,
        },
  compareValues({ vibratoRateHz: earlierHz }, { vibratoRateHz: laterHz }) {
    if (earlierHz !== null && laterHz !== null) {
      const delta = getDisplayedDelta(earlierHz, laterHz, 1);
      return describeDelta(delta, units.hertz, directions.vibrato);
    }
    if (earlierHz === laterHz) {
      return NO_CHANGE;
    }
    const value = earlierHz === null ? compareText.vibratoGained : compareText.vibratoLost;
    return { value, trend: 'changed' };
  },
};

const TIMBRE_ROW: RowDefinition<{ name: string; centroidHz: number }> = {
  label: resultText.timbre,
  getValue: ({ timbreLabel, centroidHz }) =>
    timbreLabel === null || centroidHz === null
      ? null
      : { name: timbreText[timbreLabel], centroidHz },
  describeMissing: () => resultText.needsSinging,
  formatValue: ({ name, centroidHz }) => ({ value: name, detail: resultText.centroid(centroidHz) }),
  compareValues(earlier, later) {
    const delta = getDisplayedDelta(earlier.centroidHz, later.centroidHz);
    return describeDelta(delta, units.hertz, directions.timbre);
  },
};

function defineKeyRow(accidentals: Accidentals): RowDefinition<string> {
  return {
    label: compareText.key,
    getValue: ({ comfortableKey }) => comfortableKey && formatKeyName(comfortableKey, accidentals),
    describeMissing: describeMissingKey,
    formatValue: keyName => ({ value: keyName }),
    compareValues: (earlier, later) =>
      earlier === later ? NO_CHANGE : { value: compareText.different, trend: 'changed' },
  };
}

/** The rows of the table. Both intakes of `comparison` must have the same `a4Hz`. */
export function createComparisonRows(comparison: Comparison, accidentals: Accidentals) {
  return [
    createRow(comparison, defineNoteRow('highest', accidentals)),
    createRow(comparison, defineNoteRow('lowest', accidentals)),
    createRow(comparison, defineDeviationRow('accuracy')),
    createRow(comparison, defineDeviationRow('stability')),
    createRow(comparison, VIBRATO_ROW),
    createRow(comparison, TIMBRE_ROW),
    createRow(comparison, defineKeyRow(accidentals)),
  ];
}
