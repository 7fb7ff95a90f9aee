import { useServices } from '@/context/services';
import { pureAlcoholGrams } from '@/domain/grams';
import { text } from '@/locales/en';
import type { Receipt } from '@/stores/entry-actions';
import { confirmByTouch } from '@/utils/haptics';
import { presentToast } from '@/utils/toast';

type ConfirmReceipt = (receipt: Receipt, verb: 'logged' | 'saved', onUndo?: () => void) => void;

/** Tells the user that an entry has been committed. */
export function useReceiptToast(): ConfirmReceipt {
  const { store } = useServices();

  return ({ entry, removedMark }, verb, onUndo) => {
    const today = store.getSnapshot().now.date;
    const details: string[] = [];
    if (entry.date !== today) details.push(text.dates.relative(entry.date, today));
    if (removedMark) details.push(text.toast.markRemoved);

    confirmByTouch();
    presentToast({ message: text.toast[verb](entry, pureAlcoholGrams(entry)), details, onUndo });
  };
}
