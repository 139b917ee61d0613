import { convertSecondsToFrames } from './frames';
import { countVoicedFrames, getEndMidi, getStartMidi, smoothVibrato, type Run } from './runs';

/** A leap of about an octave: wider than a register break, narrower than a subharmonic. */
const MIN_LEAP_SEMITONES = 9.5;

/** After a leap, singing counts again when it lasts this long. A beep or a squeak is shorter. */
const MIN_CONTINUATION_FRAMES = convertSecondsToFrames(1.2);

/** After a leap down it must also glide this far, which vocal fry does not. */
const MIN_CONTINUATION_SEMITONES = 2;

/** Consecutive runs with no leap between them. */
interface Section {
  runs: Run[];
  startMidi: number;
  endMidi: number;
}

/**
 * The runs that belong to the glide, with vibrato smoothed out. The longest section is the glide;
 * each other section must join it, or be a register that the glide continues in.
 */
export function findGlideContour(runs: Run[]): Run[] {
  const sections = dropExcursions(groupIntoSections(runs));
  if (sections.length === 0) {
    return [];
  }
  const frameCounts = sections.map(section => countVoicedFrames(section.runs));
  const longestIndex = frameCounts.indexOf(Math.max(...frameCounts));
  const contour = [sections[longestIndex]];
  for (const section of sections.slice(longestIndex + 1)) {
    const interval = getInterval(contour[contour.length - 1], section);
    if (!isLeap(interval) || (isSustained(section) && (interval > 0 || isGliding(section)))) {
      contour.push(section);
    }
  }
  for (const section of sections.slice(0, longestIndex).reverse()) {
    if (!isLeap(getInterval(section, contour[0])) || isSustained(section)) {
      contour.unshift(section);
    }
  }
  return contour
    .flatMap(section => section.runs)
    .map(run => ({ ...run, midis: smoothVibrato(run.midis) }));
}

function groupIntoSections(runs: Run[]): Section[] {
  const sections: Section[] = [];
  for (const run of runs) {
    appendSection(sections, {
      runs: [run],
      startMidi: getStartMidi(run),
      endMidi: getEndMidi(run),
    });
  }
  return sections;
}

/** Merges `section` into the last of `sections` unless a leap separates them. */
function appendSection(sections: Section[], section: Section): void {
  const last: Section | undefined = sections[sections.length - 1];
  if (last && !isLeap(getInterval(last, section))) {
    last.runs.push(...section.runs);
    last.endMidi = section.endMidi;
  } else {
    sections.push(section);
  }
}

/** Drops each section that leaps away and back and is shorter than its two neighbours together. */
function dropExcursions(sections: Section[]): Section[] {
  const remaining: Section[] = [];
  sections.forEach((section, index) => {
    const before: Section | undefined = remaining[remaining.length - 1];
    const after: Section | undefined = sections[index + 1];
    const isExcursion =
      before &&
      after &&
      isLeap(getInterval(before, section)) &&
      getInterval(before, section) * getInterval(section, after) < 0 &&
      countVoicedFrames(section.runs) < countVoicedFrames([...before.runs, ...after.runs]);
    if (!isExcursion) {
      appendSection(remaining, section);
    }
  });
  return remaining;
}

function getInterval(earlier: Section, later: Section): number {
  return later.startMidi - earlier.endMidi;
}

function isLeap(intervalSemitones: number): boolean {
  return Math.abs(intervalSemitones) >= MIN_LEAP_SEMITONES;
}

function isSustained(section: Section): boolean {
  return countVoicedFrames(section.runs) >= MIN_CONTINUATION_FRAMES;
}

function isGliding(section: Section): boolean {
  return Math.abs(section.endMidi - section.startMidi) >= MIN_CONTINUATION_SEMITONES;
}
