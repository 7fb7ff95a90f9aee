import { text } from '@/locales/en';
import type { StoreBillingModule, StorePurchase, StoreReply } from '@/modules/store-billing';
import { reportError } from '@/utils/report-error';

import type { Billing, PurchaseOutcome } from './billing';

/** The non-consumable product, under the same id in both stores. */
export const UNLOCK_PRODUCT_ID = 'export_and_range_unlock';

function expectOk(reply: StoreReply): StoreReply {
  if (reply.status !== 'ok') throw new Error(`The store answered: ${reply.status}`);
  return reply;
}

const anyIn = (state: StorePurchase['state'], purchases: StorePurchase[]): boolean =>
  purchases.some((purchase) => purchase.state === state);

/** Billing through the App Store or Google Play. */
export class StoreBilling implements Billing {
  readonly isTest = false;

  constructor(private readonly linkedModule: StoreBillingModule | null) {}

  async getProduct(): Promise<string> {
    const { price } = expectOk(await this.store.price(UNLOCK_PRODUCT_ID));
    if (price === undefined) throw new Error('The store does not list the unlock');
    return price;
  }

  async buy(): Promise<PurchaseOutcome> {
    const reply = await this.store.purchase(UNLOCK_PRODUCT_ID);
    const { status, message } = reply;
    if (status === 'cancelled' || status === 'pending') return { kind: status };
    if (status === 'failed') return { kind: 'failed', message: message ?? text.unlock.failed };

    const purchases = await this.settle(
      status === 'alreadyOwned' ? await this.store.purchases(UNLOCK_PRODUCT_ID) : reply,
    );
    if (anyIn('purchased', purchases)) return { kind: 'purchased' };
    if (anyIn('pending', purchases)) return { kind: 'pending' };
    return { kind: 'failed', message: text.unlock.failed };
  }

  async restore(): Promise<boolean> {
    const reply = await this.store.sync();
    // Declining the password prompt still leaves what the device already knows.
    if (reply.status !== 'cancelled') expectOk(reply);
    return this.isOwned();
  }

  async isOwned(): Promise<boolean> {
    const purchases = await this.settle(await this.store.purchases(UNLOCK_PRODUCT_ID));
    if (anyIn('purchased', purchases)) return true;
    // This is no proof of a refund, so it must not lock.
    if (anyIn('unverified', purchases)) throw new Error('The purchase could not be verified');
    return false;
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.linkedModule?.addListener('onPurchasesChanged', listener);
    return () => subscription?.remove();
  }

  private get store(): StoreBillingModule {
    if (!this.linkedModule) throw new Error('This build has no store module');
    return this.linkedModule;
  }

  /** Finishes what is due, as Google Play refunds a purchase left open for three days. */
  private async settle(reply: StoreReply): Promise<StorePurchase[]> {
    const { purchases = [] } = expectOk(reply);
    for (const { token, state, finished } of purchases) {
      if (finished || state === 'pending' || state === 'unverified') continue;
      // The user has paid either way, and the next check tries again.
      await this.store.finish(token).then(expectOk).catch(reportError);
    }
    return purchases;
  }
}
