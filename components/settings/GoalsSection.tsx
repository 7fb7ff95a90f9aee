import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pair } from '@/components/ui/Pair';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/services';
import { parseGoal } from '@/domain/typed-text';
import { useAttempt } from '@/hooks/use-attempt';
import { useLog } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { changeSettings } from '@/stores/settings-actions';

export function GoalsSection(): ReactNode {
  return (
    <Section title={text.settings.goals}>
      <Card>
        <Pair>
          <GoalField goal="dailyGoalG" testID="field-daily-goal" label={text.settings.dailyGoal} />
          <GoalField
            goal="weeklyGoalG"
            testID="field-weekly-goal"
            label={text.settings.weeklyGoal}
          />
        </Pair>
        <AppText variant="caption" tone="muted">
          {text.settings.goalHint}
        </AppText>
      </Card>
    </Section>
  );
}

interface GoalFieldProps {
  goal: 'dailyGoalG' | 'weeklyGoalG';
  testID: string;
  label: string;
}

function GoalField({ goal, ...field }: GoalFieldProps): ReactNode {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const saved = useLog((snapshot) => snapshot.settings[goal]);
  const [typed, setTyped] = useState(String(saved ?? ''));
  const parsed = parseGoal(typed);

  const change = (next: string): void => {
    setTyped(next);
    const grams = parseGoal(next);
    if (grams.ok) void attempt(() => changeSettings(store, { [goal]: grams.value }));
  };

  // Typing "2000" saves 200 on the way, so the message says which goal now holds.
  const problem = parsed.ok
    ? null
    : text.settings.goalKept(text.problems.number.goal[parsed.problem], saved);

  return (
    <TextField
      {...field}
      value={typed}
      error={problem ?? error}
      inputMode="decimal"
      onChangeText={change}
    />
  );
}
