import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACE, TOUCH_TARGET } from '@/constants/metrics';
import { type CalendarDate, spanContains, weeksOfMonth } from '@/domain/dates';
import { useLog, useToday } from '@/hooks/use-log';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import type { Period } from '@/hooks/use-recorded-days';
import { text } from '@/locales/en';
import { lastReachableDate } from '@/stores/snapshot';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: Period;
  onOpenDay: (date: CalendarDate) => void;
}

export function MonthGrid({ month, onOpenDay }: MonthGridProps): ReactNode {
  const today = useToday();
  const lastDate = useLog(lastReachableDate);
  const weekStart = useLog((snapshot) => snapshot.settings.weekStart);
  const { contentWidth } = usePageMetrics();

  const weeks = weeksOfMonth(month.span, weekStart);
  const cellWidth = Math.max(TOUCH_TARGET, (contentWidth - 2 * SPACE.xs) / 7);
  // On a narrow phone the card takes from the margins, so that each day stays a thumb wide.
  const marginHorizontal = (contentWidth - 7 * cellWidth) / 2 - SPACE.xs;

  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date, column) => (
          <AppText key={column} variant="smallest" tone="muted" style={styles.weekday}>
            {text.dates.weekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {/* Keyed by position, so a change of month reuses the cells. */}
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            spanContains(month.span, date) ? (
              <DayCell
                key={column}
                date={date}
                day={month.days.find((day) => day.date === date)}
                width={cellWidth}
                isToday={date === today}
                disabled={date > lastDate}
                onOpen={onOpenDay}
              />
            ) : (
              <View key={column} style={styles.outside} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACE.xs, textAlign: 'center' },
  outside: { flex: 1 },
});
