import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/services';
import type { DateSpan } from '@/domain/dates';
import type { RecordedDay } from '@/domain/records';
import { text } from '@/locales/en';
import { readDays } from '@/services/database/days';

import { useAttempt } from './use-attempt';

export interface Period {
  span: DateSpan;
  days: RecordedDay[];
}

/** The last period stays until the next has been read, so its dates and figures always match. */
export function useRecordedDays({ from, to }: DateSpan): {
  period: Period | null;
  error: string | null;
} {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const [period, setPeriod] = useState<Period | null>(null);

  // Reads take turns, so an older answer cannot overtake a newer one.
  const load = useEffectEvent((span: DateSpan) =>
    attempt(async () => {
      setPeriod({ span, days: await store.read((sql) => readDays(sql, span)) });
    }, text.problems.readFailed),
  );
  useEffect(() => void load({ from, to }), [from, to]);

  return { period, error };
}
