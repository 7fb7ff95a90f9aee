import { text } from '@/locales/en';

import type { Billing, PurchaseOutcome } from './billing';

export const SCRIPTED_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'unreachable',
] as const;

export interface Script {
  owned: boolean;
  /** What `buy` does. "unreachable" makes every call fail. */
  outcome?: (typeof SCRIPTED_OUTCOMES)[number];
  delayMs?: number;
}

/** The stand-in for a store, in tests, development and the browser. It charges nothing. */
export class ScriptedBilling implements Billing {
  readonly isTest = true;
  private readonly listeners = new Set<() => void>();

  constructor(readonly script: Script) {}

  async getProduct(): Promise<string> {
    await this.reach();
    return text.unlock.testPrice;
  }

  async buy(): Promise<PurchaseOutcome> {
    const kind = await this.reach();
    if (kind === 'failed') return { kind, message: text.unlock.testFailure };
    this.script.owned ||= kind === 'purchased';
    return { kind };
  }

  restore(): Promise<boolean> {
    return this.isOwned();
  }

  async isOwned(): Promise<boolean> {
    await this.reach();
    return this.script.owned;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Plays a late approval or a refund. */
  changeOwnership(owned: boolean): void {
    this.script.owned = owned;
    this.listeners.forEach((listener) => listener());
  }

  private async reach(): Promise<PurchaseOutcome['kind']> {
    const { outcome = 'purchased', delayMs } = this.script;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === 'unreachable') throw new Error('The scripted store is unreachable');
    return outcome;
  }
}
