import { useEffect, useState } from 'react';

/** The latest result of `read`, which must keep its identity between renders. */
export function usePolledValue<Value>(
  read: () => Value | Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const timer = setInterval(async () => setValue(await read()), intervalMs);
    return () => clearInterval(timer);
  }, [read, intervalMs]);
  return value;
}
