import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FittedFigure } from '@/components/ui/FittedFigure';
import { FreeDayMark } from '@/components/ui/FreeDayMark';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import { type CalendarDate, dateParts } from '@/domain/dates';
import { roundGrams } from '@/domain/grams';
import { dayState, type RecordedDay } from '@/domain/records';
import { text } from '@/locales/en';

interface DayCellProps {
  date: CalendarDate;
  day: RecordedDay | undefined;
  width: number;
  isToday: boolean;
  disabled: boolean;
  onOpen: (date: CalendarDate) => void;
}

export function DayCell({ date, day, width, isToday, disabled, onOpen }: DayCellProps): ReactNode {
  const styles = useStyles();
  const state = dayState(day);
  return (
    <Touchable
      testID="calendar-day"
      label={text.dates.spokenDay(date, day)}
      disabled={disabled}
      style={styles.cell}
      onPress={() => onOpen(date)}
    >
      <AppText
        variant="smallest"
        tone={isToday ? 'onInk' : 'muted'}
        style={[styles.number, isToday && styles.today]}
      >
        {dateParts(date).day}
      </AppText>
      {state === 'alcohol_free' ? <FreeDayMark size={14} /> : null}
      {day && state === 'logged' ? (
        <FittedFigure
          variant="smallStrong"
          width={width - SPACE.xs}
          figure={roundGrams(day.grams)}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = paletteStyles(({ ink }) => ({
  cell: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xxs,
    paddingVertical: SPACE.xs,
  },
  number: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xxs },
  today: { overflow: 'hidden', borderRadius: RADIUS.input, backgroundColor: ink },
}));
