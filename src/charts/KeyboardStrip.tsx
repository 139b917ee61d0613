import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { NoteRange } from '../music/notes';
import { HorizontalAxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { KeyboardDrawing, type KeyboardBand } from './KeyboardDrawing';
import { getKeyboardSpan, getOctaveMarks, layOutKeys } from './keyboardGeometry';
import type { Size } from './paths';

interface KeyboardStripProps extends Size {
  bands: KeyboardBand[];
  /** The text equivalent. Omit it when the text beside the strip already says the same. */
  label?: string;
  /** Defaults to the span that holds `bands`. */
  span?: NoteRange;
  /** Grows the bands from the left as it runs from 0 to 1. */
  progress?: SharedValue<number>;
}

export function KeyboardStrip({ bands, label, span, progress, width, height }: KeyboardStripProps) {
  const keys = layOutKeys(span ?? getKeyboardSpan(bands.map(band => band.range)), {
    width,
    height,
  });
  const bandClip = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: width * (progress ? progress.get() : 1),
    height,
  }));
  return (
    <View accessible={!!label} role={label ? 'img' : undefined} aria-label={label}>
      <ChartCanvas width={width} height={height}>
        <KeyboardDrawing keys={keys} bands={bands} bandClip={bandClip} />
      </ChartCanvas>
      <HorizontalAxisLabels marks={getOctaveMarks(keys)} width={width} />
    </View>
  );
}
