import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Message } from '@/components/ui/Message';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/services';
import { useAttempt } from '@/hooks/use-attempt';
import { useLog } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { changeSettings } from '@/stores/settings-actions';

export function WeekStartSection(): ReactNode {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const chosen = useLog((snapshot) => snapshot.settings.weekStart);

  return (
    <Section title={text.settings.weekStart}>
      <RowGroup role="radiogroup" aria-label={text.settings.weekStart}>
        {(['mon', 'sun'] as const).map((weekStart) => (
          <Choice
            key={weekStart}
            role="radio"
            label={text.settings.weekStarts[weekStart]}
            checked={weekStart === chosen}
            onPress={() => void attempt(() => changeSettings(store, { weekStart }))}
          />
        ))}
      </RowGroup>
      <Message>{error}</Message>
    </Section>
  );
}
