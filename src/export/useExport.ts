import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../components/Toast';
import { exportFailureText } from '../i18n/export';
import type { ExportMethod, ExportOutcome, ExportRequest } from './exportFiles';

type ExportAction = (options: Pick<ExportRequest, 'method' | 'signal'>) => Promise<ExportOutcome>;

/** Runs one export at a time, reports a failure in a toast, and aborts on unmount. */
export function useExport(action: ExportAction) {
  const [runningMethod, setRunningMethod] = useState<ExportMethod | null>(null);
  // A second tap can arrive before the render that `setRunningMethod` schedules.
  const runningExport = useRef<AbortController | null>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  async function startExport(method: ExportMethod): Promise<void> {
    if (runningExport.current) {
      return;
    }
    runningExport.current = new AbortController();
    setRunningMethod(method);
    try {
      const outcome = await action({ method, signal: runningExport.current.signal });
      if (outcome.status === 'failed') {
        showErrorToast(exportFailureText[outcome.cause]);
      }
    } finally {
      runningExport.current = null;
      setRunningMethod(null);
    }
  }

  return { runningMethod, startExport };
}
