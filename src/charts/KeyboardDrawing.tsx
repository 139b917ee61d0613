import { Group, Path, type AnimatedProp, type SkRect } from '@shopify/react-native-skia';
import type { NoteRange } from '../music/notes';
import { keyColors, type KeyTone } from '../theme';
import type { PianoKey } from './keyboardGeometry';
import { joinPaths } from './paths';

export interface KeyboardBand {
  range: NoteRange;
  tone: KeyTone;
}

const CORNER_RATIO = 0.22;

/** A key's outline, with rounded lower corners. */
function buildKeyPath({ x, width, height }: PianoKey): string {
  const radius = width * CORNER_RATIO;
  const right = x + width;
  return (
    `M${x} 0H${right}V${height - radius}Q${right} ${height} ${right - radius} ${height}` +
    `H${x + radius}Q${x} ${height} ${x} ${height - radius}Z`
  );
}

function isInBand(key: PianoKey, { range }: KeyboardBand): boolean {
  return key.midi >= Math.round(range.lowMidi) && key.midi <= Math.round(range.highMidi);
}

interface KeyboardDrawingProps {
  keys: PianoKey[];
  /** A later band is drawn over an earlier one. */
  bands: KeyboardBand[];
  /** Limits the bands to a rectangle, to animate their growth. */
  bandClip?: AnimatedProp<SkRect>;
}

function KeyLayer({
  keys,
  bands,
  bandClip,
  keyColor,
}: KeyboardDrawingProps & { keyColor: keyof typeof keyColors.idle }) {
  const layerKeys = keys.filter(key => key.isBlack === (keyColor === 'blackKey'));
  return (
    <>
      <Path path={joinPaths(layerKeys.map(buildKeyPath))} color={keyColors.idle[keyColor]} />
      <Group clip={bandClip}>
        {bands.map((band, index) => (
          <Path
            key={index}
            path={joinPaths(layerKeys.filter(key => isInBand(key, band)).map(buildKeyPath))}
            color={keyColors[band.tone][keyColor]}
          />
        ))}
      </Group>
    </>
  );
}

export function KeyboardDrawing(props: KeyboardDrawingProps) {
  return (
    <>
      <KeyLayer {...props} keyColor="whiteKey" />
      <KeyLayer {...props} keyColor="blackKey" />
    </>
  );
}

/** The bands of an intake: its full range and, over it, its tessitura. */
export function getIntakeBands(range: NoteRange | null, tessitura: NoteRange | null) {
  const bands: KeyboardBand[] = [];
  if (range) {
    bands.push({ range, tone: 'range' });
  }
  if (tessitura) {
    bands.push({ range: tessitura, tone: 'accent' });
  }
  return bands;
}
