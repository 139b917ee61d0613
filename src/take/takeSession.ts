import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { STEPS } from '../analysis/steps';
import { hasAnyFigure, summarizeTake } from '../analysis/summarizeTake';
import type { IntakeDraft, Records } from '../records/types';
import { EXPORT_DIRECTORY, type Services } from '../services';
import { createLiveMeter } from './liveReadings';
import { createMicrophoneCapture } from './microphoneCapture';
import { getCompleteTake, NO_RECORDED_STEPS, type RecordedSteps } from './recordedSteps';
import { startRecording, type Recording } from './recording';
import { getRetrySteps, summarizeRetry } from './retrySteps';
import { TAKE_PATH } from './takeFiles';
import type {
  TakeFailure,
  TakeMode,
  TakeProgress,
  TakeResult,
  TakeSession,
  TakeState,
} from './types';
import { createWavWriter } from './wavWriter';

/** Carries a take from the first sample to a saved or discarded result. */
export function createTakeSession(services: Services, records: Records): TakeSession {
  const store = createStore<TakeState>(() => ({ progress: { status: 'idle' }, result: null }));
  const getSettings = () => records.store.getState().settings;
  const capture = createMicrophoneCapture(services);
  const wavWriter = createWavWriter(services.files, TAKE_PATH);
  const liveMeter = createLiveMeter(getSettings().a4Hz);
  // Orders the writes of the draft, so that a late one cannot follow a save or a discard.
  const draftQueue = new Mutex();
  /** The recording under way. `earlier` is the result that it retries. */
  let attempt: { earlier: TakeResult | null; recording?: Recording } | null = null;

  function setProgress(progress: TakeProgress) {
    store.setState({ progress });
  }

  function updateResult(changes: Partial<TakeResult>) {
    store.setState(({ result }) => ({ result: result && { ...result, ...changes } }));
  }

  function getOpenResult(): TakeResult | null {
    const { result } = store.getState();
    return result && !result.isClosed ? result : null;
  }

  /** A file that cannot be removed now is removed at the next launch. */
  async function removeTakeFile() {
    await Promise.allSettled([wavWriter.remove()]);
  }

  function abandonAttempt() {
    if (!attempt) {
      return;
    }
    attempt.recording?.stop();
    if (attempt.earlier) {
      updateResult({ canRetry: !wavWriter.hasFailed() });
    } else {
      removeTakeFile();
    }
    attempt = null;
  }

  function fail(failure: TakeFailure) {
    abandonAttempt();
    setProgress({ status: 'failed', failure });
  }

  /** Resolves to whether the write succeeded. A draft with no figure is not stored. */
  function storeDraft(draft: IntakeDraft): Promise<boolean> {
    const write = hasAnyFigure(draft) ? records.writeDraft(draft) : records.discardDraft(draft.id);
    return write.then(
      () => true,
      () => false,
    );
  }

  function createResult(recorded: RecordedSteps, earlier: TakeResult | null, a4Hz: number) {
    const { measurements, ...details } = earlier
      ? summarizeRetry(recorded, earlier.recorded, a4Hz)
      : { ...summarizeTake(getCompleteTake(recorded), a4Hz), recorded };
    const draft: IntakeDraft = {
      id: earlier?.draft.id ?? services.createId(),
      createdAt: earlier?.draft.createdAt ?? new Date(services.clock.now()).toISOString(),
      tag: earlier?.draft.tag ?? null,
      a4Hz,
      ...measurements,
    };
    return { ...details, draft, hasAudio: true, canRetry: true, isClosed: false };
  }

  /** Ends in `done` or `failed`, since the Intake screen cannot be left during `analyzing`. */
  async function finish(recorded: RecordedSteps, earlier: TakeResult | null, a4Hz: number) {
    setProgress({ status: 'analyzing' });
    try {
      await wavWriter.flush();
    } catch {
      fail('writeFailed');
      return;
    }
    try {
      const result = createResult(recorded, earlier, a4Hz);
      const isStored = await draftQueue.runExclusive(() => storeDraft(result.draft));
      attempt = null;
      store.setState({
        progress: { status: 'done' },
        result: { ...result, hasStorageFailed: !isStored },
      });
    } catch (error) {
      console.error('The take could not be summarised.', error);
      fail('analysisFailed');
    }
  }

  async function start(mode: TakeMode) {
    abandonAttempt();
    const earlier = mode === 'retry' ? getOpenResult() : null;
    const steps = earlier ? getRetrySteps(earlier.invalidReasons) : STEPS;
    const a4Hz = earlier?.draft.a4Hz ?? getSettings().a4Hz;
    const thisAttempt: typeof attempt = { earlier };
    attempt = thisAttempt;
    liveMeter.reset(a4Hz);
    setProgress({ status: 'recording', steps, step: steps[0] });

    if (!earlier) {
      const [creation] = await Promise.allSettled([
        wavWriter.create(),
        services.files.remove(EXPORT_DIRECTORY),
      ]);
      if (attempt !== thisAttempt) {
        return;
      }
      if (creation.status === 'rejected') {
        fail('writeFailed');
        return;
      }
    }
    thisAttempt.recording = startRecording({
      steps,
      earlierSteps: earlier?.recorded ?? NO_RECORDED_STEPS,
      a4Hz,
      capture,
      wavWriter,
      liveMeter,
      tap: () => getSettings().haptics && services.haptics.tap(),
      onStepStart: step => setProgress({ status: 'recording', steps, step }),
      onNoisyRoom: noiseFloorDb => setProgress({ status: 'noisyRoom', noiseFloorDb }),
      onFinish: recorded => finish(recorded, earlier, a4Hz),
      onFailure: fail,
    });
  }

  function cancel() {
    // A take that is being analysed is complete, so it goes on to its result.
    if (store.getState().progress.status !== 'analyzing') {
      abandonAttempt();
      setProgress({ status: 'idle' });
    }
  }

  async function deleteAudio() {
    updateResult({ hasAudio: false, canRetry: false });
    await removeTakeFile();
  }

  function withOpenResult(action: (result: TakeResult) => Promise<void>): Promise<void> {
    return draftQueue.runExclusive(async () => {
      const result = getOpenResult();
      if (result) {
        await action(result);
      }
    });
  }

  function closeResult(writeOutcome: (draft: IntakeDraft) => Promise<void>): Promise<void> {
    return withOpenResult(async ({ draft }) => {
      if (hasAnyFigure(draft)) {
        await writeOutcome(draft);
      }
      updateResult({ isClosed: true });
      await removeTakeFile();
    });
  }

  return {
    store,
    liveStore: liveMeter.store,
    start,
    cancel,
    deleteAudio,
    continueInNoisyRoom: () => attempt?.recording?.resume(),
    setTag: tag =>
      withOpenResult(async result => {
        const draft = { ...result.draft, tag };
        updateResult({ draft });
        updateResult({ hasStorageFailed: !(await storeDraft(draft)) });
      }),
    save: () => closeResult(draft => records.commitDraft(draft)),
    discard: () => closeResult(draft => records.discardDraft(draft.id)),
  };
}
