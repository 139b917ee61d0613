export type Unsubscribe = () => void;

export interface Haptics {
  tap(): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}
