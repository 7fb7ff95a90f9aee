import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import { spanContains } from '@/domain/dates';
import { summarise } from '@/domain/summary';
import { useLog, useToday } from '@/hooks/use-log';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { text } from '@/locales/en';

import { GoalLine } from './GoalLine';

export function WeekTotal(): ReactNode {
  const styles = useStyles();
  const { cramped } = usePageMetrics();
  const today = useToday();
  const title = useLog(({ week }) =>
    spanContains(week, today) ? text.today.thisWeek : text.today.weekOf(week.from, today),
  );
  const grams = useLog((snapshot) => summarise(snapshot.weekDays).grams);
  const goal = useLog((snapshot) => snapshot.settings.weeklyGoalG);

  return (
    <View accessible style={[styles.week, !cramped && styles.inLine]}>
      <AppText variant="detail" tone="muted" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText testID="week-total" variant="strong" style={styles.total}>
        {text.grams(grams)}
      </AppText>
      <GoalLine testID="weekly-goal" grams={grams} goal={goal} />
    </View>
  );
}

const useStyles = paletteStyles(({ hairline }) => ({
  week: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: hairline },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 0 },
}));
