import { createContext } from 'react';

import type { Billing } from '@/services/billing/billing';
import type { LogStore } from '@/stores/log-store';

import { useRequiredContext } from './required-context';

/** The open log, with its clock, and the way to the store. */
export interface Services {
  store: LogStore;
  billing: Billing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
