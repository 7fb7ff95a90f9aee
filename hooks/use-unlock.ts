import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { text } from '@/locales/en';
import { askPrice, buyUnlock, restoreUnlock, type UnlockOutcome } from '@/stores/unlock-actions';

import { useAttempt } from './use-attempt';
import { useLog } from './use-log';
import { useSingleFlight } from './use-single-flight';

export interface UnlockState {
  unlocked: boolean;
  /** The store's price, or why there is none. */
  priceText: string;
  busy: boolean;
  notice: string | null;
  error: string | null;
  buy: () => void;
  restore: () => void;
}

function describe(outcome: UnlockOutcome | null, unlocked: boolean): string | null {
  switch (outcome?.kind) {
    case 'failed':
      return outcome.message;
    case 'pending':
      return unlocked ? null : text.unlock.pending;
    case 'unavailable':
    case 'restored':
    case 'nothingToRestore':
      return text.unlock[outcome.kind];
    default:
      return null;
  }
}

export function useUnlocked(): boolean {
  return useLog((snapshot) => snapshot.settings.unlocked);
}

export function useUnlock(): UnlockState {
  const { store, billing } = useServices();
  const unlocked = useUnlocked();
  const { attempt, error } = useAttempt();
  const { busy, runAlone } = useSingleFlight();
  const [priceText, setPriceText] = useState<string>(text.unlock.askingPrice);
  const [outcome, setOutcome] = useState<UnlockOutcome | null>(null);

  useEffect(() => {
    if (unlocked) return;
    void askPrice(billing).then((price) => setPriceText(price ?? text.unlock.noPrice));
  }, [billing, unlocked]);

  const run = (action: typeof buyUnlock): void =>
    runAlone(() => {
      setOutcome(null);
      return attempt(() => action(store, billing).then(setOutcome), text.unlock.notCached);
    });

  return {
    unlocked,
    priceText,
    busy,
    notice: describe(outcome, unlocked),
    error,
    buy: () => run(buyUnlock),
    restore: () => run(restoreUnlock),
  };
}
