import { type ReactNode, useState } from 'react';

import { DeferredPresetList } from '@/components/presets/DeferredPresetList';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Page } from '@/components/ui/Page';
import type { Question } from '@/components/ui/question';
import { TitleBar } from '@/components/ui/TitleBar';
import { useServices } from '@/context/services';
import type { Preset } from '@/domain/records';
import { useAttempt } from '@/hooks/use-attempt';
import { text } from '@/locales/en';
import { movePreset, removePreset, restoreShippedPresets } from '@/stores/preset-actions';

import type { RouteProps } from './routes';

export function PresetsPage({ navigation }: RouteProps<'Presets'>): ReactNode {
  const { store } = useServices();
  const { attempt, error } = useAttempt();
  const [question, setQuestion] = useState<Question | null>(null);
  const [notice, setNotice] = useState<string | null>(null);

  const openForm = (presetId?: string): void => {
    setNotice(null);
    navigation.navigate('PresetEdit', { presetId });
  };
  const askToDelete = (preset: Preset): void => {
    setNotice(null);
    setQuestion({
      title: text.presets.deleteTitle,
      message: text.presets.deleteMessage(preset),
      action: text.delete,
      onConfirm: () => void attempt(() => removePreset(store, preset.id)),
    });
  };
  const restore = (): void =>
    void attempt(async () => setNotice(text.presets.restored(await restoreShippedPresets(store))));

  return (
    <Page
      error={error}
      notice={notice}
      mainButton={<Button kind="main" label={text.presets.add} onPress={() => openForm()} />}
    >
      <TitleBar title={text.presets.title} />

      <DeferredPresetList
        onEdit={(preset) => openForm(preset.id)}
        onDelete={askToDelete}
        onMove={(preset, places) => attempt(() => movePreset(store, preset.id, places))}
        footer={<Button label={text.presets.restore} onPress={restore} />}
      />

      <ConfirmDialog question={question} onClose={() => setQuestion(null)} />
    </Page>
  );
}
