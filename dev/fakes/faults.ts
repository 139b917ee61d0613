/** Makes the named methods of a fake reject or wait on demand. */
export interface FaultControls<Method extends string> {
  /** The next call of `method` rejects. */
  failOnce(method: Method): void;
  /** Every call of `method` rejects until `clearFaults`. */
  failAlways(method: Method): void;
  /** Calls of `method` stay pending until `clearFaults`, which exposes a loading state. */
  suspend(method: Method): void;
  clearFaults(): void;
}

export function createFaults<Method extends string>(serviceName: string) {
  const faults = new Map<Method, 'failOnce' | 'failAlways' | 'suspend'>();
  const resumeCallbacks: (() => void)[] = [];

  const controls: FaultControls<Method> = {
    failOnce: method => faults.set(method, 'failOnce'),
    failAlways: method => faults.set(method, 'failAlways'),
    suspend: method => faults.set(method, 'suspend'),
    clearFaults() {
      faults.clear();
      resumeCallbacks.splice(0).forEach(resume => resume());
    },
  };

  /** A fake awaits this at the start of `method`. */
  async function applyFault(method: Method): Promise<void> {
    const fault = faults.get(method);
    if (fault === 'suspend') {
      await new Promise<void>(resolve => resumeCallbacks.push(resolve));
    } else if (fault) {
      if (fault === 'failOnce') {
        faults.delete(method);
      }
      throw new Error(`${serviceName}.${method} failed on demand`);
    }
  }

  return { controls, applyFault };
}
