import { isSameDay } from 'date-fns/isSameDay';
import { METRIC_FIGURES, type HistoryMetric } from '../charts/historyGeometry';
import { listFigureValues, type HistoryFigure, type HistoryPoint } from '../charts/historyPoints';
import { formatNote, formatNoteRange, type Accidentals } from '../music/notes';
import { getRange } from '../records/figures';
import type { IntakeDraft } from '../records/types';
import {
  describeRange,
  formatCents,
  formatCount,
  formatDay,
  formatDayAndTime,
  formatKeyName,
  formatTime,
  MISSING_FIGURE,
  spellOutAccidentals,
} from './format';
import { resultText } from './result';

export const historyText = {
  title: 'History',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Every intake you save lands here, so you can watch your voice change over time.',
  benefits: [
    { icon: 'chart-line', title: 'Follow your range', detail: 'And your accuracy, take by take' },
    { icon: 'tag', title: 'Tag your intakes', detail: 'Before practice, after practice' },
    { icon: 'arrow-left-right', title: 'Compare any two', detail: 'Down to semitones and cents' },
  ],

  chartPicker: 'Chart',
  metrics: { range: 'Range', accuracy: 'Accuracy' },
  figures: {
    highestMidi: 'Highest note',
    lowestMidi: 'Lowest note',
    accuracyCents: 'Off the note',
  },
  legends: { highestMidi: 'Highest', lowestMidi: 'Lowest', accuracyCents: 'Off the note' },
  noValues: {
    range: 'No range has been measured here yet. It needs both slides.',
    accuracy: 'No accuracy has been measured here yet. It needs the held note.',
  },
  singlePointHint: 'One more intake and this becomes a line.',
  touchHint: 'Touch the chart to read a point.',
  averageHint: (intakeCount: number) => `Each point averages up to ${intakeCount} intakes.`,
  accuracyHint: 'Lower is better.',

  tagFilter: 'Filter by tag',
  allTags: 'All',
  intakeCount: (count: number) => formatCount(count, 'intake'),
  noRange: 'No range',
  notSynced: 'Not synced',
  convertedFrom: (a4Hz: number) => `Converted from A4 = ${a4Hz} Hz`,

  edit: 'Edit',
  editLabel: 'Edit the list',
  done: 'Done',
  deleteLabel: (intakeName: string) => `Delete the intake of ${intakeName}`,
  deleted: { title: 'Intake deleted' },
  deleteFailed: {
    title: 'The intake was not deleted',
    message: 'The phone’s storage did not respond. Try again.',
  },

  compare: 'Compare',
  compareSelected: 'Compare the two selected intakes',
  /** Indexed by the number of selected intakes. */
  selectionHints: ['Select two intakes', 'Select one more', 'Two selected'],

  progressTitle: 'Your progress',
  progressLink: 'Open History',
  progressPending: 'Once two intakes have a range, you will see it change here.',
} as const;

export function formatFigure(
  figure: HistoryFigure,
  value: number | null,
  accidentals: Accidentals,
): string {
  if (value === null) {
    return MISSING_FIGURE;
  }
  return figure === 'accuracyCents' ? formatCents(value) : formatNote(value, accidentals);
}

/** The labels of the time axis: its two ends, or one label for a single point. */
export function formatPeriodEnds(points: HistoryPoint[], nowMs: number): string[] {
  const start = points[0].firstCreatedAt;
  const end = points[points.length - 1].lastCreatedAt;
  if (points.length === 1) {
    return [formatDay(start, nowMs)];
  }
  return isSameDay(start, end)
    ? [formatDayAndTime(start, nowMs), formatTime(end)]
    : [formatDay(start, nowMs), formatDay(end, nowMs)];
}

/** "Today, 18:40" for one intake; "3 Jan – 9 Jan" for an average. */
export function formatPointTime(point: HistoryPoint, nowMs: number): string {
  if (point.intakeCount === 1) {
    return formatDayAndTime(point.lastCreatedAt, nowMs);
  }
  const days = [point.firstCreatedAt, point.lastCreatedAt].map(time => formatDay(time, nowMs));
  return [...new Set(days)].join(' – ');
}

export function getChartHint(points: HistoryPoint[], metric: HistoryMetric): string {
  const { intakeCount } = points[points.length - 1];
  const hints = [
    points.length === 1 ? historyText.singlePointHint : historyText.touchHint,
    intakeCount > 1 && historyText.averageHint(intakeCount),
    metric === 'accuracy' && historyText.accuracyHint,
  ];
  return hints.filter(Boolean).join(' ');
}

function describeFigure(figure: HistoryFigure, value: number | null, accidentals: Accidentals) {
  if (value === null) {
    return resultText.notMeasured.toLowerCase();
  }
  return figure === 'accuracyCents'
    ? formatCount(Math.round(value), 'cent')
    : spellOutAccidentals(formatNote(value, accidentals));
}

/** The text equivalent of a chart: where each of its lines starts and ends. */
export function describeChart(
  points: HistoryPoint[],
  metric: HistoryMetric,
  accidentals: Accidentals,
): string {
  const intakeCount = points.reduce((sum, point) => sum + point.intakeCount, 0);
  const lines = METRIC_FIGURES[metric].map(figure => {
    const values = listFigureValues(points, figure);
    const first = describeFigure(figure, values.at(0) ?? null, accidentals);
    const last = describeFigure(figure, values.at(-1) ?? null, accidentals);
    return `${historyText.figures[figure]}: ${values.length > 1 ? `from ${first} to ${last}` : last}.`;
  });
  return `${historyText.metrics[metric]} over ${historyText.intakeCount(intakeCount)}. ${lines.join(' ')}`;
}

/** The text equivalent of one point's figures. */
export function describePointFigures(
  point: HistoryPoint,
  metric: HistoryMetric,
  accidentals: Accidentals,
): string {
  return METRIC_FIGURES[metric]
    .map(
      figure =>
        `${historyText.figures[figure]}: ${describeFigure(figure, point[figure], accidentals)}.`,
    )
    .join(' ');
}

export interface IntakeSummaryText {
  range: string;
  spokenRange: string;
  key: string | null;
}

export function summarizeIntake(intake: IntakeDraft, accidentals: Accidentals): IntakeSummaryText {
  const range = getRange(intake);
  return {
    range: range ? formatNoteRange(range, accidentals) : historyText.noRange,
    spokenRange: range ? describeRange(range, accidentals) : historyText.noRange,
    key: intake.comfortableKey && formatKeyName(intake.comfortableKey, accidentals),
  };
}
