import { type ReactNode, useEffect, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Pair } from '@/components/ui/Pair';
import { Message } from '@/components/ui/Message';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SummaryFigures } from '@/components/ui/SummaryFigures';
import { rangeProblem } from '@/domain/date-rules';
import { type DateSpan, monthOf } from '@/domain/dates';
import { summarise } from '@/domain/summary';
import { useToday } from '@/hooks/use-log';
import { useRecordedDays } from '@/hooks/use-recorded-days';
import { useUnlocked } from '@/hooks/use-unlock';
import { text } from '@/locales/en';

import type { RouteProps } from './routes';

export function RangeSummaryPage({ navigation }: RouteProps<'RangeSummary'>): ReactNode {
  const today = useToday();
  const unlocked = useUnlocked();
  const [span, setSpan] = useState<DateSpan>({ from: monthOf(today).from, to: today });
  const problem = rangeProblem(span);

  useEffect(() => {
    if (!unlocked) navigation.goBack();
  }, [unlocked, navigation]);

  return (
    <ScrollPage title={text.range.title}>
      <Card>
        <Pair>
          <DateTimeField
            mode="date"
            testID="field-range-start"
            label={text.range.start}
            value={span.from}
            onChange={(from) => setSpan({ ...span, from })}
          />
          <DateTimeField
            mode="date"
            testID="field-range-end"
            label={text.range.end}
            value={span.to}
            onChange={(to) => setSpan({ ...span, to })}
          />
        </Pair>
        <Message>{problem && text.problems.refusal[problem]}</Message>
      </Card>
      {problem ? null : <RangeFigures span={span} />}
    </ScrollPage>
  );
}

function RangeFigures({ span }: { span: DateSpan }): ReactNode {
  const { period, error } = useRecordedDays(span);
  if (error) return <Message>{error}</Message>;
  return period && <SummaryFigures period="range" summary={summarise(period.days)} />;
}
