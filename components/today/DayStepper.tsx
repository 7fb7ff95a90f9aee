import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import { useLog, useToday } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { lastReachableDate, selectedDate } from '@/stores/snapshot';

interface DayStepperProps {
  onStep: (days: 1 | -1) => void;
  onReturnToToday: () => void;
}

/** Any date but today turns into an ink pill, so a drink cannot land there unnoticed. */
export function DayStepper({ onStep, onReturnToToday }: DayStepperProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const date = useLog(selectedDate);
  const lastDate = useLog(lastReachableDate);
  const title = text.dates.relative(date, today);

  return (
    <Stepper
      previousLabel={text.today.previousDay}
      nextLabel={text.today.nextDay}
      canGoNext={date < lastDate}
      onStep={onStep}
    >
      {date === today ? (
        <AppText testID="selected-date" aria-live="polite" variant="period" style={styles.words}>
          {title}
        </AppText>
      ) : (
        <Touchable
          label={text.today.spokenBackToToday(title)}
          style={styles.target}
          onPress={onReturnToToday}
        >
          <View style={styles.pill}>
            <AppText
              testID="selected-date"
              aria-live="polite"
              variant="smallStrong"
              tone="onInk"
              style={styles.words}
            >
              {title}
            </AppText>
            <AppText variant="smallest" tone="onInk" style={[styles.words, styles.link]}>
              {text.today.backToToday}
            </AppText>
          </View>
        </Touchable>
      )}
    </Stepper>
  );
}

const useStyles = paletteStyles(({ ink }) => ({
  target: { alignSelf: 'stretch' },
  pill: {
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.hero,
    backgroundColor: ink,
  },
  words: { textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
}));
