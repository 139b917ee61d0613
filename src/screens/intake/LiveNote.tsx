import { StyleSheet, View } from 'react-native';
import { NOTE_LINE_HEIGHT_SCALE, NoteName } from '../../components/NoteName';
import { useLiveReading } from '../../model/hooks';
import type { LiveReadings } from '../../take/liveReadings';
import { colors, radii } from '../../theme';

export function getNearestNote({ midi }: LiveReadings): number | null {
  return midi === null ? null : Math.round(midi);
}

/** The note being sung, or a dash of the same height. */
export function LiveNote({ size }: { size: number }) {
  const midi = useLiveReading(getNearestNote);
  return (
    <View style={[styles.container, { height: size * NOTE_LINE_HEIGHT_SCALE }]}>
      {midi === null ? (
        <View style={[styles.dash, { width: size * 0.6, height: size * 0.11 }]} />
      ) : (
        <NoteName midi={midi} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  dash: { borderRadius: radii.capsule, backgroundColor: colors.outline },
});
