import { useEffect, useState } from 'react';
import { useAppModel } from '../../model/hooks';

const MS_PER_SECOND = 1000;

/** Counts down from `durationS`. It reads the clock, since timers pause while the app is away. */
export function useCountdown(durationS: number) {
  const { clock } = useAppModel().services;
  const [startMs, setStartMs] = useState(() => clock.now());
  const [remainingS, setRemainingS] = useState(durationS);
  const isFinished = remainingS <= 0;

  useEffect(() => {
    if (isFinished) {
      return;
    }
    const timer = setInterval(
      () => setRemainingS(durationS - Math.round((clock.now() - startMs) / MS_PER_SECOND)),
      MS_PER_SECOND,
    );
    return () => clearInterval(timer);
  }, [clock, durationS, startMs, isFinished]);

  function restart(): void {
    setStartMs(clock.now());
    setRemainingS(durationS);
  }

  return { remainingS, isFinished, restart };
}
