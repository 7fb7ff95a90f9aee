import { useRef, useState } from 'react';

/** Ignores a press while the last one is still running, even within the same frame. */
export function useSingleFlight(): {
  busy: boolean;
  runAlone: (task: () => Promise<unknown>) => void;
} {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const runAlone = (task: () => Promise<unknown>): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task().finally(() => {
      running.current = false;
      setBusy(false);
    });
  };

  return { busy, runAlone };
}
