import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { goalDifference } from '@/domain/grams';
import { text } from '@/locales/en';

interface GoalLineProps {
  testID: string;
  grams: number;
  goal: number | null;
}

/** One style whatever the sign: the app gives no verdicts. */
export function GoalLine({ testID, grams, goal }: GoalLineProps): ReactNode {
  if (goal === null) return null;
  return (
    <AppText testID={testID} variant="detail" tone="muted" style={styles.line}>
      {text.today.goal(goalDifference(grams, goal))}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 0 } });
