import type { Billing, PurchaseOutcome } from '@/services/billing/billing';
import { isOffline } from '@/services/connectivity';
import { writeSettings } from '@/services/database/settings';
import { reportError } from '@/utils/report-error';

import type { LogStore } from './log-store';

export type UnlockOutcome =
  PurchaseOutcome | { kind: 'restored' | 'nothingToRestore' | 'unavailable' };

/** Resolves to null when the store gave no answer. */
async function askStore<Answer>(question: () => Promise<Answer>): Promise<Answer | null> {
  try {
    return await question();
  } catch (error) {
    reportError(error);
    return null;
  }
}

function askStoreIfOnline<Answer>(question: () => Promise<Answer>): Promise<Answer | null> {
  return askStore(async () => ((await isOffline()) ? null : question()));
}

function cacheOwnership(store: LogStore, owned: boolean, ownedWhenAsked = true): Promise<void> {
  return store.change(
    (sql, { settings, now }) => {
      // A slow "not owned" must not undo a purchase made while it was on its way.
      const unlocked = owned || (settings.unlocked && !ownedWhenAsked);
      return writeSettings(sql, { ...settings, unlocked, unlockCheckedAt: now.epochMs });
    },
    ['settings'],
  );
}

/** The silent check. It waits for the store outside the write queue, so logging never waits. */
export async function checkOwnership(store: LogStore, billing: Billing): Promise<void> {
  const ownedWhenAsked = store.getSnapshot().settings.unlocked;
  const owned = await askStore(() => billing.isOwned());
  if (owned !== null) await cacheOwnership(store, owned, ownedWhenAsked);
}

export function askPrice(billing: Billing): Promise<string | null> {
  return askStore(() => billing.getProduct());
}

export async function buyUnlock(store: LogStore, billing: Billing): Promise<UnlockOutcome> {
  const outcome = await askStoreIfOnline(() => billing.buy());
  if (outcome?.kind === 'purchased') await cacheOwnership(store, true);
  return outcome ?? { kind: 'unavailable' };
}

export async function restoreUnlock(store: LogStore, billing: Billing): Promise<UnlockOutcome> {
  const owned = await askStoreIfOnline(() => billing.restore());
  if (owned === null) return { kind: 'unavailable' };
  await cacheOwnership(store, owned);
  return { kind: owned ? 'restored' : 'nothingToRestore' };
}
