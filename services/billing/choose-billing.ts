import { loadStoreBilling } from '@/modules/store-billing';

import type { Billing } from './billing';
import { ScriptedBilling } from './scripted-billing';
import { StoreBilling } from './store-billing';

/** The stand-in starts from the cached unlock, which is how it remembers a test purchase. */
export function chooseBilling(cachedUnlock: boolean): Billing {
  return __DEV__
    ? new ScriptedBilling({ owned: cachedUnlock })
    : new StoreBilling(loadStoreBilling());
}
