import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { WaveFile } from 'wavefile';
import { createTone } from '../../dev/voice/disturbances';
import { createSampleTake } from '../../dev/voice/sampleTake';
import { convertSignalToPcm } from '../../dev/voice/signal';
import { measureTake } from '../../scripts/analyze/analyzeRecording';

const directory = mkdtempSync(join(tmpdir(), 'ambitus-commands-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeWav(fileName: string, samples: Int16Array): void {
  const wav = new WaveFile();
  wav.fromScratch(1, 44100, '16', samples);
  writeFileSync(join(directory, fileName), wav.toBuffer());
}

/** Runs an npm script from `directory`, so that file names are relative to it. */
function runScript(name: string, ...scriptArguments: string[]) {
  const npmArguments = ['--prefix', resolve(__dirname, '../..'), 'run', '-s', name, '--'];
  return spawnSync('npm', [...npmArguments, ...scriptArguments], {
    cwd: directory,
    encoding: 'utf8',
  });
}

function parseLines(stdout: string): unknown[] {
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

beforeAll(() => writeWav('tone.wav', convertSignalToPcm(createTone(0.5, 220, -20))));

describe('analyze', () => {
  test('prints one line of measurements per take, also for a slightly short one', () => {
    const take = createSampleTake();
    const shortTake = take.subarray(0, 39.5 * 44100);
    writeWav('take.wav', take);
    writeWav('short.wav', shortTake);

    const { stdout, status } = runScript('analyze', 'take.wav', 'short.wav');

    expect(parseLines(stdout)).toEqual([take, shortTake].map(s => measureTake(s).measurements));
    expect(status).toBe(0);
  });

  test('prints one line of frames per clip', () => {
    writeWav('silence.wav', new Int16Array(2048));

    const { stdout } = runScript('analyze', '--frames', 'tone.wav', 'silence.wav');

    expect(parseLines(stdout)).toEqual([
      { frames: Array(40).fill({ timeS: expect.any(Number), f0Hz: expect.closeTo(220, 0) }) },
      { frames: [{ timeS: 0.02322, f0Hz: null }] },
    ]);
  });

  test('refuses a take of the wrong length', () => {
    expect(runScript('analyze', 'tone.wav')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('duration is 0.5 s, but a take lasts 40 s'),
    });
  });
});

describe('eval', () => {
  test.each([
    { referenceHz: 220, status: 0, summary: '2 of 2 checks met' },
    { referenceHz: 440, status: 1, summary: '0 of 2 checks met' },
  ])('exits with $status for a 220 Hz clip annotated as $referenceHz Hz', expected => {
    const manifest = [{ file: 'tone.wav', kind: 'phrase' }];
    writeFileSync(join(directory, 'manifest.json'), JSON.stringify(manifest));
    writeFileSync(join(directory, 'tone.f0.csv'), `time_s,f0_hz\n0.2,${expected.referenceHz}\n`);

    expect(runScript('eval', '.')).toMatchObject({
      status: expected.status,
      stdout: expect.stringContaining(expected.summary),
    });
  });
});
