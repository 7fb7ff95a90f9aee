import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { AppText } from '@/components/ui/AppText';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SummaryFigures } from '@/components/ui/SummaryFigures';
import { useServices } from '@/context/services';
import { type CalendarDate, monthOf, shiftMonths } from '@/domain/dates';
import { summarise } from '@/domain/summary';
import { useAttempt } from '@/hooks/use-attempt';
import { useLog, useToday } from '@/hooks/use-log';
import { useRecordedDays } from '@/hooks/use-recorded-days';
import { text } from '@/locales/en';
import { selectDate } from '@/stores/day-selection';
import { lastReachableDate, selectedDate } from '@/stores/snapshot';

import type { RouteProps } from './routes';

export function CalendarPage({ navigation }: RouteProps<'Calendar'>): ReactNode {
  const { store } = useServices();
  const today = useToday();
  const lastDate = useLog(lastReachableDate);
  const [wanted, setWanted] = useState(() => monthOf(selectedDate(store.getSnapshot())));
  const { period: month, error: readError } = useRecordedDays(wanted);
  const { attempt, error } = useAttempt();

  const openDay = (date: CalendarDate): void =>
    void attempt(async () => {
      await selectDate(store, date);
      if (navigation.isFocused()) navigation.goBack();
    }, text.problems.readFailed);

  return (
    <ScrollPage title={text.calendar.title} error={readError ?? error}>
      <Stepper
        previousLabel={text.calendar.previousMonth}
        nextLabel={text.calendar.nextMonth}
        canGoNext={wanted.to < lastDate}
        onStep={(months) => setWanted(monthOf(shiftMonths(wanted.from, months)))}
      >
        <AppText testID="month-title" aria-live="polite" variant="period" style={styles.title}>
          {text.dates.monthAndYear((month?.span ?? wanted).from)}
        </AppText>
      </Stepper>
      {month ? (
        <>
          <MonthGrid month={month} onOpenDay={openDay} />
          <Section title={text.calendar.summary}>
            <SummaryFigures
              period="month"
              summary={summarise(month.days.filter((day) => day.date <= today))}
            />
          </Section>
        </>
      ) : null}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ title: { textAlign: 'center' } });
