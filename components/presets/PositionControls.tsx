import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Pair } from '@/components/ui/Pair';
import { Message } from '@/components/ui/Message';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/services';
import { useAttempt } from '@/hooks/use-attempt';
import { useLog } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { movePreset } from '@/stores/preset-actions';

/** Reordering for anyone who cannot drag. */
export function PositionControls({ presetId }: { presetId: string }): ReactNode {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const presets = useLog((snapshot) => snapshot.presets);
  const place = presets.findIndex((preset) => preset.id === presetId) + 1;
  const move = (places: number): void => void attempt(() => movePreset(store, presetId, places));

  if (place === 0) return null;
  return (
    <Section title={text.presets.position(place, presets.length)}>
      <Pair>
        <Button label={text.presets.moveUp} disabled={place === 1} onPress={() => move(-1)} />
        <Button
          label={text.presets.moveDown}
          disabled={place === presets.length}
          onPress={() => move(1)}
        />
      </Pair>
      <Message>{error}</Message>
    </Section>
  );
}
