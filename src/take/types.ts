import type { StoreApi } from 'zustand/vanilla';
import type { Step } from '../analysis/steps';
import type { TakeSummary } from '../analysis/summaryTypes';
import type { IntakeDraft } from '../records/types';
import type { LiveReadings } from './liveReadings';
import type { RecordedSteps } from './recordedSteps';
import type { RecordingFailure } from './recording';

/** `retry` records only the invalid steps of the open result. */
export type TakeMode = 'full' | 'retry';

export type TakeFailure = RecordingFailure | 'analysisFailed';

export type TakeProgress =
  | { status: 'idle' }
  | { status: 'recording'; steps: readonly Step[]; step: Step }
  | { status: 'noisyRoom'; noiseFloorDb: number }
  | { status: 'analyzing' }
  | { status: 'done' }
  | { status: 'failed'; failure: TakeFailure };

/** The outcome of the latest finished take. */
export interface TakeResult extends Pick<TakeSummary, 'invalidReasons' | 'trace'> {
  draft: IntakeDraft;
  recorded: RecordedSteps;
  /** Whether the WAV file still holds the steps of `recorded`. */
  hasAudio: boolean;
  /** Whether the invalid steps can be recorded again and appended to the WAV file. */
  canRetry: boolean;
  /** True while the latest attempt to store the draft has failed. */
  hasStorageFailed: boolean;
  /** True once the result has been saved or discarded. The other fields then stop changing. */
  isClosed: boolean;
}

export interface TakeState {
  progress: TakeProgress;
  result: TakeResult | null;
}

export interface TakeSession {
  store: StoreApi<TakeState>;
  liveStore: StoreApi<LiveReadings>;
  /** Starts recording, and abandons a recording that is under way. */
  start(mode: TakeMode): Promise<void>;
  continueInNoisyRoom(): void;
  /** Abandons the recording. A full take loses its audio; a retry leaves the result as it was. */
  cancel(): void;
  setTag(tag: string | null): Promise<void>;
  /** Stores the result, if it has a figure, and deletes its audio. Rejects when the write fails. */
  save(): Promise<void>;
  /** Removes every trace of the result. Rejects when its stored draft cannot be removed. */
  discard(): Promise<void>;
  /** Deletes the audio and keeps the result open, as after a completed export. */
  deleteAudio(): Promise<void>;
}
