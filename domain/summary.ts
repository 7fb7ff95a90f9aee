import { roundGrams, sumGrams } from './grams';
import { dayState, type RecordedDay } from './records';

export interface Summary {
  /** Unrounded. */
  grams: number;
  /** Per recorded day and already rounded, or null when no day is recorded. */
  average: string | null;
  recordedDays: number;
  alcoholFreeDays: number;
}

/** The figures of any period: a week, a month or a range. */
export function summarise(days: readonly RecordedDay[]): Summary {
  const grams = sumGrams(days.map((day) => day.grams));
  return {
    grams,
    average: days.length === 0 ? null : roundGrams(grams, 1, days.length),
    recordedDays: days.length,
    alcoholFreeDays: days.filter((day) => dayState(day) === 'alcohol_free').length,
  };
}
