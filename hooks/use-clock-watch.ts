import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services';
import { reportError } from '@/utils/report-error';

const MINUTE_MS = 60_000;
const LONG_ABSENCE_MS = 10 * MINUTE_MS;

/**
 * Keeps the screen on the device's date. It looks every minute rather than at midnight,
 * because travel and clock changes move midnight.
 */
export function useClockWatch(onLongAbsence: () => void): void {
  const { store } = useServices();
  const afterLongAbsence = useEffectEvent(onLongAbsence);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let leftAt: number | null = null;

    function waitForNextMinute(): void {
      clearTimeout(timer);
      timer = setTimeout(followClock, MINUTE_MS - (store.clock().epochMs % MINUTE_MS));
    }
    function followClock(): void {
      store.followClock().catch(reportError);
      waitForNextMinute();
    }

    waitForNextMinute();
    const subscription = AppState.addEventListener('change', (state) => {
      const { epochMs } = store.clock();
      if (state === 'background') {
        leftAt ??= epochMs;
        clearTimeout(timer);
      } else if (state === 'active') {
        if (leftAt !== null && epochMs - leftAt >= LONG_ABSENCE_MS) afterLongAbsence();
        leftAt = null;
        followClock();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store]);
}
