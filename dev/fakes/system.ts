import type { Clock, Haptics, KeepAwake, Lifecycle, LifecycleState } from '../../src/services';

export interface FakeHaptics extends Haptics {
  tapCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    tapCount: 0,
    tap() {
      haptics.tapCount += 1;
    },
  };
  return haptics;
}

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    setState: state => [...listeners].forEach(listener => listener(state)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Follows `Date.now`, and so Jest's fake timers, until `setTime` stops it. */
export interface FakeClock extends Clock {
  setTime(epochMs: number): void;
  /** A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let fixedTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    now: () => (fixedTimeMs ?? Date.now()) + offsetMs,
    setTime(epochMs) {
      fixedTimeMs = epochMs;
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
