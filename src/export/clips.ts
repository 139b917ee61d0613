import type { SungStep } from '../analysis/steps';
import type { InvalidReason } from '../analysis/summaryTypes';
import type { FileStore } from '../services';
import { TAKE_PATH } from '../take/takeFiles';
import type { TakeResult, TakeSession } from '../take/types';
import { createWavHeader, getByteRange, type SampleRange } from '../take/wavFormat';
import {
  exportFiles,
  formatFileDate,
  type ExportOutcome,
  type ExportRequest,
  type ExportServices,
} from './exportFiles';

/** The inputs of the companion app's intake. */
export type ClipSlot = 'low' | 'high' | 'phrase';

const CLIP_SOURCES: { slot: ClipSlot; step: SungStep }[] = [
  { slot: 'low', step: 'glideDown' },
  { slot: 'high', step: 'glideUp' },
  { slot: 'phrase', step: 'phrase' },
];

export interface Clip {
  slot: ClipSlot;
  step: SungStep;
  fileName: string;
  /** Where the step's samples are in the take's WAV file. */
  sampleRange: SampleRange;
  /** Set when the step could not be measured. The clip is exported all the same. */
  invalidReason?: InvalidReason;
}

function getFilePrefix(slot: ClipSlot): string {
  return `range_${slot}_`;
}

export function listClips({ draft, recorded, invalidReasons }: TakeResult): Clip[] {
  return CLIP_SOURCES.map(({ slot, step }) => {
    const sampleRange = recorded.sampleRanges[step];
    if (!sampleRange) {
      throw new Error(`The take has no sample range for step "${step}".`);
    }
    const fileName = `${getFilePrefix(slot)}${formatFileDate(draft.createdAt)}.wav`;
    return { slot, step, fileName, sampleRange, invalidReason: invalidReasons[step] };
  });
}

/** Gives each clip its name at the destination. The iOS picker promises no order of `fileNames`. */
export function renameClips(clips: Clip[], fileNames: string[]): Clip[] {
  return clips.map((clip, index) => ({
    ...clip,
    fileName: fileNames.find(name => name.startsWith(getFilePrefix(clip.slot))) ?? fileNames[index],
  }));
}

/** Copies `sampleRange` of the take into a WAV file at `path`, without decoding it. */
export async function writeClip(files: FileStore, sampleRange: SampleRange, path: string) {
  await files.write(path, createWavHeader(sampleRange.sampleCount));
  await files.appendRange(path, TAKE_PATH, getByteRange(sampleRange));
}

/** False once a retry or a new take uses the WAV file, which can happen during a slow export. */
function isTakeUnchanged(take: TakeSession, exportedResult: TakeResult): boolean {
  const { progress, result } = take.store.getState();
  const isAtRest = progress.status === 'done' || progress.status === 'idle';
  return isAtRest && result?.recorded === exportedResult.recorded;
}

/** Exports the three clips of `result`. A completed export deletes the take's audio. */
export async function exportClips(
  { services, take }: { services: ExportServices; take: TakeSession },
  result: TakeResult,
  options: Pick<ExportRequest, 'method' | 'signal'>,
): Promise<ExportOutcome> {
  const outcome = await exportFiles(services, {
    ...options,
    mimeType: 'audio/wav',
    files: listClips(result).map(clip => ({
      name: clip.fileName,
      write: path => writeClip(services.files, clip.sampleRange, path),
    })),
  });
  const isCompleted = outcome.status === 'saved' || outcome.status === 'shared';
  if (isCompleted && isTakeUnchanged(take, result)) {
    await take.deleteAudio();
  }
  return outcome;
}
