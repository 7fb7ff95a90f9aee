import { type CalendarDate, shiftDays } from '@/domain/dates';

import type { LogStore } from './log-store';
import { lastReachableDate, selectedDate } from './snapshot';

export function selectToday(store: LogStore): Promise<void> {
  return store.select(() => null);
}

export function selectDate(store: LogStore, date: CalendarDate): Promise<void> {
  return store.select(() => date);
}

export function stepDay(store: LogStore, days: 1 | -1): Promise<void> {
  return store.select((current) => {
    const date = shiftDays(selectedDate(current), days);
    const last = lastReachableDate(current);
    return date > last ? last : date;
  });
}
