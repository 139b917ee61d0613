import { renameClips, type Clip } from './clips';

const SAMPLE_RANGE = { startIndex: 0, sampleCount: 1 };
const CLIPS: Clip[] = [
  { slot: 'low', step: 'glideDown', fileName: 'range_low_d.wav', sampleRange: SAMPLE_RANGE },
  { slot: 'high', step: 'glideUp', fileName: 'range_high_d.wav', sampleRange: SAMPLE_RANGE },
];

function getNames(fileNames: string[]): string[] {
  return renameClips(CLIPS, fileNames).map(clip => clip.fileName);
}

test('a clip finds its name in any order', () => {
  expect(getNames(['range_high_d 2.wav', 'range_low_d 2.wav'])).toEqual([
    'range_low_d 2.wav',
    'range_high_d 2.wav',
  ]);
});

test('a name without the prefix is matched by index', () => {
  expect(getNames(['a.wav', 'b.wav'])).toEqual(['a.wav', 'b.wav']);
});
