import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../../theme';

const TRACK = { width: 52, height: 32, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

/** The picture of a switch. Its parent takes the press and carries the role. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.dialog }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...TRACK, borderRadius: radii.capsule, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.onAccent },
});
