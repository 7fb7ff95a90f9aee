import type { Billing } from './billing';
import { SCRIPTED_OUTCOMES, ScriptedBilling } from './scripted-billing';

/** A browser has no store. An address such as `/?store=pending` scripts the stand-in. */
export function chooseBilling(cachedUnlock: boolean): Billing {
  const asked = new URLSearchParams(window.location.search).get('store');
  const outcome = SCRIPTED_OUTCOMES.find((known) => known === asked);
  return new ScriptedBilling({ owned: cachedUnlock, outcome });
}
