import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { durationsMs } from '../theme';

/** Runs from 0 to 1 once, on mount. Reanimated skips the animation under reduced motion. */
export function useRevealProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.reveal, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
