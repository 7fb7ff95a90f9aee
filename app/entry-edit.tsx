import { type ReactNode, useState } from 'react';

import { MomentFields } from '@/components/entry-edit/MomentFields';
import { DrinkFields } from '@/components/forms/DrinkFields';
import { FormPage } from '@/components/forms/FormPage';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { useServices } from '@/context/services';
import type { Drink } from '@/domain/records';
import { useDrinkFields } from '@/hooks/use-drink-fields';
import { useEntryMoment } from '@/hooks/use-entry-moment';
import { useReceiptToast } from '@/hooks/use-receipt-toast';
import { text } from '@/locales/en';
import { removeEntry, saveEntry } from '@/stores/entry-actions';

import type { RouteProps } from './routes';

export function EntryEditPage({ route }: RouteProps<'EntryEdit'>): ReactNode {
  const id = route.params.entryId;
  const { store } = useServices();
  // Read once: midnight may take the entry's date off screen while the form is open.
  const [saved] = useState(() => store.getSnapshot().entries.find((entry) => entry.id === id));
  const fields = useDrinkFields(saved);
  const moment = useEntryMoment(saved);
  const confirmReceipt = useReceiptToast();
  const [saveAsPreset, setSaveAsPreset] = useState(false);

  const validDrink = moment.dateError || moment.timeError ? null : fields.drink;
  const save = async (drink: Drink): Promise<void> => {
    const receipt = await saveEntry(store, { id, drink, when: moment.when, saveAsPreset });
    confirmReceipt(receipt, saved ? 'saved' : 'logged');
  };

  return (
    <FormPage
      title={saved ? text.entry.editTitle : text.entry.newTitle}
      changed={fields.changed || moment.changed}
      onSave={validDrink && (() => save(validDrink))}
      deletion={
        saved && {
          title: text.entry.deleteTitle,
          message: text.entry.deleteMessage(saved),
          run: () => removeEntry(store, saved.id),
        }
      }
    >
      <Card>
        <DrinkFields fields={fields} startAt={saved ? undefined : 'ml'} />
      </Card>
      <Card>
        <MomentFields moment={moment} />
        <Choice
          role="checkbox"
          label={text.entry.saveAsPreset}
          checked={saveAsPreset}
          onPress={() => setSaveAsPreset(!saveAsPreset)}
        />
      </Card>
    </FormPage>
  );
}
