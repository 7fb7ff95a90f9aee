import type { Services } from '@/context/services';
import { chooseBilling } from '@/services/billing/choose-billing';
import { deviceClock } from '@/services/clock';
import { LogStore } from '@/stores/log-store';

export async function openServices(): Promise<Services> {
  const store = await LogStore.open(deviceClock);
  return { store, billing: chooseBilling(store.getSnapshot().settings.unlocked) };
}
