import { createStore, type StoreApi } from 'zustand/vanilla';
import { FRAME_RATE_HZ } from '../analysis/frames';
import type { TracePoint } from '../analysis/summaryTypes';
import { convertHzToMidi, type NoteRange } from '../music/notes';

export const MIN_LEVEL_DB = -70;

const FRAME_DURATION_S = 1 / FRAME_RATE_HZ;
/** The weight of a new frame in the displayed pitch, which then settles in about 80 ms. */
const PITCH_SMOOTHING = 0.3;
/** A larger jump between frames is a new note, which is shown at once. */
const MAX_SMOOTHED_JUMP_SEMITONES = 3;
const PITCH_HOLD_S = 0.28;
const LEVEL_RELEASE_DB_PER_FRAME = 30 * FRAME_DURATION_S;
/** As in the measurement, a note counts once it has been held for this long. */
const MIN_HELD_S = 0.15;
/** A run that starts this far outside the range so far is fry or a subharmonic, not a new extreme. */
const MAX_RANGE_STEP_SEMITONES = 9;
const FRAMES_PER_TRACE_POINT = 3;

/** What the Intake screen displays. It is smoothed for the eye and never measured. */
export interface LiveReadings {
  /** Seconds of the current step that have been recorded. */
  elapsedS: number;
  levelDb: number;
  /** Null once the voice has stopped for longer than the hold time. */
  midi: number | null;
  /** The lowest and highest note held so far in this step. */
  heldRange: NoteRange | null;
  /** The voiced runs of this step. The arrays grow in place. */
  runs: TracePoint[][];
}

export interface LiveMeter {
  store: StoreApi<LiveReadings>;
  /** Clears the readings at the start of a step. */
  reset(a4Hz: number): void;
  /** Takes one analysis frame. `f0Hz` is 0 when the frame is unvoiced. */
  addFrame(levelDb: number, f0Hz: number): void;
  /** Notifies the store's subscribers, once per audio chunk. */
  publish(elapsedS: number): void;
}

function createEmptyReadings(): LiveReadings {
  return { elapsedS: 0, levelDb: MIN_LEVEL_DB, midi: null, heldRange: null, runs: [] };
}

function extendRange(range: NoteRange | null, midi: number): NoteRange {
  if (!range) {
    return { lowMidi: midi, highMidi: midi };
  }
  const distance = Math.max(range.lowMidi - midi, midi - range.highMidi);
  if (distance <= 0 || distance > MAX_RANGE_STEP_SEMITONES) {
    return range;
  }
  return { lowMidi: Math.min(range.lowMidi, midi), highMidi: Math.max(range.highMidi, midi) };
}

export function createLiveMeter(initialA4Hz: number): LiveMeter {
  const store = createStore(createEmptyReadings);
  let readings = createEmptyReadings();
  let a4Hz = initialA4Hz;
  let frameIndex = 0;
  let runFrameCount = 0;
  let unvoicedFrameCount = 0;

  function addUnvoicedFrame() {
    runFrameCount = 0;
    unvoicedFrameCount++;
    if (unvoicedFrameCount * FRAME_DURATION_S > PITCH_HOLD_S) {
      readings.midi = null;
    }
  }

  function addVoicedFrame(frameMidi: number) {
    const previousMidi = readings.midi ?? Infinity;
    const isContinuous = Math.abs(frameMidi - previousMidi) <= MAX_SMOOTHED_JUMP_SEMITONES;
    const midi = isContinuous
      ? previousMidi + PITCH_SMOOTHING * (frameMidi - previousMidi)
      : frameMidi;
    if (!isContinuous) {
      readings.runs.push([]);
      runFrameCount = 0;
    }
    if (runFrameCount % FRAMES_PER_TRACE_POINT === 0) {
      readings.runs[readings.runs.length - 1].push({ timeS: frameIndex * FRAME_DURATION_S, midi });
    }
    runFrameCount++;
    unvoicedFrameCount = 0;
    readings.midi = midi;
    if (runFrameCount * FRAME_DURATION_S >= MIN_HELD_S) {
      readings.heldRange = extendRange(readings.heldRange, midi);
    }
  }

  return {
    store,

    reset(stepA4Hz) {
      a4Hz = stepA4Hz;
      readings = createEmptyReadings();
      frameIndex = 0;
      store.setState(readings);
    },

    addFrame(levelDb, f0Hz) {
      frameIndex++;
      const releasedDb = readings.levelDb - LEVEL_RELEASE_DB_PER_FRAME;
      readings.levelDb = Math.max(levelDb, releasedDb, MIN_LEVEL_DB);
      if (f0Hz > 0) {
        addVoicedFrame(convertHzToMidi(f0Hz, a4Hz));
      } else {
        addUnvoicedFrame();
      }
    },

    publish(elapsedS) {
      store.setState({ ...readings, elapsedS });
    },
  };
}
