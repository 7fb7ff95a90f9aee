import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  canGoNext: boolean;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Two arrows around a date or a month. They stay put when a long title wraps. */
export function Stepper(props: StepperProps): ReactNode {
  const { previousLabel, nextLabel, canGoNext, onStep, children } = props;
  return (
    <View style={styles.row}>
      <IconButton bare icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.middle}>{children}</View>
      <IconButton
        bare
        icon="chevron-forward"
        label={nextLabel}
        disabled={!canGoNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  middle: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
