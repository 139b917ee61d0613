import { createContext, useContext, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import type { RecordsState } from '../records/types';
import type { LiveReadings } from '../take/liveReadings';
import type { TakeState } from '../take/types';
import type { AppModel } from './appModel';

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = useContext(AppModelContext);
  if (!model) {
    throw new Error('useAppModel was called outside AppModelContext.');
  }
  return model;
}

export function useRecordsState<Value>(selector: (state: RecordsState) => Value): Value {
  return useStore(useAppModel().records.store, selector);
}

export const useIntakes = () => useRecordsState(state => state.intakes);
export const useSongs = () => useRecordsState(state => state.songs);
export const useSettings = () => useRecordsState(state => state.settings);

export function useTakeState<Value>(selector: (state: TakeState) => Value): Value {
  return useStore(useAppModel().take.store, selector);
}

/** Re-renders the caller when the selected value changes, so call it in a leaf component. */
export function useLiveReading<Value>(selector: (readings: LiveReadings) => Value): Value {
  return useStore(useAppModel().take.liveStore, selector);
}

/** The current time, for "Today" labels. The caller re-renders when the app becomes active. */
export function useNow(): number {
  const { clock, lifecycle } = useAppModel().services;
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => lifecycle.subscribe(state => state === 'active' && rerender()), [lifecycle]);
  return clock.now();
}
