import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { array, boolean, number, object, string, type InferType } from 'yup';
import { readWav } from '../wav/readWav';

const entrySchema = object({
  file: string().required(),
  kind: string().oneOf(['phrase', 'vowel', 'glide', 'scale', 'noise']).required(),
  vibratoRateHz: number().nullable().default(null),
  vibratoExtentCents: number().nullable().default(null),
  vibratoAmbiguous: boolean().default(false),
});

/** `f0Hz` is 0 where the clip is unvoiced and -1 where there is no trusted reference. */
export interface ReferenceFrame {
  timeS: number;
  f0Hz: number;
}

export interface Clip extends InferType<typeof entrySchema> {
  samples: Int16Array;
  reference: ReferenceFrame[];
}

/** Reads a directory in the format that docs/measurement.md describes. */
export function readCorpus(directory: string): Clip[] {
  const manifest: unknown = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8'));
  const entries = array(entrySchema).min(1, 'manifest.json lists no clips').required();
  return entries.validateSync(manifest).map(entry => ({
    ...entry,
    samples: readWav(join(directory, entry.file)),
    reference: readReference(join(directory, entry.file.replace(/\.wav$/i, '.f0.csv'))),
  }));
}

function readReference(path: string): ReferenceFrame[] {
  const [, ...lines] = readFileSync(path, 'utf8').trim().split('\n');
  return lines.map((line, index) => {
    const [timeS, f0Hz] = line.split(',').map(Number);
    if (!Number.isFinite(timeS) || !Number.isFinite(f0Hz)) {
      throw new Error(`${path}:${index + 2}: expected "time_s,f0_hz", got "${line}"`);
    }
    return { timeS, f0Hz };
  });
}
