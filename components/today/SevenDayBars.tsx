import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { FreeDayMark } from '@/components/ui/FreeDayMark';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/palette';
import { datesIn, lastSevenDays } from '@/domain/dates';
import { type DayState, dayState } from '@/domain/records';
import { useLog, useToday } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { selectedDate } from '@/stores/snapshot';

const BAR_WIDTH = 12;
const PLOT_HEIGHT = 60;
// A 0 g day is still logged, and must not look blank.
const MIN_BAR_HEIGHT = 2;
const MIN_AXIS_GRAMS = 1;

export function SevenDayBars({ width }: { width: number }): ReactNode {
  const dates = datesIn(lastSevenDays(useToday()));
  const selected = useLog(selectedDate);
  const recentDays = useLog((snapshot) => snapshot.recentDays);
  const days = dates.map((date) => recentDays.find((day) => day.date === date));
  const axisGrams = Math.max(MIN_AXIS_GRAMS, ...days.map((day) => day?.grams ?? 0));

  return (
    <View style={[styles.bars, { width }]}>
      {dates.map((date, index) => (
        <Bar
          key={date}
          spoken={text.dates.spokenDay(date, days[index])}
          initial={text.dates.weekdayInitial(date)}
          state={dayState(days[index])}
          height={Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * (days[index]?.grams ?? 0)) / axisGrams)}
          selected={date === selected}
        />
      ))}
    </View>
  );
}

interface BarProps {
  spoken: string;
  initial: string;
  state: DayState;
  height: number;
  selected: boolean;
}

const Bar = memo(function Bar({ spoken, initial, state, height, selected }: BarProps): ReactNode {
  const { ink } = usePalette();
  return (
    <View accessible role="img" aria-label={spoken} testID="day-bar" style={styles.column}>
      <View style={styles.plot}>
        {state === 'alcohol_free' ? <FreeDayMark size={BAR_WIDTH} /> : null}
        {state === 'logged' ? (
          <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
            <Rect y={PLOT_HEIGHT - height} width={BAR_WIDTH} height={height} rx={4} fill={ink} />
          </Svg>
        ) : null}
      </View>
      <AppText variant="smallest" tone={selected ? 'ink' : 'muted'} style={selected && styles.bold}>
        {initial}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignSelf: 'flex-end', paddingTop: SPACE.xs },
  column: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bold: { fontWeight: '700' },
});
