import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { DayTotal } from './DayTotal';
import { SevenDayBars } from './SevenDayBars';
import { WeekTotal } from './WeekTotal';

const BARS_SHARE = 0.46;

/** Its height does not depend on what is logged, so the grid beneath it never moves. */
export function DayCard(): ReactNode {
  const { contentWidth, cramped } = usePageMetrics();
  const innerWidth = contentWidth - 2 * SPACE.lg;
  const barsWidth = cramped ? innerWidth : innerWidth * BARS_SHARE;

  return (
    <Card style={styles.card}>
      <View style={cramped ? styles.stacked : styles.sideBySide}>
        <DayTotal width={cramped ? innerWidth : innerWidth - barsWidth} />
        <SevenDayBars width={barsWidth} />
      </View>
      <WeekTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md, borderRadius: RADIUS.hero },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between' },
  stacked: { gap: SPACE.md },
});
