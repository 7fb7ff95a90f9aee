import { type ReactNode, useState } from 'react';

import { DrinkFields } from '@/components/forms/DrinkFields';
import { FormPage } from '@/components/forms/FormPage';
import { PositionControls } from '@/components/presets/PositionControls';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/context/services';
import { useDrinkFields } from '@/hooks/use-drink-fields';
import { text } from '@/locales/en';
import { removePreset, savePreset } from '@/stores/preset-actions';

import type { RouteProps } from './routes';

export function PresetEditPage({ route }: RouteProps<'PresetEdit'>): ReactNode {
  const id = route.params.presetId;
  const { store } = useServices();
  const [saved] = useState(() => store.getSnapshot().presets.find((preset) => preset.id === id));
  const fields = useDrinkFields(saved);
  const { drink } = fields;

  return (
    <FormPage
      title={saved ? text.presets.editTitle : text.presets.newTitle}
      changed={fields.changed}
      onSave={drink && (() => savePreset(store, drink, id))}
      deletion={
        saved && {
          title: text.presets.deleteTitle,
          message: text.presets.deleteMessage(saved),
          run: () => removePreset(store, saved.id),
        }
      }
    >
      <Card>
        <DrinkFields fields={fields} startAt={saved ? undefined : 'label'} />
      </Card>
      {saved ? <PositionControls presetId={saved.id} /> : null}
    </FormPage>
  );
}
