import { convertSecondsToFrames } from './frames';
import { restoreDoubledHolds } from './periodDoubling';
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
 * The runs that belong to the glide, with vibrato smoothed out. Every section must join the main
 * one without a leap, or be a register that the glide continues in.
 */
export function findGlideContour(runs: Run[]): Run[] {
  const sections = dropExcursions(groupIntoSections(restoreDoubledHolds(runs)));
  if (sections.length === 0) {
    return [];
  }
  const mainIndex = findMainIndex(sections);
  const contour = [sections[mainIndex]];
  for (const section of sections.slice(mainIndex + 1)) {
    const interval = getInterval(contour[contour.length - 1], section);
    if (!isLeap(interval) || (isSustained(section) && (interval > 0 || isGliding(section)))) {
      contour.push(section);
    }
  }
  for (const section of sections.slice(0, mainIndex).reverse()) {
    if (!isLeap(getInterval(section, contour[0]))) {
      contour.unshift(section);
    }
  }
  return contour
    .flatMap(section => section.runs)
    .map(run => ({ ...run, midis: smoothVibrato(run.midis) }));
}

/** The index of the first sustained section, or of the longest when none is sustained. */
function findMainIndex(sections: Section[]): number {
  const sustainedIndex = sections.findIndex(isSustained);
  const frameCounts = sections.map(section => countVoicedFrames(section.runs));
  return sustainedIndex >= 0 ? sustainedIndex : frameCounts.indexOf(Math.max(...frameCounts));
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

function dropExcursions(sections: Section[]): Section[] {
  const remaining: Section[] = [];
  sections.forEach((section, index) => {
    const before: Section | undefined = remaining[remaining.length - 1];
    const after: Section | undefined = sections[index + 1];
    if (!before || !after || !isExcursion(before, section, after)) {
      appendSection(remaining, section);
    }
  });
  return remaining;
}

/** Whether `section` leaps away and back: down, as a subharmonic does, or briefly up, as a squeak. */
function isExcursion(before: Section, section: Section, after: Section): boolean {
  const interval = getInterval(before, section);
  const isRoundTrip = isLeap(interval) && interval * getInterval(section, after) < 0;
  const isShorter =
    countVoicedFrames(section.runs) < countVoicedFrames([...before.runs, ...after.runs]);
  return isRoundTrip && isShorter && (interval < 0 || !isSustained(section));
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
