import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
export function useExclusiveAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that `setIsRunning` schedules.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action(...args);
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
