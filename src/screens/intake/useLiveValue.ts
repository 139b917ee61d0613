import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useAppModel } from '../../model/hooks';
import type { LiveReadings } from '../../take/liveReadings';

/**
 * Follows a live reading in a shared value, so that a drawing moves without a render.
 * `selector` runs on the JavaScript thread and must keep its identity between renders.
 */
export function useLiveValue<Value>(
  selector: (readings: LiveReadings) => Value,
): SharedValue<Value> {
  const { liveStore } = useAppModel().take;
  const value = useSharedValue(selector(liveStore.getState()));
  useEffect(() => {
    value.set(selector(liveStore.getState()));
    return liveStore.subscribe(readings => value.set(selector(readings)));
  }, [liveStore, selector, value]);
  return value;
}
