import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import type { Summary } from '@/domain/summary';
import { text } from '@/locales/en';

import { AppText } from './AppText';
import { Card } from './Card';
import { Pair } from './Pair';

interface SummaryFiguresProps {
  period: 'month' | 'range';
  summary: Summary;
}

export function SummaryFigures({ period, summary }: SummaryFiguresProps): ReactNode {
  const { grams, average, alcoholFreeDays, recordedDays } = summary;
  const words = text.summary;
  return (
    <Card>
      <Pair>
        <Figure testID={`${period}-total`} label={words.total} value={text.grams(grams)} />
        <Figure
          testID={`${period}-average`}
          label={words.average}
          value={average === null ? text.noFigure : text.withGramUnit(average)}
        />
      </Pair>
      <Pair>
        <Figure
          testID={`${period}-free-days`}
          label={words.alcoholFreeDays}
          value={String(alcoholFreeDays)}
        />
        <Figure
          testID={`${period}-recorded-days`}
          label={words.recordedDays}
          value={String(recordedDays)}
        />
      </Pair>
      <AppText variant="caption" tone="muted">
        {words.averageNote}
      </AppText>
    </Card>
  );
}

function Figure(props: { testID: string; label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="detail" tone="muted">
        {props.label}
      </AppText>
      <AppText testID={props.testID} variant="figure">
        {props.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { gap: SPACE.xxs } });
