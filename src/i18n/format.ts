import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatKey, parseKey } from '../music/keys';
import { formatNote, type Accidentals, type NoteRange } from '../music/notes';

/** Stands for a figure that was not measured. */
export const MISSING_FIGURE = '–';

/** "Today", "Yesterday", "3 Jan", or "27 Dec 2025" in another year. */
export function formatDay(isoTime: string, nowMs: number): string {
  const date = new Date(isoTime);
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(date, isSameYear(date, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTime(isoTime: string): string {
  return format(new Date(isoTime), 'HH:mm');
}

/** "Today, 18:40". */
export function formatDayAndTime(isoTime: string, nowMs: number): string {
  return `${formatDay(isoTime, nowMs)}, ${formatTime(isoTime)}`;
}

/** "10 January 2027". */
export function formatLongDate(isoTime: string): string {
  return format(new Date(isoTime), 'd MMMM yyyy');
}

/** "1,640". */
export function formatInteger(value: number): string {
  return Math.round(value).toLocaleString('en-GB');
}

/** "1 semitone", "27 semitones". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "+2" or "−4", with a true minus sign. */
export function formatSigned(value: number): string {
  return `${value < 0 ? '−' : '+'}${Math.abs(value)}`;
}

export function formatCents(cents: number): string {
  return `${Math.round(cents)}¢`;
}

/** The display form of a stored key name: "Bb major" becomes "B♭ major". */
export function formatKeyName(keyName: string, accidentals: Accidentals): string {
  return formatKey(parseKey(keyName), accidentals);
}

/** Spells ♯ and ♭ out, since screen readers skip or misread them. */
export function spellOutAccidentals(text: string): string {
  return text.replace(/♯ ?/g, ' sharp ').replace(/♭ ?/g, ' flat ');
}

export function describeNote(midi: number, accidentals: Accidentals): string {
  return spellOutAccidentals(formatNote(midi, accidentals));
}

export function describeRange(range: NoteRange, accidentals: Accidentals): string {
  return `${describeNote(range.lowMidi, accidentals)} to ${describeNote(range.highMidi, accidentals)}`;
}

export function isToday(isoTime: string, nowMs: number): boolean {
  return differenceInCalendarDays(nowMs, new Date(isoTime)) === 0;
}
