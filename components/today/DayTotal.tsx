import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FittedFigure } from '@/components/ui/FittedFigure';
import { FreeDayMark } from '@/components/ui/FreeDayMark';
import { SPACE } from '@/constants/metrics';
import { roundGrams } from '@/domain/grams';
import { dayState } from '@/domain/records';
import { useLog } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { selectedDay } from '@/stores/snapshot';

import { GoalLine } from './GoalLine';

const UNIT_SIZE = 16;
const UNIT_ROOM = 22;

export function DayTotal({ width }: { width: number }): ReactNode {
  const day = useLog(selectedDay);
  const goal = useLog((snapshot) => snapshot.settings.dailyGoalG);

  return (
    <View accessible style={{ width }}>
      <FittedFigure
        testID="day-total"
        variant="hero"
        width={width - UNIT_ROOM}
        figure={day ? roundGrams(day.grams) : text.noFigure}
      >
        {day ? (
          <AppText tone="muted" allowFontScaling={false} style={styles.unit}>
            {text.gramUnit}
          </AppText>
        ) : null}
      </FittedFigure>
      <View style={styles.state}>
        {dayState(day) === 'alcohol_free' ? <FreeDayMark /> : null}
        <AppText testID="day-state" variant="detail" tone="muted" numberOfLines={1}>
          {text.today.describeDay(day)}
        </AppText>
      </View>
      <GoalLine testID="daily-goal" grams={day?.grams ?? 0} goal={goal} />
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: UNIT_SIZE, letterSpacing: 0 },
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.xxs },
});
