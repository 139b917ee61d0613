import { act, fireEvent, screen } from '@testing-library/react-native';
import { WaveFile } from 'wavefile';
import type { ExportedFile } from '../../dev/fakes/fileExporter';
import { createFakeClock } from '../../dev/fakes/system';
import type { PlayTakeOptions } from '../../dev/fakes/takePlayer';
import { createSampleStep } from '../../dev/voice/sampleTake';
import { TAKE_PATH } from '../../src/take/takeFiles';
import { advanceTime, pressButton, type RenderedApp } from '../support/renderApp';
import { expectText } from './expectText';
import { launchAndSing } from './takeActions';

const FILE_NAMES = [
  'range_low_2024-05-03.wav',
  'range_high_2024-05-03.wav',
  'range_phrase_2024-05-03.wav',
];
const STEP_SAMPLES = {
  silence: createSampleStep('silence'),
  vowel: createSampleStep('vowel'),
  glideUp: createSampleStep('glideUp'),
  glideDown: createSampleStep('glideDown'),
  phrase: createSampleStep('phrase'),
};
const SILENT_GLIDE = createSampleStep('glideUp', { silentSteps: ['glideUp'] });

let app: RenderedApp;

async function recordTake(steps: PlayTakeOptions['steps'] = {}) {
  const clock = createFakeClock();
  clock.setTime(new Date(2024, 4, 3, 18, 40).getTime());
  app = await launchAndSing({ steps: { ...STEP_SAMPLES, ...steps } }, { services: { clock } });
}

async function openExport(steps?: PlayTakeOptions['steps']) {
  await recordTake(steps);
  await pressButton('Export clips');
}

async function saveClips() {
  await pressButton('Export clips');
  await pressButton('Save to folder');
}

async function resumeExport() {
  await act(async () => {
    app.services.files.clearFaults();
    app.services.fileExporter.clearFaults();
  });
  await advanceTime();
}

function listNames(files: ExportedFile[]): string[] {
  return files.map(file => file.name);
}

/** Names the entry of STEP_SAMPLES that an independent WAV reader finds, sample for sample. */
function identifyStep({ bytes }: ExportedFile): string | undefined {
  const samples = new WaveFile(bytes).getSamples(true, Int16Array);
  const match = Object.entries(STEP_SAMPLES).find(
    ([, expected]) =>
      expected.length === samples.length &&
      expected.every((sample, index) => sample === samples[index]),
  );
  return match?.[0];
}

test('check 6: Export clips writes three WAV files and names the companion app’s intake', async () => {
  await openExport();
  expectText(/“Vocal Range intake”/);

  await pressButton('Save to folder');

  expect(listNames(app.services.fileExporter.savedFiles)).toEqual(FILE_NAMES);
  expectText('Clips saved');
  expectText(/“Vocal Range intake”/);
});

test('check 7: after Save the audio file is gone and Export reads "Audio not kept"', async () => {
  await recordTake();
  expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);

  await pressButton('Save');
  await pressButton(/^Open the latest result/);

  expect(app.services.files.listPaths()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Audio not kept' })).toBeDisabled();
});

describe('the clips', () => {
  const EXPECTED_STEPS = ['glideDown', 'glideUp', 'phrase'];

  test('are 16-bit mono PCM at 44.1 kHz with a 44-byte header', async () => {
    await recordTake();
    await saveClips();

    const formats = app.services.fileExporter.savedFiles.map(({ bytes, mimeType }) => ({
      ...new WaveFile(bytes).fmt,
      byteCount: bytes.length,
      mimeType,
    }));
    const expectedFormat = {
      audioFormat: 1,
      numChannels: 1,
      sampleRate: 44100,
      bitsPerSample: 16,
      byteCount: 44 + 10 * 44100 * 2,
      mimeType: 'audio/wav',
    };
    expect(formats).toMatchObject([expectedFormat, expectedFormat, expectedFormat]);
  });

  test('hold exactly the samples of their steps', async () => {
    await recordTake();
    await saveClips();

    expect(app.services.fileExporter.savedFiles.map(identifyStep)).toEqual(EXPECTED_STEPS);
  });

  test('hold the second attempt at a retried step', async () => {
    await recordTake({ glideUp: SILENT_GLIDE });
    await pressButton('Retry');
    await app.playTake({ steps: STEP_SAMPLES });
    await saveClips();

    expect(app.services.fileExporter.savedFiles.map(identifyStep)).toEqual(EXPECTED_STEPS);
  });

  test('hold nothing of a cancelled retry', async () => {
    await recordTake({ glideUp: SILENT_GLIDE });
    await pressButton('Retry');
    await app.playTake({ steps: STEP_SAMPLES, until: { step: 'glideUp', timeS: 2.5 } });
    await pressButton('Cancel');
    await pressButton('Retry');
    await app.playTake({ steps: STEP_SAMPLES });
    await saveClips();

    expect(app.services.fileExporter.savedFiles.map(identifyStep)).toEqual(EXPECTED_STEPS);
  });

  test('are not shifted by the pause for a noisy room', async () => {
    await recordTake({ silence: createSampleStep('silence', { roomNoiseDb: -42 }) });
    await pressButton('Continue');
    await app.playTake({ steps: STEP_SAMPLES });
    await saveClips();

    expect(app.services.fileExporter.savedFiles.map(identifyStep)).toEqual(EXPECTED_STEPS);
  });

  test('are each shown with their slot', async () => {
    await openExport();

    const texts = screen.getAllByText(/^(range_|Low sweep|High sweep|Comfortable phrase)/);
    expect(texts.flatMap(text => text.props.children)).toEqual([
      'Low sweep',
      FILE_NAMES[0],
      'High sweep',
      FILE_NAMES[1],
      'Comfortable phrase',
      FILE_NAMES[2],
    ]);
  });

  test('are marked when their step was invalid', async () => {
    await openExport({ phrase: SILENT_GLIDE });

    expectText('One clip may not be usable');
    expectText('Not measured: too quiet');
  });

  test('are shown under the names that they got beside an earlier export', async () => {
    await openExport();
    const earlierFile = { name: FILE_NAMES[0], mimeType: 'audio/wav', bytes: Uint8Array.of(1) };
    app.services.fileExporter.savedFiles.push(earlierFile);

    await pressButton('Save to folder');

    expectText('range_low_2024-05-03 (1).wav');
  });
});

describe('a completed export', () => {
  test.each([
    ['Save to folder', 'Clips saved'],
    ['Share', 'Clips shared'],
  ])('by %s deletes the take and the copies', async (buttonName, headline) => {
    await openExport();

    await pressButton(buttonName);

    expectText(headline);
    expect(app.services.files.listPaths()).toEqual([]);
  });

  test('turns Result’s button into "Audio not kept"', async () => {
    await recordTake();
    await saveClips();

    await pressButton('Back to result');

    expect(screen.getByRole('button', { name: 'Audio not kept' })).toBeDisabled();
  });

  test('runs once for quick taps on both buttons', async () => {
    await openExport();
    const saveButton = screen.getByRole('button', { name: 'Save to folder' });
    const shareButton = screen.getByRole('button', { name: 'Share' });

    await act(async () => [saveButton, saveButton, shareButton].forEach(b => fireEvent.press(b)));
    await advanceTime();

    const { savedFiles, sharedFiles } = app.services.fileExporter;
    expect(listNames([...savedFiles, ...sharedFiles])).toEqual(FILE_NAMES);
  });
});

describe('an export that does not complete', () => {
  beforeEach(() => openExport());

  test('keeps only the take when the picker is cancelled', async () => {
    app.services.fileExporter.saveStatus = 'cancelled';

    await pressButton('Save to folder');

    expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
    expect(screen.getByRole('button', { name: 'Save to folder' })).toBeEnabled();
  });

  test('reports a failed save and keeps only the take', async () => {
    app.services.fileExporter.failOnce('save');

    await pressButton('Save to folder');

    expectText('Saving did not finish');
    expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
  });

  test('can be repeated after the cache was full', async () => {
    app.services.files.failOnce('appendRange');
    await pressButton('Share');
    expectText('The export could not be prepared');

    await pressButton('Share');

    expect(listNames(app.services.fileExporter.sharedFiles)).toEqual(FILE_NAMES);
  });
});

describe('a share with an unknown outcome', () => {
  const listCachedNames = () => app.services.files.listPaths().map(path => path.split('/').at(-1));

  beforeEach(async () => {
    await openExport();
    app.services.fileExporter.shareOutcome = 'unknown';
    await pressButton('Share');
  });

  test('claims neither success nor failure, and keeps the take', () => {
    expectText('Check that the clips arrived');
    expect(screen.queryByText(/Clips shared|did not finish/)).toBeNull();
    expect(app.services.files.listPaths()).toContain(TAKE_PATH);
  });

  test('keeps only the copies after Result is left, until the next launch', async () => {
    await pressButton('Back');
    await pressButton('Save');
    expect(listCachedNames()).toEqual([...FILE_NAMES].sort());

    await app.restart();

    expect(listCachedNames()).toEqual([]);
  });
});

describe('leaving the screen during an export', () => {
  /** `pressButton` would wait for the suspended export. */
  async function startSaveAndLeave() {
    fireEvent.press(screen.getByRole('button', { name: 'Save to folder' }));
    await advanceTime();
    await pressButton('Back');
  }

  test('opens no picker when the clips were still being cut', async () => {
    await openExport();
    app.services.files.suspend('appendRange');
    await startSaveAndLeave();

    await resumeExport();

    expect(app.services.fileExporter.savedFiles).toEqual([]);
    expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
  });

  test('lets the copying finish and reports it', async () => {
    await openExport();
    app.services.fileExporter.suspend('save');
    await startSaveAndLeave();

    await resumeExport();

    expectText('Clips saved');
    expect(screen.getByRole('button', { name: 'Audio not kept' })).toBeDisabled();
  });

  test('does not delete the audio of a retry that started meanwhile', async () => {
    await openExport({ glideUp: SILENT_GLIDE });
    app.services.fileExporter.suspend('save');
    await startSaveAndLeave();
    await pressButton('Retry');

    await resumeExport();

    expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
  });
});
